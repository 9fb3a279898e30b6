import { SIDES } from "../game/setup";
import { tallyPlays } from "../game/tally";
import { align } from "./align";
import { bothMarked, missingFrom, playersApart } from "./marks";
import { isPair, soleTap } from "./rows";
import { mayBeUndone, timelineOf, timeOf, twinsOfAwaited, withUnsharedRecalls } from "./timeline";
import { isShortOn } from "./totals";

export const otherSide = (side) => (side === "ours" ? "theirs" : "ours");

/** Rows of `{ ours, theirs, twins }`. The host goes first, so that both phones break ties alike. */
function lineUp({ ours, theirs, clockOffset, isHost }) {
    const timeline = (record, shift, other, otherShift) =>
        timelineOf({
            ...record,
            shift,
            otherStartedAt: (other.startedAt ?? Infinity) + otherShift,
        });
    const both = [timeline(ours, 0, theirs, clockOffset), timeline(theirs, clockOffset, ours, 0)];
    if (!isHost) both.reverse();

    const [first, second] = withUnsharedRecalls(...both);
    const aligned = align(first, second);
    const lastPair = aligned.findLastIndex(isPair);
    const rows = aligned.map((row, index) => {
        const { a, b } = row;
        const isAwaited = index > lastPair && soleTap(row).fresh;
        const twins = isAwaited ? twinsOfAwaited(soleTap(row), a ? second : first) : row.twins;
        return { ours: isHost ? a : b, theirs: isHost ? b : a, twins: twins ?? [] };
    });
    const unshared = isHost ? { ours: first, theirs: second } : { ours: second, theirs: first };
    // Until the other phone recalls it too, such a play puts the later ones out of step.
    const unsteadyFrom = (side) =>
        unshared[side].unshared.flat().find(({ fresh, repeat }) => fresh && !repeat)?.place ??
        Infinity;
    return { rows, unsteadyFrom: { ours: unsteadyFrom("ours"), theirs: unsteadyFrom("theirs") } };
}

function teamsThatDiffer(ours, theirs, sides) {
    return sides
        .filter((side) => bothMarked(ours, theirs, side))
        .map((side) => ({
            side,
            onlyOurs: missingFrom(theirs.marks[side], ours.marks[side]),
            onlyTheirs: missingFrom(ours.marks[side], theirs.marks[side]),
        }))
        .filter(({ onlyOurs, onlyTheirs }) => onlyOurs.length + onlyTheirs.length > 0);
}

export const headCountDiffers = ({ onlyOurs, onlyTheirs }) => onlyOurs.length !== onlyTheirs.length;

export const sidesInQuestionFirst = ({ teams }) => [
    ...new Set([...teams.map(({ side }) => side), ...SIDES]),
];

function touchesShortPlayer({ side, onlyOurs, onlyTheirs }, rosters, tallies) {
    const isShort = (player) =>
        SIDES.some((phone) => isShortOn(tallies[phone], side, rosters[side], player));
    const inQuestion = new Set([...onlyOurs, ...onlyTheirs]);
    return rosters[side].players.some((player) => inQuestion.has(player.id) && isShort(player));
}

function marksDifference({ ours, theirs }, { rosters, tallies, sides, unsteadyFrom }) {
    const teams = teamsThatDiffer(ours.play, theirs.play, sides);
    const mayBeNextLineup =
        !teams.some(headCountDiffers) && (mayBeUndone(ours, theirs) || mayBeUndone(theirs, ours));
    return {
        kind: "marks",
        ours: ours.play,
        theirs: theirs.play,
        countedBy: null,
        teams: [...teams.filter(headCountDiffers), ...teams.filter((t) => !headCountDiffers(t))],
        loud: teams.some((t) => headCountDiffers(t) || touchesShortPlayer(t, rosters, tallies)),
        waiting:
            mayBeNextLineup ||
            ours.place >= unsteadyFrom.ours ||
            theirs.place >= unsteadyFrom.theirs,
    };
}

function loneDifference(row, { usedTwins }) {
    const countedBy = row.ours ? "ours" : "theirs";
    const tap = row[countedBy];
    const free = row.twins.filter((twin) => !usedTwins.has(twin));
    const twin = free.find(({ play }) => play.number === tap.play.number) ?? free[0];
    usedTwins.add(twin);
    const kind = twin ? "recalled" : tap.early ? "early" : "lone";
    return {
        kind,
        [countedBy]: tap.play,
        [otherSide(countedBy)]: twin?.play ?? null,
        countedBy,
        teams: [],
        loud: kind !== "early",
        waiting: tap.fresh || Boolean(twin?.fresh),
    };
}

/**
 * Compares this phone's record with the other's. Given the same records, the two phones get mirror
 * images of one result.
 *
 * `ours` and `theirs` are `{ plays, startedAt, fresh }`, with marks turned to our side. `fresh`
 * holds the numbers of the plays whose tap or recall the other phone may still be about to match.
 *
 * The result has `pairs` (each `{ ours, theirs }`: two plays taken for the same one), `tallies` by
 * phone, and `differences` in the order played. A difference has:
 *
 * - `kind`: "marks" (both counted the play, with different players), "lone" (one counted it),
 *   "recalled" (one counted it and one recalled it) or "early" (one had not started).
 * - `ours` and `theirs`: each phone's play, or null. `countedBy` names the one that counts it.
 * - `teams`: for "marks", `{ side, onlyOurs, onlyTheirs }` with head-count differences first.
 * - `loud`: whether it deserves a banner, and `waiting`: whether it may yet go away by itself.
 * - `after`: our counted play before it, or 0. `theirTime`: their tap, on our clock.
 */
export function compareRecords(records, earlier) {
    const { rows, unsteadyFrom } = lineUp(records);
    const tallies = {
        ours: tallyPlays(records.ours.plays, earlier?.tallies.ours),
        theirs: tallyPlays(records.theirs.plays, earlier?.tallies.theirs),
    };
    const sides = records.isHost ? SIDES : SIDES.map(otherSide);
    const context = {
        rosters: records.rosters,
        tallies,
        sides,
        unsteadyFrom,
        usedTwins: new Set(),
    };

    const pairs = [];
    const differences = [];
    let after = 0;
    for (const row of rows) {
        const { ours, theirs } = row;
        if (ours && theirs) pairs.push({ ours: ours.play, theirs: theirs.play });
        if (!ours || !theirs || playersApart(ours.play, theirs.play) > 0) {
            const found = (ours && theirs ? marksDifference : loneDifference)(row, context);
            const theirTime = found.theirs && timeOf(found.theirs, records.clockOffset);
            differences.push({ ...found, after, theirTime });
        }
        after = ours?.play.number ?? after;
    }
    return { pairs, differences, tallies, lastCounted: after };
}
