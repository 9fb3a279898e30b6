import { screen } from "@testing-library/react-native";

import { createNoBilling } from "@/services/noBilling";
import services from "@/stores/thisBuild";
import { spendFreeGames } from "@/testing/freeGames";
import { launchApp, pressButton, sheetClosed } from "@/testing/launchApp";
import { testServices } from "@/testing/services";
import { addTeam } from "@/testing/testApp";

beforeEach(() => void Object.assign(services, testServices()));

const shown = async (words) => expect(await screen.findByText(words)).toBeOnTheScreen();

async function startFourthGame({ paired } = {}) {
    const { user } = await launchApp(async (app) =>
        spendFreeGames(app, (await addTeam(app)).teamId),
    );
    await pressButton(/^Hawks/);
    await pressButton("New Game");
    await user.paste(await screen.findByLabelText("Opponent"), "Owls");
    if (paired) await user.press(screen.getByRole("switch", { name: "Paired game" }));
    await pressButton("Start");
    await shown(/You have used your 3 free games/);
}

test("each outcome of a purchase has its message, and only success lets the game start", async () => {
    await startFourthGame();
    await shown(/No money is charged/);
    const messages = { cancel: /cancelled/, failure: /failed/, pending: /waiting for approval/ };
    for (const [outcome, message] of Object.entries(messages)) {
        services.billingSwitches.outcome = outcome;
        await pressButton(/^Buy Pro/);
        await shown(message);
    }
    await pressButton("Restore purchases");
    await shown(/no purchases to restore/);

    services.billingSwitches.outcome = "success";
    await pressButton(/^Buy Pro/);
    await shown(/Purchase complete/);
    await pressButton("Start game");
    await sheetClosed();
    expect(await screen.findByTestId("snap")).toBeOnTheScreen();
    await shown(/vs Owls/);
});

test("Pro alone does not start a paired game, and the sheet says what is missing", async () => {
    await startFourthGame({ paired: true });
    await pressButton(/^Buy Pro/);
    await shown(/A paired game needs the paired-mode unlock/);
    expect(screen.queryByRole("button", { name: "Start game" })).toBeNull();
});

test("with the store out of reach the sheet says so, and can ask again", async () => {
    services.billingSwitches.offline = true;
    await startFourthGame();
    await shown(/The store could not be reached/);
    services.billingSwitches.offline = false;
    await pressButton("Show prices");
    await shown(/^Buy Paired mode/);
});

test("a build with no store offers nothing to buy", async () => {
    services.createBilling = createNoBilling;
    await startFourthGame();
    await shown(/Purchases are not available/);
    expect(screen.queryByRole("button", { name: /Buy|Restore/ })).toBeNull();
});
