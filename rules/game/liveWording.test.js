import { clockSince, lastPlayLine, pairedNotice } from "./liveWording";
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
    const plays = kinds.map((kind, index) => ({
        number: index + 1,
        status: "counted",
        addedAfter: null,
        placedAt: null,
        at: 0,
        ...kind,
    }));
    expect(lastPlayLine(lastPlayed(plays), 20_000)).toBe(line);
});

test.each([
    [8, "Paired with Eagles."],
    [10, "Paired with Eagles. Their minimum is 10, yours 8."],
])("pairing with a team whose minimum is %d", (minPlays, notice) => {
    const rosters = { ours: { minPlays: 8 }, theirs: { name: "Eagles", minPlays } };
    expect(pairedNotice(rosters)).toBe(notice);
});
