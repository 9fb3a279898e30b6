import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import nativeStyles from "react-native/Libraries/Components/View/ReactNativeStyleAttributes";
import { StyleSheet } from "react-native";

import SECTIONS from "@/assets/help/articles";
import { rowsToReview } from "@/rules/roster/review";
import services from "@/stores/thisBuild";
import { gameUnderWay } from "@/testing/games";
import { launchApp, pressButton, sheetClosed, startApp } from "@/testing/launchApp";
import nativeSqlite from "@/testing/nativeSqlite";
import { meetOpponent } from "@/testing/playedGame";
import { testServices } from "@/testing/services";
import { inventPlayers, kickOff, runPlays } from "@/testing/testApp";

import screens from "./screens";

jest.mock("../node_modules/expo-camera/build/ExpoCameraManager", () => ({
    requestCameraPermissionsAsync: async () => ({ granted: true }),
}));
jest.mock("../node_modules/expo-camera/build/ExpoCamera", () =>
    require("@/testing/nativeView").nativeView("ExpoCamera"),
);

/** Words that each route shows only once it has loaded. */
const ROUTES = {
    Tabs: "Replay tour",
    AddPlayers: "Camera scan",
    CameraScan: "Capture",
    GamePlayers: "Add late arrival",
    HelpArticle: "Good to know",
    ImportReview: "Save 1 player",
    LeagueWebsite: "Capture",
    LineupForm: "Save lineup",
    Lineups: "Offense",
    Live: "SNAP",
    NewGame: "Start",
    Pairing: "Disconnected from Eagles",
    PastePlayers: "Review",
    PlayLog: "Recalled: Penalty",
    Review: "Done",
    Screenshot: "Choose a picture",
    Suggestions: "No suggestions yet",
    Summary: "Export PDF",
    Team: "vs Owls",
    TeamForm: "Save team",
    Tour: "Every player gets their plays",
    TypePlayers: "Next player",
};

/** The route that each sheet opens from, and the buttons that lead to it. */
const SHEETS = {
    AddPlaySheet: ["PlayLog", "Add missed play"],
    AttendanceSheet: ["GamePlayers", /^2 Bo/],
    ConfirmSheet: ["Summary", "Lock"],
    CorrectPlaySheet: ["PlayLog", /^#1/, "Correct players"],
    DateSheet: ["NewGame", /^Date/],
    EndGameSheet: ["Live", "End Game"],
    MinimumSheet: ["GamePlayers", /^Minimum/],
    PackageSheet: ["Live", "Package"],
    PlayerSheet: ["GamePlayers", "Add late arrival"],
    PlaySheet: ["PlayLog", /^#1/],
    PostSheet: ["Suggestions", "Suggest an idea"],
    QuarterSheet: ["Live", /^Quarter/],
    RecountSheet: ["PlayLog", /^#2/, "Count again"],
    SavePackageSheet: ["Live", "Package", "Save this field"],
    StillLiveSheet: ["Summary", "Reopen"],
    TeamPlayerSheet: ["Team", /^2 Bo/],
    UndoSheet: ["Live", /^Undo/],
    UpgradeSheet: ["Tabs", /^Upgrade/],
};

const sheetsInSource = () =>
    ["app", "components"]
        .map((folder) => path.join(__dirname, "..", folder))
        .flatMap((root) => readdirSync(root, { recursive: true }).map((file) => `${root}/${file}`))
        .filter((file) => /\.jsx?$/.test(file))
        .flatMap((file) => readFileSync(file, "utf8").match(/(?<=openSheet\(\s*)\w+Sheet/g) ?? []);

/** An ended game, and a live paired one with a recalled play. */
async function playTwoGames(app) {
    const { teamId, players, gameId } = await gameUnderWay(app, {
        players: inventPlayers(4),
        plays: 2,
        game: { opponent: "Owls" },
    });
    await app.game.getState().end();
    const liveId = await kickOff(app, teamId, { paired: true });
    await meetOpponent(app, 3);
    await runPlays(app, players, 2);
    await app.game.getState().recall({ number: 2, reason: "Penalty" });
    return { teamId, endedId: gameId, liveId };
}

const nodes = (matches) => screen.UNSAFE_root.findAll(matches);
const nativeViews = () => nodes(({ type }) => typeof type === "string");

/** Jest lays nothing out, and tiles, tour cards and the calendar's days wait for their size. */
function layOut() {
    const nativeEvent = { layout: { x: 0, y: 0, width: 370, height: 450 } };
    const waiting = nativeViews().filter(({ props }) => props.onLayout);
    return act(async () => {
        for (const { props } of waiting) props.onLayout({ nativeEvent, persist() {} });
    });
}

const stylesUnknownToPhones = () =>
    nativeViews()
        .flatMap(({ props }) => Object.keys(StyleSheet.flatten(props.style) ?? {}))
        .filter((name) => !(name in nativeStyles));

/** Launches the app, and resolves to a function that opens a route. */
async function launchWithGames() {
    Object.assign(services, testServices());
    const { teamId, endedId, liveId } = (await launchApp(playTwoGames)).prepared;
    const { navigation } = screen.UNSAFE_getByType(screens.Tabs).props;
    const particular = {
        HelpArticle: { article: SECTIONS[0].articles[0] },
        ImportReview: { teamId, rows: rowsToReview("Roster\n91 Ada Brook\nKai Tanaka") },
        Summary: { gameId: endedId },
        Tabs: { screen: "Help" },
    };
    const [home] = navigation.getState().routes;

    return async function open(name) {
        const params = particular[name] ?? { teamId, gameId: liveId };
        const routes = name === "Tabs" ? [{ name, params }] : [home, { name, params }];
        await act(async () => navigation.reset({ routes }));
        await waitFor(async () => {
            await layOut();
            screen.getByText(ROUTES[name]);
        });
        await layOut();
    };
}

test("every route renders, with no style that only a browser knows", async () => {
    expect(Object.keys(ROUTES).sort()).toEqual(Object.keys(screens).sort());
    const open = await launchWithGames();
    for (const name of Object.keys(screens)) {
        await open(name);
        expect([name, ...stylesUnknownToPhones()]).toEqual([name]);
    }
});

test("every sheet renders, with no style that only a browser knows", async () => {
    expect(new Set(Object.keys(SHEETS))).toEqual(new Set(sheetsInSource()));
    const open = await launchWithGames();
    for (const [name, [route, ...buttons]] of Object.entries(SHEETS)) {
        await open(route);
        for (const button of buttons) await pressButton(button);
        await waitFor(() => expect(nodes(({ type }) => type.name === name).length).toBe(1));
        await layOut();
        expect([name, ...stylesUnknownToPhones()]).toEqual([name]);
        const [sheet] = nodes(({ props }) => props.role === "dialog");
        await act(async () => sheet.props.onAccessibilityEscape());
        await sheetClosed();
    }
});

test("mounted again in one process, the app saves and closes before it opens anew", async () => {
    await launchApp((app) => gameUnderWay(app, { players: inventPlayers(4), plays: 2 }));
    const closed = jest.spyOn(nativeSqlite.NativeDatabase.prototype, "closeAsync");
    const opened = jest.spyOn(nativeSqlite.NativeDatabase.prototype, "initAsync");

    fireEvent.press(screen.getByRole("button", { name: "SNAP" }));
    screen.unmount();
    startApp();

    await screen.findByLabelText("Plays run: 3");
    expect(closed.mock.invocationCallOrder[0]).toBeLessThan(opened.mock.invocationCallOrder[0]);
});
