import { checkInput, reasonInput } from "../inputs";
import Refusal from "../Refusal";
import { noteChange } from "./changes";
import { sameIds } from "./field";
import { SIDES } from "./setup";
import { requireState } from "./states";
import { isCounted } from "./tally";

// No play is ever removed, so play #N always sits at index N - 1.
export const nextPlayNumber = (game) => game.plays.length + 1;

export const playNumbered = (game, number) => game.plays[number - 1];

export const hasMarks = (marks) => SIDES.some((side) => marks[side].length > 0);

function appendPlay(game, details) {
    const play = {
        number: nextPlayNumber(game),
        quarter: game.quarter,
        status: "counted",
        recallReason: null,
        recalledAt: null,
        addedAfter: null,
        placedAt: null,
        ...details,
    };
    return { ...game, plays: [...game.plays, play] };
}

function playToChange(game, number) {
    requireState(game, "live");
    const play = playNumbered(game, number);
    if (!play) throw new Refusal(`There is no play #${number}.`);
    return play;
}

function changePlay(game, play, edits, change) {
    const plays = game.plays.map((other) => (other === play ? { ...play, ...edits } : other));
    const reason = checkInput(reasonInput, change.reason);
    return { ...noteChange(game, { ...change, playNumber: play.number, reason }), plays };
}

// A player who is out now may have been in an earlier play, so anyone on the roster can be marked.
function checkMarks(game, marks) {
    const known = (side) =>
        (game.rosters[side]?.players ?? [])
            .map(({ id }) => id)
            .filter((id) => marks[side]?.includes(id));
    const checked = { ours: known("ours"), theirs: known("theirs") };
    if (!hasMarks(checked)) throw new Refusal("Mark at least one player.", { field: "marks" });
    return checked;
}

export function snap(game, { at }) {
    if (game.state !== "live" || !hasMarks(game.field)) return game;
    return appendPlay(game, { at, marks: game.field });
}

/** Takes a number, not "the last play", so that it recalls what the user was shown, once. */
export function recallPlay(game, { number, reason, at }) {
    const play = playToChange(game, number);
    if (!isCounted(play)) return game;
    const recallReason = checkInput(reasonInput, reason);
    const edits = { status: "recalled", recallReason, recalledAt: at };
    return changePlay(game, play, edits, { kind: "recall", at, reason });
}

export function recountPlay(game, { number, reason, at }) {
    const play = playToChange(game, number);
    if (isCounted(play)) return game;
    const before = { recallReason: play.recallReason, recalledAt: play.recalledAt };
    const edits = { status: "counted", recallReason: null, recalledAt: null };
    return changePlay(game, play, edits, { kind: "recount", at, reason, before });
}

/** A side that `marks` leaves out keeps its players. */
export function correctPlay(game, { number, marks, reason, at }) {
    const play = playToChange(game, number);
    if (!isCounted(play)) throw new Refusal(`Play #${number} is recalled. Count it again first.`);
    const after = checkMarks(game, { ...play.marks, ...marks });
    if (SIDES.every((side) => sameIds(after[side], play.marks[side]))) return game;
    const change = { kind: "correct", at, reason, before: play.marks, after };
    return changePlay(game, play, { marks: after }, change);
}

/**
 * Adds a play that nobody tapped. `addedAfter` is the play that it followed, 0 for the game's
 * first. `placedAt` is when it happened, where the paired phone can say.
 */
export function addMissedPlay(game, { marks, addedAfter, placedAt = null, reason, at }) {
    requireState(game, "live");
    const neighbour = addedAfter === 0 ? game.plays[0] : playToChange(game, addedAfter);
    const after = checkMarks(game, marks);
    const noted = noteChange(game, {
        kind: "add",
        at,
        playNumber: nextPlayNumber(game),
        reason: checkInput(reasonInput, reason),
        after,
    });
    const quarter = neighbour ? neighbour.quarter : game.quarter;
    return appendPlay(noted, {
        at,
        marks: after,
        quarter,
        addedAfter,
        placedAt: placedAt && Math.round(placedAt),
    });
}
