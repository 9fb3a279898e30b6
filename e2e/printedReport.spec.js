import { expect, test } from "@playwright/test";
import { extractText, getDocumentProxy } from "unpdf";

import { reportHtml } from "@/rules/report/html";
import { buildReport } from "@/rules/report/report";
import { gameClock, playGame } from "@/testing/playedGame";
import { addTeam, kickOff, openTestApp, runPlays } from "@/testing/testApp";

import { openSummary, printToPdf } from "./support/record";
import { button } from "./support/screen";
import { openApp } from "./support/seed";

const LETTER = [0, 0, 612, 792];
const HEADER = "No. Player Plays Minimum Play numbers";

/** The text of each page that Chromium prints, with its line breaks as spaces. */
async function readPrinted(context, html) {
    const pdf = await getDocumentProxy(new Uint8Array(await printToPdf(context, html)));
    expect((await pdf.getPage(1)).view).toEqual(LETTER);
    const { text } = await extractText(pdf);
    return text.map((page) => page.replace(/\s+/g, " "));
}

async function printGame(context, play) {
    const app = await openTestApp({ now: gameClock() });
    await play(app);
    const report = buildReport(app.game.getState().game);
    await app.close();
    return { report, pages: await readPrinted(context, reportHtml(report)) };
}

const rowOf = ({ jersey, name, total, result, playNumbers }) =>
    `${jersey} ${name} ${total} ${result} ${playNumbers.join(", ")}`.trim();

test("Export PDF prints the report, and 25 players by 60 plays fit one Letter page", async ({
    page,
    context,
}) => {
    async function prepare(app) {
        const { players } = await playGame(app, { team: { minPlays: 27 } });
        const { setStatus, end, lock } = app.game.getState();
        await setStatus({ playerId: players[1].id, status: "injured", reason: "Ankle" });
        await end();
        await lock();
        return buildReport(app.game.getState().game);
    }
    const report = await openApp(page, prepare, { device: { now: gameClock() } });
    await page.addInitScript(() => {
        window.print = () => {
            window.top.printed = {
                name: window.top.document.title,
                page: window.frameElement.srcdoc,
            };
        };
    });
    await openSummary(page);
    await button(page, "Export PDF").click();
    const printed = await (await page.waitForFunction(() => window.printed)).jsonValue();
    expect(printed.name).toBe("Hawks-vs-Eagles-2027-09-11");

    const pages = await readPrinted(context, printed.page);
    expect(pages).toHaveLength(1);
    const [{ verdict, players }] = report.teams;
    for (const words of [
        "Hawks vs Eagles",
        "Date: Sep 11, 2027 Minimum: 27 plays Total plays: 60 Record: Locked, final",
        verdict,
        ...players.map(rowOf),
        "#2 Bo Peña. Injured: Ankle",
        "#21 Tapped twice",
        "#42 Kick or PAT",
        "#63 Penalty",
        "#2 Bo Peña: Injured after play #62",
        "Hawks monitor: name, signature and date",
        "Eagles monitor: name, signature and date",
    ]) {
        expect(pages[0]).toContain(words);
    }
});

test("one page also holds the split of 60 plays that takes the most lines", async ({ context }) => {
    const { pages } = await printGame(context, async (app) => {
        const { teamId, players } = await addTeam(app);
        await kickOff(app, teamId);
        await runPlays(app, players.slice(0, 11), 33);
        await runPlays(app, players.slice(11, 22), 30);
        for (const number of [1, 2, 3]) await app.game.getState().recall({ number });
    });
    expect(pages).toHaveLength(1);
});

test("a long report repeats the table's header on every page, and loses no row", async ({
    context,
}) => {
    const size = { playerCount: 99, playCount: 300 };
    const { report, pages } = await printGame(context, (app) => playGame(app, size));

    const pageOfRow = report.teams[0].players.map((player) =>
        pages.findIndex((page) => page.includes(rowOf(player))),
    );
    expect(pageOfRow).not.toContain(-1);
    expect(pageOfRow[0]).toBe(0);
    expect(pageOfRow.at(-1)).toBeGreaterThan(1);
    for (const index of new Set(pageOfRow)) expect(pages[index]).toContain(HEADER);
    expect(pages.at(-1)).toMatch(/#315 Penalty.*Eagles monitor/);
});

test("markup, quotes and formulas print as they were typed", async ({ context }) => {
    const reason = '=1+1, "../x"\n<script>x()</script>';
    const { pages } = await printGame(context, async (app) => {
        const roster = [{ jersey: "1", firstName: "<b>@x</b>", lastName: "&amp;" }];
        const { teamId, players } = await addTeam(app, { name: "</style><i>", players: roster });
        await kickOff(app, teamId, { opponent: '"Zoë" <!--' });
        await runPlays(app, players);
        await app.game.getState().recall({ number: 1, reason });
    });
    expect(pages[0]).toContain('</style><i> vs "Zoë" <!--');
    expect(pages[0]).toContain("1 <b>@x</b> &amp; 0 Short by 8");
    expect(pages[0]).toContain(reason.replace("\n", " "));
});
