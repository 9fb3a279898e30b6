import { clockSince, lastPlayLine, mayBeDoubleTap, pairedNotice } from "./liveWording";
import { lastPlayed } from "./order";

test.each([
    [-5000, "0:00"],
    [18_999, "0:18"],
    [60_000, "1:00"],
    [3_599_999, "59:59"],
    [3_600_000, "1 h"],
    [50 * 3_600_000, "50 h"],
])("%d ms after a play, its clock reads %s", (elapsed, words) => {
    expect(clockSince(1e12, 1e12 + elapsed)).toBe(words);
});

const SNAP = {};
const RECALLED = { status: "recalled" };

const playsOf = (kinds) =>
    kinds.map((kind, index) => ({
        number: index + 1,
        status: "counted",
        addedAfter: null,
        placedAt: null,
        recalledAt: null,
        at: 0,
        ...kind,
    }));

test.each([
    ["no counted play", [RECALLED], "No plays yet"],
    ["a recall", [SNAP, SNAP, RECALLED], "Last: #2 · 0:20 ago"],
    ["adding to an earlier drive", [SNAP, SNAP, { addedAfter: 1 }], "Last: #2 · 0:20 ago"],
    [
        "adding two in a row there",
        [SNAP, SNAP, { addedAfter: 1 }, { addedAfter: 3 }],
        "Last: #2 · 0:20 ago",
    ],
    ["adding the play just missed", [SNAP, SNAP, { addedAfter: 2 }], "Last: #3 · added"],
    ["adding the first play", [{ addedAfter: 0 }], "Last: #1 · added"],
    ["a snap that follows an added play", [SNAP, { addedAfter: 1 }, SNAP], "Last: #3 · 0:20 ago"],
])("the last play after %s", (_, kinds, line) => {
    expect(lastPlayLine(lastPlayed(playsOf(kinds)), 20_000)).toBe(line);
});

test.each([
    ["a lone snap", [SNAP], false],
    ["two seconds after a snap", [SNAP, { at: 2000 }], true],
    ["later than that", [SNAP, { at: 2001 }], false],
    ["just after Remove play", [{ ...RECALLED, recalledAt: 9000 }, { at: 9500 }], true],
    ["whose twin was recalled", [{ ...RECALLED, recalledAt: 9000 }, { at: 500 }], false],
    ["added, not snapped", [SNAP, { at: 500, addedAfter: 1 }], false],
])("whether a play is a double tap: %s", (_, kinds, expected) => {
    const plays = playsOf(kinds);
    expect(mayBeDoubleTap(plays, plays.at(-1))).toBe(expected);
});

test.each([
    [8, "Paired with Eagles."],
    [10, "Paired with Eagles. Their minimum is 10, yours 8."],
])("pairing with a team whose minimum is %d", (minPlays, notice) => {
    const rosters = { ours: { minPlays: 8 }, theirs: { name: "Eagles", minPlays } };
    expect(pairedNotice(rosters)).toBe(notice);
});
