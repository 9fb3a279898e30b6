import { screen, waitFor } from "@testing-library/react-native";

import { launchApp, pressButton, sheetClosed } from "@/testing/launchApp";
import { openSqlite } from "@/testing/sqliteConnection";
import { addTeam, inventPlayers, kickOff, runPlays } from "@/testing/testApp";

let user, file;

beforeEach(async () => {
    ({ user, file } = await launchApp(async (app) => {
        const { teamId, players } = await addTeam(app, { players: inventPlayers(3) });
        await kickOff(app, teamId);
        await runPlays(app, players.slice(0, 2), 3);
    }));
    await pressButton("Play log");
});

async function choose(number, action) {
    await user.press(await screen.findByTestId(`play-${number}`));
    await pressButton(action);
}

async function finishSheet(label) {
    await pressButton(label);
    await sheetClosed();
}

const expectRow = (number, words) =>
    waitFor(() => expect(screen.getByTestId(`play-${number}`)).toHaveTextContent(words));

test("a play is recalled from the log, then counted again with its history kept", async () => {
    await choose(1, "Recall play");
    await user.press(screen.getByRole("radio", { name: "Penalty" }));
    await finishSheet("Remove play #1");
    await expectRow(1, /Recalled: Penalty/);
    expect(screen.getByText("2 plays counted · 1 recalled")).toBeOnTheScreen();

    await choose(1, "Count again");
    await user.paste(screen.getByLabelText("Reason (optional)"), "Declined");
    await finishSheet("Count play #1");
    await screen.findByText("3 plays counted · 0 recalled");
    await user.press(screen.getByTestId("play-1"));
    expect(screen.getByTestId("change")).toHaveTextContent(/counted again.*Declined.*Penalty/);
});

test("a correction keeps the play's number, and an overlong reason loses nothing", async () => {
    await choose(2, "Correct players");
    await user.press(screen.getByRole("checkbox", { name: "3 Caleb Okafor" }));
    await user.paste(screen.getByLabelText("Reason (optional)"), "x".repeat(201));
    await pressButton("Save correction");
    await screen.findByText("Use 200 characters or fewer.");

    await user.paste(screen.getByLabelText("Reason (optional)"), "Film");
    await finishSheet("Save correction");
    await expectRow(2, /^#200, 2, 3.*Corrected/);
});

test("a missed play is first offered after the last snap, not after an earlier addition", async () => {
    await choose(1, "Add a missed play after it");
    await pressButton("Same players as #1");
    await finishSheet("Add play");
    await pressButton("Add missed play");
    expect(screen.getByText("It came after play #3")).toBeOnTheScreen();
});

test("a missed play whose write fails is named, and added once by Retry", async () => {
    const sqlite = openSqlite(file);
    sqlite.exec(`CREATE TRIGGER full_disk BEFORE INSERT ON plays
        BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);
    await choose(1, "Add a missed play after it");
    await user.press(screen.getByRole("checkbox", { name: "3 Caleb Okafor" }));
    await finishSheet("Add play");
    expect(screen.queryByTestId("play-4")).toBeNull();

    sqlite.exec("DROP TRIGGER full_disk");
    sqlite.close();
    await pressButton("Not saved: play #4. Retry");
    await expectRow(4, /Added after play #1/);
    expect(screen.getByText("4 plays counted · 0 recalled")).toBeOnTheScreen();
});
