import { jerseysOf, playerLabel } from "../players";
import { counted } from "../wording";
import { SIDES, sidesOf } from "./setup";
import { isCounted, shortWithout, wasAdded } from "./tally";

const DOUBLE_SNAP_MS = 2000;

/** Time since a play as on a game clock, "0:18", or "2 h" once the seconds no longer matter. */
export function clockSince(at, now) {
    const seconds = Math.max(0, Math.floor((now - at) / 1000));
    const minutes = Math.floor(seconds / 60);
    if (minutes >= 60) return `${Math.floor(minutes / 60)} h`;
    return `${minutes}:${String(seconds % 60).padStart(2, "0")}`;
}

/** An added play has no age, since its time is when it was entered. */
export function lastPlayLine(play, now) {
    if (!play) return "No plays yet";
    const age = wasAdded(play) ? "added" : `${clockSince(play.at, now)} ago`;
    return `Last: #${play.number} · ${age}`;
}

/** Whether the newest play followed the one before too closely to be a play of its own. */
export function snappedTwice(plays) {
    const pair = plays.slice(-2);
    const bothSnaps = pair.every((play) => isCounted(play) && !wasAdded(play));
    return pair.length === 2 && bothSnaps && pair[1].at - pair[0].at <= DOUBLE_SNAP_MS;
}

/** The warning for more players than a side has, or null. */
export function tooManyOnField(rosters, field) {
    const over = SIDES.filter((side) => field[side].length > rosters[side]?.playersPerSide);
    if (over.length === 0) return null;
    const lead = over[0] === "theirs" ? "Theirs: " : "";
    return `${lead}${over.map((side) => field[side].length).join(" + ")} on field`;
}

export function undoQuestion({ rosters }, play) {
    const lists = SIDES.filter((side) => play.marks[side].length > 0).map((side) => {
        const jerseys = jerseysOf(rosters[side].players, play.marks[side]);
        const team = rosters.theirs ? `${rosters[side].name} ` : "";
        return `${team}${jerseys.length === 1 ? "player" : "players"} ${jerseys.join(", ")}`;
    });
    return `Remove play #${play.number} (${lists.join("; ")})?`;
}

const whose = (rosters, side) => (side === "theirs" ? `${rosters.theirs.name}: ` : "");

/** A sentence for each team that has players who would be short again without this play. */
export const undoWarnings = ({ rosters }, play, tally) =>
    sidesOf({ rosters }).flatMap((side) => {
        const names = shortWithout(play, side, rosters[side], tally.counts[side]).map(playerLabel);
        if (names.length === 0) return [];
        const each = names.length > 1 ? " each" : "";
        return `${whose(rosters, side)}${names.join(", ")} will${each} need 1 more play again.`;
    });

export const stillShortLine = ({ rosters }, side, count) =>
    `${whose(rosters, side)}${counted(count, "player")} still short`;

/** Each team keeps its own minimum, but two that differ may be a slip. */
export function pairedNotice({ ours, theirs }) {
    const minimums = ` Their minimum is ${theirs.minPlays}, yours ${ours.minPlays}.`;
    return `Paired with ${theirs.name}.${theirs.minPlays === ours.minPlays ? "" : minimums}`;
}
