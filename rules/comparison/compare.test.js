import * as fc from "fast-check";

import { compareRecords } from "./compare";
import { TO_MATCH } from "./timeline";

const IDS = ["1", "2", "3", "4", "5", "6", "7", "8"];
const OFFENSE = ["1", "2", "3"];
const DEFENSE = ["4", "5", "6"];
const roster = (minPlays) => ({
    minPlays,
    players: IDS.map((id) => ({ id, status: "available" })),
});

/** Each tap is `[seconds, our players, more]`. A tap that is `fresh` is still being waited for. */
function record(taps, startedAt = 0) {
    const plays = taps.map(([seconds, ours = OFFENSE, more], index) => ({
        number: index + 1,
        at: seconds * 1000,
        marks: { ours, theirs: DEFENSE },
        status: "counted",
        addedAfter: null,
        placedAt: null,
        ...more,
    }));
    const fresh = new Set(plays.filter((play) => play.fresh).map(({ number }) => number));
    return { plays, startedAt: startedAt * 1000, fresh };
}

const FRESH = { fresh: true };
const RECALLED = { status: "recalled" };
const every40 = (count, lag = 0) => Array.from({ length: count }, (_, index) => [40 * index + lag]);

const compare = (ours, theirs, { minPlays = 8, ...more } = {}) =>
    compareRecords({
        ours: Array.isArray(ours) ? record(ours) : ours,
        theirs: Array.isArray(theirs) ? record(theirs) : theirs,
        rosters: { ours: roster(minPlays), theirs: roster(minPlays) },
        clockOffset: 0,
        isHost: true,
        ...more,
    });

/** Such as "marks 2/2", or "lone -/3 waiting". */
const found = (...records) =>
    compare(...records).differences.map(({ kind, ours, theirs, waiting, loud }) =>
        [
            kind,
            `${ours?.number ?? "-"}/${theirs?.number ?? "-"}`,
            waiting && "waiting",
            !loud && "quiet",
        ]
            .filter(Boolean)
            .join(" "),
    );

describe("numbers that are in step", () => {
    test("agree however far apart they were tapped", () => {
        expect(found(every40(6), every40(6, 40))).toEqual([]);
        expect(found(every40(6), every40(6, 4000))).toEqual([]);
    });

    test("show a head count that differs at once, also on a late tap", () => {
        const fewer = ["1", "2"];
        expect(found([[0], [40, fewer, FRESH]], [[1], [41, OFFENSE, FRESH]])).toEqual([
            "marks 2/2",
        ]);
        expect(found([[0], [40, fewer]], [[1], [140, OFFENSE, FRESH]])).toEqual(["marks 2/2"]);
    });

    test("make other jerseys loud only while one of those players is short on either phone", () => {
        const ours = [
            [0, ["1", "4"]],
            [40, ["1", "2"]],
            [80, ["2", "4"]],
        ];
        const theirs = [
            [0, ["1", "4"]],
            [40, ["1", "4"]],
            [80, ["2", "4"]],
        ];
        expect(found(ours, theirs, { minPlays: 2 })).toEqual(["marks 2/2"]);
        expect(found(ours, theirs, { minPlays: 1 })).toEqual(["marks 2/2 quiet"]);
    });

    test("skip a team that one phone left wholly unmarked", () => {
        expect(found([[0, []], [40]], every40(2))).toEqual([]);
    });

    test("are not overruled when a slow monitor's last tap is nearer the other's next", () => {
        const prompt = [[0], [28], [56], [84, OFFENSE, FRESH]];
        expect(found(prompt, [[25], [53], [81, OFFENSE, FRESH]])).toEqual(["lone 4/- waiting"]);
    });

    test("are back once a monitor has caught up with quick taps", () => {
        const caughtUp = [100, 101, 102].map((seconds) => [seconds, OFFENSE, FRESH]);
        expect(found(every40(3), caughtUp)).toEqual([]);
        const next = [...every40(3), [120, OFFENSE, FRESH]];
        expect(found(next, caughtUp)).toEqual(["lone 4/- waiting"]);
    });
});

describe("a play that one phone lacks", () => {
    const without = (taps, number) => taps.filter((_, index) => index !== number - 1);

    test.each([1, 4, 9])("is named by its time when every lineup is the same: #%i", (number) => {
        expect(found(every40(9), without(every40(9, 6), number))).toEqual([`lone ${number}/-`]);
    });

    test("is named across a clock offset, and for a monitor who is always 22 seconds late", () => {
        // Their eighth tap is nearer our ninth than our eighth.
        const times = [0, 60, 120, 180, 240, 300, 360, 420, 455, 515, 575];
        const tapped = (lag) => times.map((seconds) => [seconds + lag]);
        const theirs = record(without(tapped(22 + 500), 9), 500);
        expect(found(tapped(0), theirs, { clockOffset: -500_000 })).toEqual(["lone 9/-"]);
    });

    test("is the second of a double tap", () => {
        expect(found([[0], [40], [41], [80]], [[3], [43], [83]])).toEqual(["lone 3/-"]);
    });

    test("stays named while the phone that lacks it is first to tap the next play", () => {
        const ours = [...without(every40(5), 2), [200, OFFENSE, FRESH]];
        expect(found(ours, every40(5, 2))).toEqual(["lone -/2", "lone 5/- waiting"]);
    });

    test("does not hide a later difference, which gets both numbers", () => {
        const ours = [[0], [80], [120], [160], [200, ["1", "2"]], [240]];
        expect(found(ours, every40(7))).toEqual(["lone -/2", "marks 5/6"]);
    });

    test("is not cancelled by a different play that the other phone lacks", () => {
        const game = every40(10).map(([at], index) => [at, index < 5 ? OFFENSE : DEFENSE]);
        expect(found(without(game, 2), without(game, 9))).toEqual(["lone -/2", "lone 8/-"]);
    });

    test("is quiet if the other phone had not started", () => {
        const late = record([[82], [122]], 70);
        expect(found(every40(4), late)).toEqual(["early 1/- quiet", "early 2/- quiet"]);
    });

    test("is made up by an added play, even one put in the wrong place", () => {
        const theirs = [[0], [40, DEFENSE], [80], [120], [160], [200]];
        const added = (more) => [...without(theirs, 2), [900, DEFENSE, more]];
        expect(found(added({ addedAfter: 1, placedAt: 40_000 }), theirs)).toEqual([]);
        expect(found(added({ addedAfter: 5 }), theirs)).toEqual([]);
    });
});

