import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { activateKeepAwakeAsync } from "expo-keep-awake";
import { AccessibilityInfo, Dimensions } from "react-native";

import * as fitting from "@/components/live/fitTiles";
import * as players from "@/rules/players";
import { gameUnderWay } from "@/testing/games";
import { launchApp, pressButton, sheetClosed } from "@/testing/launchApp";

jest.mock("expo-haptics", () => ({
    ...jest.requireActual("expo-haptics"),
    impactAsync: jest.fn(async () => {}),
}));
jest.mock("expo-keep-awake", () => ({
    activateKeepAwakeAsync: jest.fn(async () => {}),
    deactivateKeepAwake: jest.fn(async () => {}),
}));

const turnTo = (width, height) =>
    act(() => Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } }));

const layOutGrid = async () =>
    fireEvent(await screen.findByTestId("grids"), "layout", {
        nativeEvent: { layout: { width: 370, height: 350 } },
    });

async function launchGame(options) {
    turnTo(390, 844);
    const launched = await launchApp((app) => gameUnderWay(app, options));
    await layOutGrid();
    return launched;
}

afterEach(() => jest.restoreAllMocks());

test("a game is counted and a play undone, with haptics, speech and the screen awake", async () => {
    const spoken = jest.spyOn(AccessibilityInfo, "announceForAccessibilityWithOptions");
    const { user } = await launchGame();
    await user.press(screen.getByTestId("tile-00"));
    expect(screen.getByText("12 on field")).toBeOnTheScreen();
    for (let snaps = 0; snaps < 3; snaps += 1) await pressButton("SNAP");
    await screen.findByLabelText("Plays run: 3");
    expect(
        await screen.findByRole("checkbox", { name: "00 Avery Stone, on field, needs 5" }),
    ).toBeChecked();

    await pressButton("Undo #3");
    expect(screen.getByText(/^Remove play #3 \(players 00, 2, 5/)).toBeOnTheScreen();
    await user.type(screen.getByLabelText("Reason (optional)"), "penalty");
    await pressButton("Remove play #3");
    await sheetClosed();
    await screen.findByLabelText("Plays run: 2");
    await pressButton("SNAP");
    await screen.findByRole("button", { name: "Undo #4" });

    expect(Haptics.impactAsync).toHaveBeenCalledTimes(4);
    expect(activateKeepAwakeAsync).toHaveBeenCalled();
    expect(spoken).toHaveBeenCalledWith("Play #3 recalled. 25 still short.", { queue: true });
});

test("Undo takes the last snap, not a play that was added to an earlier drive", async () => {
    await launchGame({ plays: 3 });
    await pressButton("Play log");
    await userEvent.press(await screen.findByTestId("play-1"));
    await pressButton("Add a missed play after it");
    await pressButton("Same players as #1");
    await userEvent.press(screen.getByRole("checkbox", { name: "2 Bo Peña" }));
    await pressButton("Add play");
    await sheetClosed();
    expect(await screen.findByTestId("play-4")).toHaveTextContent(/12 on field/);
    await pressButton("Back");

    expect(await screen.findByText(/^Last: #3 /)).toBeOnTheScreen();
    for (const number of [3, 2, 4, 1]) {
        await pressButton(`Undo #${number}`);
        await pressButton(`Remove play #${number}`);
        await sheetClosed();
    }
    await screen.findByLabelText("Plays run: 0");
});

test("an injury takes a reason in one tap", async () => {
    await launchGame();
    await pressButton("Players");
    await pressButton(/^2 Bo/);
    await userEvent.press(screen.getByRole("radio", { name: "Injured" }));
    await userEvent.press(screen.getByRole("radio", { name: "Hurt today" }));
    await pressButton("Save");
    expect(await screen.findByText(/^Injured: Hurt today/)).toBeOnTheScreen();
});

test("a toggle renders one tile, not the grid, and a screen reader has it at once", async () => {
    await launchGame();
    const faces = jest.spyOn(require("@/components/roster/JerseyFace"), "default");
    const lights = jest.spyOn(require("@/components/live/Light"), "default");
    const grids = jest.spyOn(fitting, "fitTiles");
    fireEvent.press(screen.getByTestId("tile-88"));
    expect(screen.getByTestId("tile-88")).toBeChecked();
    await screen.findByLabelText("On field: 12");
    const lit = lights.mock.calls.map(([{ on, children }]) => [children.props.player.jersey, on]);
    expect(lit).toEqual([["88", true]]);
    expect(faces).not.toHaveBeenCalled();
    expect(grids).not.toHaveBeenCalled();
});

test("the count carries on through rotation, on a phone and a tablet", async () => {
    await launchGame();
    for (const [index, size] of [
        [844, 390],
        [1180, 820],
        [820, 1180],
    ].entries()) {
        turnTo(...size);
        await pressButton("SNAP");
        await screen.findByLabelText(`Plays run: ${index + 1}`);
    }
});

test("the drawer, the sheets and the Players screen open on a phone", async () => {
    const { user } = await launchGame({ plays: 3 });
    await pressButton("Needs Plays");
    expect(screen.getByTestId("needs-list")).toBeOnTheScreen();
    expect(screen.queryAllByRole("checkbox").length).toBe(0);
    await pressButton("Quarter: not set");
    await user.press(screen.getByRole("radio", { name: "Q3" }));
    await pressButton("Package");
    await pressButton("Save this field");
    await user.type(screen.getByLabelText("Lineup name"), "Kickoff");
    await pressButton("Save");
    await screen.findByRole("button", { name: "Kickoff" });

    await pressButton("Players");
    await pressButton(/^2 Bo/);
    await user.press(screen.getByRole("radio", { name: "Absent" }));
    await user.type(await screen.findByLabelText("Reason"), "Went home");
    await pressButton("Save");
    expect(await screen.findByText("Absent: Went home · 2 of 8 plays")).toBeOnTheScreen();
});

test("a screen that crashes offers the way back to the stored game", async () => {
    const { user } = await launchGame({ plays: 3 });
    jest.spyOn(console, "error").mockImplementation(() => {});
    const crash = jest.spyOn(players, "jerseysOf").mockImplementation(() => {
        throw new Error("A fault in a screen");
    });
    await user.press(screen.getByTestId("undo"));
    expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
    crash.mockRestore();
    await pressButton("Back to the game");
    expect(await screen.findByLabelText("Plays run: 3")).toBeOnTheScreen();
});
