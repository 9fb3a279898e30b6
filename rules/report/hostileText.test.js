import escapeHtml from "escape-html";
import * as fc from "fast-check";

import { readCsv, readHtmlRows } from "@/testing/readReport";
import { addTeam, kickOff, openTestApp, runPlays } from "@/testing/testApp";

import { reportCsv } from "./csv";
import { fileStem } from "./fileName";
import { reportHtml } from "./html";
import { buildReport } from "./report";

const FORMULAS = ["=1+1", "@x", "+1", "-1", "=1+1\n=2+2"];
const OTHERS = ["<b>x</b>", '</td><img src="x">', 'A "B", C', "a\r\nb", "Zoë 🏈", "../x", "&amp;"];

/** The report of a game that has `text` in every place where a user can type. */
async function reportWith(text) {
    const app = await openTestApp();
    const taps = app.game.getState();
    const roster = [{ jersey: "1", firstName: text }];
    const { teamId, players } = await addTeam(app, { name: text, players: roster });
    await kickOff(app, teamId, { opponent: text });
    await runPlays(app, players, 2);
    await taps.recall({ number: 2, reason: text });
    await taps.setStatus({ playerId: players[0].id, status: "injured", reason: text });
    const report = buildReport(app.game.getState().game, { line: text, notes: [text] });
    await app.close();
    return report;
}

describe.each([...FORMULAS, ...OTHERS])("%j stays text", (text) => {
    const name = text.replace(/\s+/g, " ");

    test("in the CSV", async () => {
        const guard = FORMULAS.includes(text) ? "'" : "";
        const csv = readCsv(reportCsv(await reportWith(text)));
        expect(csv.Players).toMatchObject([{ name: guard + name, game_total_plays: "1" }]);
        expect(csv["Recalled plays"]).toMatchObject([{ reason: guard + text }]);
        const cells = Object.values(csv).flat().flatMap(Object.values);
        expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
    });

    test("in the printed page", async () => {
        const tagsOf = (html) => html.match(/<\/?\w+/g);
        const html = reportHtml(await reportWith(text));
        expect(tagsOf(html)).toEqual(tagsOf(reportHtml(await reportWith("plain"))));
        const [player, recalled] = readHtmlRows(html);
        expect([player[1], recalled[1]]).toEqual([escapeHtml(name), escapeHtml(text)]);
    });
});

describe("a file name", () => {
    const stem = (team, opponent) => fileStem({ team, opponent, date: "2027-09-11" });

    test.each([
        ["Hawks", "Eagles", "Hawks-vs-Eagles-2027-09-11"],
        ["St. Mary’s 10U", "Peñas", "St-Marys-10U-vs-Peñas-2027-09-11"],
        ["../../etc", 'a\\b:"c"\n', "etc-vs-a-b-c-2027-09-11"],
        ["🏈", "❤️", "Team-vs-Opponent-2027-09-11"],
    ])("of %j and %j is %s", (team, opponent, expected) => {
        expect(stem(team, opponent)).toBe(expected);
    });

    test("is letters, digits and hyphens within 255 bytes, whatever the names", () => {
        const name = fc.string({ unit: "binary", maxLength: 40, size: "max" });
        const safe = (team, opponent) => {
            const file = `${stem(team, opponent)}.pdf`;
            expect(file).toMatch(/^[\p{L}\p{N}][\p{L}\p{M}\p{N}-]*\.pdf$/u);
            expect(Buffer.byteLength(file)).toBeLessThanOrEqual(255);
        };
        const longest = "𠀀".repeat(40);
        fc.assert(fc.property(name, name, safe), { seed: 4, examples: [[longest, longest]] });
    });
});
