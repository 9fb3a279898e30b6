import { gameClock, KICKOFF, meetOpponent } from "@/testing/playedGame";
import { readCsv, readHtmlRows } from "@/testing/readReport";
import { addTeam, inventPlayers, kickOff, openTestApp, runPlays } from "@/testing/testApp";

import { reportCsv } from "./csv";
import { reportHtml } from "./html";
import { momentName } from "./plays";
import { buildReport } from "./report";

let app, taps, teamId, avery, bo, caleb;

const report = (comparison) => buildReport(app.game.getState().game, comparison);
const trail = () => report().changes.map(({ what, before, reason }) => [what, before, reason]);

beforeEach(async () => {
    app = await openTestApp({ now: gameClock() });
    taps = app.game.getState();
    const team = await addTeam(app, { players: inventPlayers(3), minPlays: 2 });
    teamId = team.teamId;
    [avery, bo, caleb] = team.players;
});

afterEach(() => app.close());

describe("the CSV", () => {
    test("opens with a byte order mark and the seven columns, and keeps recalls apart", async () => {
        const attendance = { [caleb.id]: { status: "absent", reason: "Flu" } };
        await kickOff(app, teamId, { attendance });
        await runPlays(app, [avery, bo]);
        await runPlays(app, [avery], 2);
        await taps.recall({ number: 2, reason: "Penalty" });

        const text = reportCsv(report());
        expect(text.split("\r\n").slice(0, 6)).toEqual([
            "\ufeffjersey,name,status,total_plays,met_minimum,play_numbers,game_total_plays",
            "00,Avery Stone,available,2,yes,1;3,2",
            "2,Bo Peña,available,1,no,1,2",
            "3,Caleb Okafor,absent,0,excused,,2",
            "",
            "Recalled plays",
        ]);
        expect(readCsv(text)).toMatchObject({
            "Recalled plays": [{ play_number: "2", reason: "Penalty", jerseys: "00" }],
            "Players out": [{ jersey: "3", reason: "Absent: Flu" }],
        });
    });

    test("says whether the game is locked, as the PDF does", async () => {
        await kickOff(app, teamId);
        await taps.end();
        expect(readCsv(reportCsv(report())).Game).toContainEqual({ item: "locked", value: "no" });
        expect(reportHtml(report())).toContain("Not locked");
        await taps.lock();
        expect(readCsv(reportCsv(report())).Game).toContainEqual({ item: "locked", value: "yes" });
        expect(reportHtml(report())).toContain("Locked, final");
    });
});

describe("the verdict", () => {
    const verdict = () => report().teams[0].verdict;
    const injure = ({ id }) => taps.setStatus({ playerId: id, status: "injured", reason: "Ankle" });

    test("names who is short, and never counts an excused player among them", async () => {
        await kickOff(app, teamId);
        await runPlays(app, [avery], 2);
        expect(verdict()).toBe("2 players are short of the minimum of 2 plays (#2, #3).");
        await injure(caleb);
        expect(verdict()).toBe(
            "1 player is short of the minimum of 2 plays (#2). 1 player excused.",
        );
        await runPlays(app, [bo], 2);
        expect(verdict()).toBe(
            "Every available player met the minimum of 2 plays. 1 player excused.",
        );
        await injure(avery);
        await injure(bo);
        expect(verdict()).toBe("Every player is excused.");
    });

    test("finds nobody short of a minimum of 0", async () => {
        await kickOff(app, teamId, { minPlays: 0 });
        expect(verdict()).toBe("Every player met the minimum of 0 plays.");
    });
});

