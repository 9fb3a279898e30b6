import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import nativePrint from "expo-print/build/ExponentPrint";
import nativeSharing from "expo-sharing/build/SharingNativeModule";

import { launchApp, pressButton, sheetClosed } from "@/testing/launchApp";
import { readCsv } from "@/testing/readReport";
import { addTeam, inventPlayers, kickOff, runPlays } from "@/testing/testApp";

// The libraries' own JS runs; only the native ends are stood in for. Files are kept in memory.
const { printToFileAsync } = nativePrint;
const { shareAsync } = nativeSharing;
const STEM = `${Paths.cache.uri}Hawks-vs-Pe%C3%B1as-2027-09-11`;
let shared;

beforeEach(async () => {
    shared = [];
    shareAsync.mockReset().mockImplementation(async (uri, options) => {
        shared.push({ uri, ...options, bytes: Buffer.from(await new File(uri).bytes()) });
    });
    printToFileAsync.mockReset().mockImplementation(async ({ html }) => {
        const file = new File(Paths.cache, "a-random-name.pdf");
        file.write(html);
        return { uri: file.uri, numberOfPages: 1 };
    });

    await launchApp(async (app) => {
        const { teamId, players } = await addTeam(app, { players: inventPlayers(2), minPlays: 2 });
        await kickOff(app, teamId, { opponent: "../Peñas 🏈" });
        await runPlays(app, players);
        await runPlays(app, players.slice(1));
        await app.game.getState().end();
    });
    await pressButton(/^Hawks,/);
    await pressButton(/^vs /);
});

async function exported(buttonName) {
    const count = shared.length;
    await pressButton(buttonName);
    await waitFor(() => expect(shared).toHaveLength(count + 1));
    return shared.at(-1);
}

test("both exports reach the share sheet under the game's name, and a repeat replaces them", async () => {
    const csv = await exported("Export CSV");
    expect(csv).toMatchObject({ uri: `${STEM}.csv`, mimeType: "text/csv" });
    expect([...csv.bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(readCsv(String(csv.bytes)).Players).toMatchObject([
        { name: "Avery Stone", met_minimum: "no", play_numbers: "1" },
        { name: "Bo Peña", met_minimum: "yes", play_numbers: "1;2" },
    ]);
    const pdf = await exported("Export PDF");
    expect(pdf).toMatchObject({ uri: `${STEM}.pdf`, mimeType: "application/pdf" });
    expect(String(pdf.bytes)).toContain("Not locked");

    await pressButton("Lock");
    await pressButton("Lock game");
    await sheetClosed();
    await screen.findByText("Locked. This record is final.");
    expect(String((await exported("Export CSV")).bytes)).toBe(
        String(csv.bytes).replace("locked,no", "locked,yes"),
    );
    expect(String((await exported("Export PDF")).bytes)).toContain("Locked, final");
});

test("a failed export says why, and can be tried again", async () => {
    printToFileAsync.mockRejectedValueOnce(new Error("No space left"));
    await pressButton("Export PDF");
    await screen.findByText(/The PDF was not exported.*No space left/);
    expect((await exported("Try again")).uri).toBe(`${STEM}.pdf`);

    shareAsync.mockRejectedValueOnce(new Error("No activity found"));
    await pressButton("Export CSV");
    await screen.findByText(/The CSV was not exported.*No activity found/);
    expect((await exported("Try again")).uri).toBe(`${STEM}.csv`);
    expect(screen.queryByText(/was not exported/)).toBeNull();
});

test("a second tap opens no second share sheet", async () => {
    let closeSheet;
    shareAsync.mockImplementationOnce(() => new Promise((resolve) => (closeSheet = resolve)));
    const button = await screen.findByRole("button", { name: "Export CSV" });
    fireEvent.press(button);
    fireEvent.press(button);
    await waitFor(() => expect(closeSheet).toBeDefined());
    expect(screen.getByRole("button", { name: "Export PDF" })).toBeDisabled();

    closeSheet();
    await screen.findByRole("button", { name: "Export PDF", disabled: false });
    expect(shareAsync).toHaveBeenCalledTimes(1);
});

test("the summary says who is short, and Reopen leads back to the live game", async () => {
    expect(await screen.findByTestId("total-00")).toHaveTextContent(/Short by 1.*1 play: 1/);
    await pressButton("Reopen");
    await screen.findByLabelText("Plays run: 2");
    expect(screen.queryByText("Game Summary")).toBeNull();
});
