import * as fc from "fast-check";

import Refusal from "@/rules/Refusal";
import { readCsv, readHtmlRows } from "@/testing/readReport";
import { scratchFile } from "@/testing/scratch";
import { addTeam, inventPlayers, kickOff, openTestApp } from "@/testing/testApp";

import { reportCsv } from "./csv";
import { reportHtml } from "./html";
import { buildReport } from "./report";

const PLAYERS = inventPlayers(6);
const SEATS = PLAYERS.map((_, seat) => seat);
const FIRST_MINIMUM = 3;

const REFUSED = "refused";
const whileLive = (step) => (paper, details) =>
    paper.state === "live" ? step(paper, details) : REFUSED;
const onPlay = (step) =>
    whileLive((paper, details) => {
        const play = paper.plays[details.number - 1];
        return play ? step(play, details) : REFUSED;
    });
const move = (from, to) => (paper) => {
    if (paper.state !== from && paper.state !== to) return REFUSED;
    paper.state = to;
};

// What each step does to a paper tally sheet, which shares no code with the app.
const ON_PAPER = {
    snap(paper, { seats }) {
        const playing = seats.filter((seat) => paper.statuses[seat] === "available");
        if (paper.state === "live" && playing.length > 0) paper.plays.push({ seats: playing });
    },
    addMissed: whileLive((paper, { seats }) => void paper.plays.push({ seats })),
    recall: onPlay((play, { reason }) => void (play.recalledFor ??= reason)),
    recount: onPlay((play) => void delete play.recalledFor),
    correct: onPlay((play, { seats }) => (play.recalledFor ? REFUSED : void (play.seats = seats))),
    setStatus: whileLive((paper, { seats, status }) => void (paper.statuses[seats[0]] = status)),
    setMinimum: whileLive((paper, { minPlays }) => void (paper.minPlays = minPlays)),
    end: move("live", "ended"),
    reopen: move("ended", "live"),
    lock: move("ended", "locked"),
    restart() {},
};

const WEIGHTS = { snap: 12, recall: 4, recount: 3, correct: 3, reopen: 8, end: 2, setStatus: 3 };
const steps = fc.array(
    fc.record({
        action: fc.constantFrom(
            ...Object.keys(ON_PAPER).flatMap((action) => Array(WEIGHTS[action] ?? 1).fill(action)),
        ),
        seats: fc.shuffledSubarray(SEATS, { minLength: 1 }),
        pick: fc.nat(),
        reason: fc.constantFrom("Penalty", "Tapped twice", "Kick, or PAT"),
        status: fc.constantFrom("available", "injured", "absent"),
        minPlays: fc.nat(6),
    }),
    { maxLength: 70, size: "max" },
);

function recountOnPaper({ plays, statuses, minPlays }) {
    const numbered = plays.map((play, index) => ({ ...play, number: index + 1 }));
    const standing = numbered.filter(({ recalledFor }) => !recalledFor);
    const players = SEATS.map((seat) => {
        const numbers = standing.filter((play) => play.seats.includes(seat)).map((p) => p.number);
        const enough = numbers.length >= minPlays ? "met" : "short";
        const outcome = statuses[seat] === "available" ? enough : "excused";
        return { jersey: PLAYERS[seat].jersey, status: statuses[seat], numbers, outcome };
    });
    return { players, playsRun: standing.length, recalled: numbered.filter((p) => p.recalledFor) };
}

async function expectAgreement(app, paper) {
    const { players, playsRun, recalled } = recountOnPaper(paper);
    const { game, tally, short } = app.game.getState();
    expect(game.state).toBe(paper.state);

    expect(tally.playsRun).toBe(playsRun);
    expect(new Set(short.ours.map(({ player }) => player.jersey))).toEqual(
        new Set(players.filter(({ outcome }) => outcome === "short").map(({ jersey }) => jersey)),
    );

    const report = buildReport(game);
    expect(report.totalPlays).toBe(playsRun);
    expect(report.teams[0].players).toMatchObject(
        players.map(({ numbers, ...rest }) => ({
            ...rest,
            total: numbers.length,
            playNumbers: numbers,
        })),
    );

    const csv = readCsv(reportCsv(report));
    expect(csv.Players).toMatchObject(
        players.map(({ jersey, status, numbers, outcome }) => ({
            jersey,
            status,
            total_plays: String(numbers.length),
            met_minimum: { met: "yes", short: "no", excused: "excused" }[outcome],
            play_numbers: numbers.join(";"),
            game_total_plays: String(playsRun),
        })),
    );
    expect(csv["Recalled plays"] ?? []).toMatchObject(
        recalled.map((play) => ({ play_number: String(play.number), reason: play.recalledFor })),
    );

    const printed = readHtmlRows(reportHtml(report)).slice(0, players.length + recalled.length);
    expect(printed).toEqual([
        ...players.map(({ jersey, numbers, outcome }) => [
            jersey,
            expect.any(String),
            String(numbers.length),
            expect.stringMatching(new RegExp(`^${outcome}`, "i")),
            numbers.join(", "),
        ]),
        ...recalled.map((play) => expect.arrayContaining([`#${play.number}`, play.recalledFor])),
    ]);

    const rows = await app.database.all("SELECT number FROM plays ORDER BY number");
    expect(rows.map(({ number }) => number)).toEqual(paper.plays.map((_, index) => index + 1));
}

async function tapOnPhone(app, players, { action, seats, ...details }) {
    const taps = app.game.getState();
    const marks = { ours: seats.map((seat) => players[seat].id) };
    if (action === "snap") await taps.setField({ marks });
    const addedAfter = details.number - 1;
    try {
        await taps[action]({ ...details, marks, addedAfter, playerId: marks.ours[0] });
    } catch (error) {
        if (error instanceof Refusal) return REFUSED;
        throw error;
    }
}

test("after any run of taps, the board, summary, CSV and PDF agree with a recount on paper", async () => {
    const tried = new Set();

    async function playOut(run) {
        const file = scratchFile();
        let app = await openTestApp({ file });
        const { teamId, players } = await addTeam(app, { players: PLAYERS });
        const gameId = await kickOff(app, teamId, { minPlays: FIRST_MINIMUM });
        const statuses = SEATS.map(() => "available");
        const paper = { state: "live", minPlays: FIRST_MINIMUM, statuses, plays: [] };

        for (const { pick, ...drawn } of run) {
            // One past the last play is drawn too, which must be refused.
            const step = { ...drawn, number: (pick % (paper.plays.length + 1)) + 1 };
            const expected = ON_PAPER[step.action](paper, step);
            tried.add(`${step.action} ${expected ?? "done"}`);
            if (step.action === "restart") {
                await app.close();
                app = await openTestApp({ file });
                await app.game.getState().open(gameId);
            } else {
                expect(await tapOnPhone(app, players, step)).toBe(expected);
            }
            await expectAgreement(app, paper);
        }
        await app.close();
    }

    await fc.assert(fc.asyncProperty(steps, playOut), { seed: 20270911, numRuns: 60 });
    expect([...tried]).toEqual(
        expect.arrayContaining(Object.keys(ON_PAPER).map((action) => `${action} done`)),
    );
});
