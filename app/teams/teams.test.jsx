import { fireEvent, screen } from "@testing-library/react-native";
import { setDate } from "date-fns/setDate";

import { calendarDay, dateName } from "@/rules/wording";
import { launchApp, pressButton, sheetClosed } from "@/testing/launchApp";
import { addTeam, inventPlayers, kickOff } from "@/testing/testApp";

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

const expectButton = async (name) =>
    expect(await screen.findByRole("button", { name })).toBeOnTheScreen();

async function openHawks(prepare = () => {}) {
    const launched = await launchApp(async (app) => {
        const { teamId } = await addTeam(app, { players: inventPlayers(3) });
        await prepare(app, teamId);
    });
    await pressButton(/^Hawks/);
    return launched;
}

/** The calendar draws nothing until it has been measured. */
function layOutCalendar() {
    const layout = { width: 390, height: 424 };
    const isMeasured = (node) => node.type === "View" && node.props.onLayout;
    for (const view of screen.getByTestId("calendar").findAll(isMeasured)) {
        fireEvent(view, "layout", { nativeEvent: { layout } });
    }
}

test("a team is made after a mistake, and deleted again", async () => {
    await launchApp();
    expect(screen.getByText("Add your first team.")).toBeOnTheScreen();
    await pressButton("Add team");
    await type("Team name", "Hawks");
    await pressButton("Save team");
    expect(await screen.findByText("Enter a whole number from 0 to 99.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Team name")).toHaveDisplayValue("Hawks");

    await type("Minimum plays", "8");
    await pressButton("Save team");
    await pressButton(/^Hawks.*minimum 8 plays, No players yet/);
    await expectButton("Add players");
    await pressButton("Edit team");
    await pressButton("Delete team");
    await pressButton("Delete");
    await sheetClosed();
    expect(await screen.findByText("Add your first team.")).toBeOnTheScreen();
});

test("a player with a game behind them is renamed, then archived", async () => {
    await openHawks(async (app, teamId) => {
        await kickOff(app, teamId);
        await app.game.getState().end();
    });
    await expectButton("vs Eagles, Sep 11, 2027 · Ended");
    await pressButton("2 Bo Peña");
    await type("First name", "Beau");
    await pressButton("Save");
    await pressButton("2 Beau Peña");
    await pressButton("Archive player");
    await pressButton("Archive");
    expect(await screen.findByLabelText("Players: 2")).toBeOnTheScreen();
});

test("a lineup is saved and deleted", async () => {
    const { user } = await openHawks();
    await pressButton("Lineups");
    await pressButton("New lineup");
    await type("Lineup name", "Punt");
    await user.press(screen.getByRole("checkbox", { name: "2 Bo Peña" }));
    await user.press(screen.getByRole("checkbox", { name: "3 Caleb Okafor" }));
    await pressButton("Save lineup");
    await pressButton("Punt, 2 players");
    expect(await screen.findAllByRole("checkbox", { checked: true })).toHaveLength(2);
    await pressButton("Delete lineup");
    await pressButton("Delete");
    expect(await screen.findByText("No lineups yet")).toBeOnTheScreen();
});

test("a game starts on a picked date, without an injured player", async () => {
    const { user } = await openHawks();
    await pressButton("New Game");
    await type("Opponent", "Bears");

    const day = setDate(new Date(), 15);
    await pressButton(/^Date/);
    layOutCalendar();
    await user.press(
        screen.getByTestId(
            `react-native-paper-dates-day-${day.getFullYear()}-${day.getMonth()}-15`,
        ),
    );

    await pressButton("2 Bo Peña");
    await user.press(screen.getByRole("radio", { name: "Injured" }));
    await type("Reason", "Ankle");
    await pressButton("Save");
    await expectButton("#2 Bo Peña, Injured: Ankle");
    await pressButton("Start");
    expect(await screen.findByLabelText("Still short: 2")).toBeOnTheScreen();

    await pressButton("Back");
    await expectButton(`Resume Hawks vs Bears, ${dateName(calendarDay(day))}`);
});
