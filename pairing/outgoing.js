import { isCounted } from "@/rules/game/tally";
import { isAvailable } from "@/rules/players";
import { SUFFIX } from "@/rules/roster/vocabulary";

// "Jones, Sam" has its surname first, and "S.Jones" is two words.
const wordsOf = (name) =>
    name
        .split(",")
        .reverse()
        .join(" ")
        .replace(/\.(?=\p{L}{2})/gu, ". ")
        .split(" ")
        .filter((word) => word && !SUFFIX.test(word));

/** One word and one initial, since a surname may have been typed into the first-name field. */
function shortName({ firstName, lastName }) {
    const [first = firstName, ...others] = wordsOf(firstName);
    const [initial] = wordsOf(lastName ?? "")[0] ?? others.at(-1) ?? "";
    return { firstName: first, lastName: initial ? `${initial}.` : null };
}

/** The link is not encrypted, so this is all that the other phone learns of a team. */
export function rosterMessage(game) {
    const { name, minPlays, playersPerSide, players } = game.rosters.ours;
    const listed = players.map((player) => ({
        key: player.id,
        jersey: player.jersey,
        ...shortName(player),
        playing: isAvailable(player),
    }));
    return { type: "roster", payload: { name, minPlays, playersPerSide, players: listed } };
}

function rosterChanges(before, after) {
    if (before.rosters.ours === after.rosters.ours) return [];
    const message = rosterMessage(after);
    return JSON.stringify(message) === JSON.stringify(rosterMessage(before)) ? [] : [message];
}

function playMessage(play) {
    const { number, at, quarter, marks, addedAfter, placedAt } = play;
    return isCounted(play)
        ? { type: "play", payload: { number, at, quarter, marks, addedAfter, placedAt } }
        : { type: "recall", payload: { number, at: play.recalledAt, reason: play.recallReason } };
}

function playChanges(before, after) {
    if (before.plays === after.plays) return [];
    return after.plays.filter((play, index) => play !== before.plays[index]).map(playMessage);
}

/** What the other phone must be told of one tap. Storage gives each message its seq. */
export const messagesFor = (before, after) => [
    ...rosterChanges(before, after),
    ...playChanges(before, after),
];
