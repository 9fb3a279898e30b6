import { sidesOf } from "../game/setup";
import { isCounted, wasAdded } from "../game/tally";
import { jerseysOf } from "../players";
import { calendarDay, dateName, quarterName, timeOfDay } from "../wording";

/** A time of day, with its date when that is not the game's, as for a correction made later. */
export function momentName(game, at) {
    const day = calendarDay(at);
    return day === game.date ? timeOfDay(at) : `${dateName(day)}, ${timeOfDay(at)}`;
}

/** Where in the game something happened. 0 is before any play. */
export const placeName = (afterPlay) =>
    afterPlay === 0 ? "before the first play" : `after play #${afterPlay}`;

/** One line of jerseys a side. Teams are named only when the game has two rosters. */
export function jerseyLines(game, marks, sides = sidesOf(game)) {
    return sides.map((side) => {
        const { name, players } = game.rosters[side];
        const jerseys = jerseysOf(players, marks[side]).join(", ") || "not counted here";
        return game.rosters.theirs ? `${name}: ${jerseys}` : jerseys;
    });
}

/** A play in words, for the log and the exports. */
export const describePlay = (game, play) => ({
    number: play.number,
    time: momentName(game, play.at),
    quarter: play.quarter ? quarterName(play.quarter) : null,
    jerseys: jerseyLines(game, play.marks),
    added: wasAdded(play) ? `Added ${placeName(play.addedAfter)}` : null,
    recall: isCounted(play)
        ? null
        : { reason: play.recallReason, time: momentName(game, play.recalledAt) },
});