describe("the trail", () => {
    beforeEach(async () => {
        await kickOff(app, teamId, { minPlays: 8 });
        await runPlays(app, [avery, bo], 3);
    });

    test("gives a player's plays when they went out, not their later total", async () => {
        await taps.setStatus({ playerId: bo.id, status: "injured", reason: "Ankle" });
        await runPlays(app, [avery]);
        await taps.setStatus({ playerId: bo.id, status: "available" });
        await runPlays(app, [bo], 2);
        expect(trail()).toEqual([
            ["#2 Bo Peña: Injured after play #3, 3 of 8 plays", "Available", "Ankle"],
            ["#2 Bo Peña: Available after play #4, 3 of 8 plays", "Injured (Ankle)", null],
        ]);
    });

    test("places an injury after the last play run, not after one added to an earlier drive", async () => {
        await taps.addMissed({ addedAfter: 1, marks: { ours: [bo.id] } });
        await taps.setStatus({ playerId: bo.id, status: "injured", reason: "Ankle" });
        expect(trail()[1][0]).toBe("#2 Bo Peña: Injured after play #3, 4 of 8 plays");
    });

    test("credits an injured player with each missed play that came before the injury", async () => {
        await taps.setStatus({ playerId: bo.id, status: "injured", reason: "Ankle" });
        for (const addedAfter of [1, 4, 3]) {
            await taps.addMissed({ addedAfter, marks: { ours: [bo.id] } });
        }
        expect(trail()[0][0]).toBe("#2 Bo Peña: Injured after play #3, 5 of 8 plays");
    });

    test("keeps what stood before each change to a play", async () => {
        await taps.correct({ number: 1, marks: { ours: [avery.id, caleb.id] }, reason: "Film" });
        await taps.recall({ number: 2, reason: "Penalty" });
        await taps.recount({ number: 2, reason: "Declined" });
        await taps.addMissed({ addedAfter: 0, marks: { ours: [caleb.id] } });
        expect(trail()).toEqual([
            ["Play #1 corrected: added #3 and removed #2", "00, 2", "Film"],
            [
                "Play #2 counted again",
                expect.stringMatching(/^Recalled at 2:\d\d:\d\d PM \(Penalty\)$/),
                "Declined",
            ],
            ["Play #4 added before the first play, with 3", null, null],
        ]);
        expect(report().recalled).toEqual([]);
    });

    test("places changes of minimum, name and roster, and a reopening", async () => {
        await taps.setMinimum({ minPlays: 1 });
        await taps.rename({ playerId: bo.id, jersey: "22", firstName: "Beau" });
        await taps.addLateArrival({ jersey: "9", firstName: "Finn" });
        await taps.end();
        await taps.reopen();
        expect(trail()).toEqual([
            ["Minimum changed to 1 play after play #3", "8 plays", null],
            ["#22 Beau: Number or name changed after play #3", "#2 Bo Peña", null],
            ["#9 Finn: Arrived after play #3", null, null],
            ["Game reopened after play #3", null, null],
        ]);
        const printed = readCsv(reportCsv(report()))["Corrections and changes"];
        expect(printed.map(({ change }) => change)).toEqual(trail().map(([what]) => what));
    });

    test("dates a change that was made on another day", () => {
        const { game } = app.game.getState();
        expect(momentName(game, KICKOFF)).toBe("2:00:00 PM");
        expect(momentName(game, new Date(2027, 8, 13, 9, 5).getTime())).toBe(
            "Sep 13, 2027, 9:05:00 AM",
        );
    });
});

test("a paired game reports both rosters and how the counts compared", async () => {
    await kickOff(app, teamId, { paired: true });
    await runPlays(app, [avery]);
    const [first, second] = await meetOpponent(app, 2);
    await taps.setField({ marks: { theirs: [first.id] } });
    await runPlays(app, [avery], 2);
    await taps.correct({ number: 3, marks: { theirs: [first.id, second.id] } });
    expect(report().teams[1].verdict).toBe(
        "1 player is short of the minimum of 2 plays (#2). Not counted here on 1 of 3 plays.",
    );
    await taps.recall({ number: 1 });

    const paired = report({ line: "Checked only through #2.", notes: ["Jerseys differ on #2."] });
    const csv = readCsv(reportCsv(paired));
    expect(csv["Opponent, as counted on this device"]).toMatchObject([
        { jersey: "00", name: "Avery S.", met_minimum: "yes", play_numbers: "2;3" },
        { jersey: "2", name: "Bo P.", met_minimum: "no", play_numbers: "3" },
    ]);
    expect(csv["Recalled plays"][0].jerseys).toBe("Hawks: 00; Eagles: not counted here");
    expect(csv.Game).toContainEqual({ item: "paired_check", value: "Checked only through #2." });
    expect(trail()).toEqual([["Play #3 corrected: added #2 for Eagles", "Eagles: 00", null]]);

    const html = reportHtml(paired);
    expect(readHtmlRows(html)).toContainEqual(["2", "Bo P.", "1", "Short by 1", "3"]);
    expect(html).toContain("Checked only through #2.");
    expect(html).toContain("Jerseys differ on #2.");
});

test("later edits to the team leave an ended game's exports the same", async () => {
    const gameId = await kickOff(app, teamId);
    await runPlays(app, [avery, bo], 2);
    await taps.end();
    const exported = () => [reportCsv(report()), reportHtml(report())];
    const before = exported();

    const { editPlayer, removePlayer, saveTeam, addPlayers } = app.teams.getState();
    await editPlayer(teamId, avery.id, { jersey: "99", firstName: "Ava" });
    await removePlayer(teamId, bo.id);
    await addPlayers(teamId, [{ jersey: "2", firstName: "Newcomer" }]);
    await saveTeam(teamId, { name: "Falcons", minPlays: 30 });
    // Opening another game makes this one load from the database again.
    await kickOff(app, teamId);
    await taps.open(gameId);

    expect(exported()).toEqual(before);
});
