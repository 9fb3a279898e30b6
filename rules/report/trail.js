import { sameIds } from "../game/field";
import { inOrderPlayed } from "../game/order";
import { playNumbered } from "../game/plays";
import { sidesOf } from "../game/setup";
import { playsOf, tallyPlays } from "../game/tally";
import { jerseysOf, numberAndName } from "../players";
import { counted, STATUS_NAMES } from "../wording";
import { jerseyLines, momentName, placeName } from "./plays";

const playerOf = (game, { playerId }) =>
    game.rosters.ours.players.find(({ id }) => id === playerId);

const withReason = (words, reason) => (reason ? `${words} (${reason})` : words);

function correctionOf(game, side, { before, after }) {
    const onlyIn = (marks, others) =>
        jerseysOf(
            game.rosters[side].players,
            marks[side].filter((id) => !others[side].includes(id)),
        );
    const edits = [
        ["added", onlyIn(after, before)],
        ["removed", onlyIn(before, after)],
    ]
        .filter(([, jerseys]) => jerseys.length > 0)
        .map(([verb, jerseys]) => `${verb} #${jerseys.join(", #")}`)
        .join(" and ");
    return game.rosters.theirs ? `${edits} for ${game.rosters[side].name}` : edits;
}

// Read from the record as it stands, so that the figure agrees with the play numbers beside it.
function playsBy(game, { playerId, afterPlay }) {
    const plays = inOrderPlayed(game.plays);
    const earlier = plays.slice(0, plays.findLastIndex(({ number }) => number <= afterPlay) + 1);
    return playsOf(tallyPlays(earlier).counts.ours, playerId);
}

// Each gives `what` happened and, where something was replaced, what stood `before`.
const WORDINGS = {
    recount: (game, { playNumber, before }) => ({
        what: `Play #${playNumber} counted again`,
        before: withReason(
            `Recalled at ${momentName(game, before.recalledAt)}`,
            before.recallReason,
        ),
    }),
    correct(game, change) {
        const { playNumber, before, after } = change;
        const sides = sidesOf(game).filter((side) => !sameIds(before[side], after[side]));
        const edits = sides.map((side) => correctionOf(game, side, change));
        return {
            what: `Play #${playNumber} corrected: ${edits.join("; ")}`,
            before: jerseyLines(game, before, sides).join("; "),
        };
    },
    add(game, { playNumber, after }) {
        const place = placeName(playNumbered(game, playNumber).addedAfter);
        const jerseys = jerseyLines(game, after).join("; ");
        return { what: `Play #${playNumber} added ${place}, with ${jerseys}` };
    },
    status(game, change) {
        const { before, after, afterPlay } = change;
        const status = `${STATUS_NAMES[after.status]} ${placeName(afterPlay)}`;
        const plays = `${playsBy(game, change)} of ${counted(game.rosters.ours.minPlays, "play")}`;
        return {
            what: `${numberAndName(playerOf(game, change))}: ${status}, ${plays}`,
            before: withReason(STATUS_NAMES[before.status], before.reason),
            reason: after.reason,
        };
    },
    rename: (_game, { before, after, afterPlay }) => ({
        what: `${numberAndName(after)}: Number or name changed ${placeName(afterPlay)}`,
        before: numberAndName(before),
    }),
    arrive: (_game, { after, afterPlay }) => ({
        what: `${numberAndName(after)}: Arrived ${placeName(afterPlay)}`,
    }),
    minimum: (_game, { before, after, afterPlay }) => ({
        what: `Minimum changed to ${counted(after, "play")} ${placeName(afterPlay)}`,
        before: counted(before, "play"),
    }),
    reopen: (_game, { afterPlay }) => ({ what: `Game reopened ${placeName(afterPlay)}` }),
};

/**
 * Changes in words, each `{ time, what, before, reason }`. Recalls are left out: one that stands
 * is told by its play, and one that was taken back by the change that counted the play again.
 */
export const describeChanges = (game, changes = game.changes) =>
    changes
        .filter(({ kind }) => kind !== "recall")
        .map((change) => ({
            time: momentName(game, change.at),
            before: null,
            reason: change.reason,
            ...WORDINGS[change.kind](game, change),
        }));

export const isCorrected = (game, number) =>
    game.changes.some(({ kind, playNumber }) => kind === "correct" && playNumber === number);
