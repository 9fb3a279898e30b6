import { byJersey, isAvailable } from "../players";
import { SIDES } from "./setup";

const NO_PLAYS = { plays: [], playsRun: 0, counts: { ours: new Map(), theirs: new Map() } };

export const isCounted = (play) => play.status === "counted";

/** Whether a play was entered afterwards, and not snapped. */
export const wasAdded = (play) => play.addedAfter !== null;

export const lastCountedPlay = (plays) => plays.findLast(isCounted) ?? null;

/**
 * The only place where plays become totals. Given an `earlier` tally, it folds in just the plays
 * that differ from that one's, so a snap costs the same late in a game as early.
 */
export function tallyPlays(plays, earlier = NO_PLAYS) {
    if (plays === earlier.plays) return earlier;
    const counts = { ours: new Map(earlier.counts.ours), theirs: new Map(earlier.counts.theirs) };
    let { playsRun } = earlier;

    function fold(play, step) {
        if (!play || !isCounted(play)) return;
        playsRun += step;
        for (const side of SIDES) {
            for (const id of play.marks[side]) {
                counts[side].set(id, (counts[side].get(id) ?? 0) + step);
            }
        }
    }

    const length = Math.max(plays.length, earlier.plays.length);
    for (let index = 0; index < length; index += 1) {
        if (plays[index] === earlier.plays[index]) continue;
        fold(earlier.plays[index], -1);
        fold(plays[index], 1);
    }
    return { plays, playsRun, counts };
}

export const playsOf = (counts, playerId) => counts.get(playerId) ?? 0;

/** A player who is out needs nothing: they are excused, not short. */
export const playsNeeded = (player, minPlays, counts) =>
    isAvailable(player) ? Math.max(0, minPlays - playsOf(counts, player.id)) : 0;

/** The Needs Plays list: most needed first, ties by jersey. */
export function shortPlayers(roster, counts) {
    if (!roster) return [];
    return roster.players
        .map((player) => ({ player, needs: playsNeeded(player, roster.minPlays, counts) }))
        .filter(({ needs }) => needs > 0)
        .sort((a, b) => b.needs - a.needs || byJersey(a.player, b.player));
}

/** Who has exactly the minimum with this play, and so would be short without it. */
export function shortWithout(play, side, roster, counts) {
    return roster.players.filter(
        (player) =>
            isAvailable(player) &&
            play.marks[side].includes(player.id) &&
            playsOf(counts, player.id) === roster.minPlays,
    );
}