describe("a recall", () => {
    test("on one phone is named with its twin, after its own wait", () => {
        const ours = (more) => [[0], [40, OFFENSE, { ...RECALLED, ...more }], [80]];
        expect(found(ours(FRESH), every40(3))).toEqual(["recalled 2/2 waiting"]);
        expect(found(ours(), every40(3))).toEqual(["recalled 2/2"]);
    });

    test("made in Review is not offered back as the twin of another lone play", () => {
        const settled = { ...RECALLED, recallReason: TO_MATCH };
        const ours = [[0], [30, OFFENSE, settled], [40], [80]];
        expect(found(ours, [[0], [40], [45], [80]])).toEqual(["lone -/3"]);
    });

    test("on both phones is nothing", () => {
        const both = [[0], [40, OFFENSE, RECALLED], [80]];
        expect(found(both, both)).toEqual([]);
    });

    test("that the other phone is about to make raises nothing on the next play", () => {
        const ours = [[0], [40, OFFENSE, { ...RECALLED, ...FRESH }], [66, DEFENSE, FRESH]];
        const { differences } = compare(ours, [[20], [64, OFFENSE, FRESH]]);
        expect(differences.map(({ waiting }) => waiting)).not.toContain(false);
    });

    test("of a double tap leaves the numbers one apart and nothing else", () => {
        const { differences, pairs } = compare([[0], [1, OFFENSE, RECALLED], [40]], every40(2));
        expect(differences).toEqual([]);
        expect(pairs.map(({ ours, theirs }) => [ours.number, theirs.number])).toEqual([
            [1, 1],
            [3, 2],
        ]);
    });

    test("is awaited for a double tap that meets the other phone's next lineup", () => {
        const ours = [[20], [64, OFFENSE, FRESH], [65, OFFENSE, FRESH]];
        expect(found(ours, [[0], [40], [68, DEFENSE, FRESH]])).toEqual(["marks 3/3 waiting"]);
    });
});

describe("any two records", () => {
    const tap = fc.record({
        gap: fc.integer({ min: 0, max: 70 }),
        ours: fc.constantFrom(OFFENSE, OFFENSE, OFFENSE, DEFENSE, ["1", "2"]),
        status: fc.constantFrom("counted", "counted", "counted", "recalled"),
        addedAfter: fc.oneof(
            { arbitrary: fc.constant(null), weight: 8 },
            { arbitrary: fc.nat(), weight: 1 },
        ),
        fresh: fc.boolean(),
    });
    const anyRecord = fc
        .tuple(fc.array(tap, { maxLength: 25, size: "max" }), fc.nat(99))
        .map(([taps, start]) => {
            let seconds = 0;
            const timed = taps.map(({ gap, ours, addedAfter, ...more }, index) => [
                (seconds += gap),
                ours,
                { ...more, addedAfter: addedAfter && addedAfter % (index + 1) },
            ]);
            return record(timed, start);
        });
    const forAny = (check) =>
        fc.assert(fc.property(anyRecord, anyRecord, fc.integer({ min: -9999, max: 9999 }), check), {
            seed: 5,
            numRuns: 400,
        });

    test("look the same from both phones", () => {
        const turned = ({ plays, ...rest }) => ({
            ...rest,
            plays: plays.map(({ marks, ...play }) => ({
                ...play,
                marks: { ours: marks.theirs, theirs: marks.ours },
            })),
        });
        forAny((host, guest, clockOffset) => {
            const onGuest = found(turned(guest), turned(host), {
                clockOffset: -clockOffset,
                isHost: false,
            });
            const mirrored = onGuest.map((line) => line.replace(/(\S+)\/(\S+)/, "$2/$1"));
            expect(mirrored).toEqual(found(host, guest, { clockOffset }));
        });
    });

    test("have each counted play in exactly one pair or lone difference", () => {
        forAny((ours, theirs, clockOffset) => {
            const { pairs, differences } = compare(ours, theirs, { clockOffset });
            for (const [phone, { plays }] of Object.entries({ ours, theirs })) {
                const lone = differences.filter(({ countedBy }) => countedBy === phone);
                const placed = [...pairs, ...lone].map((row) => row[phone]);
                expect(placed.sort((a, b) => a.number - b.number)).toEqual(
                    plays.filter(({ status }) => status === "counted"),
                );
            }
        });
    });
});
