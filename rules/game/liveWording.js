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

/** Whether a snap came so soon after another, or after "Remove play", that it may be a slip. */
export function mayBeDoubleTap(plays, play) {
    const isSnap = (one) => Boolean(one) && isCounted(one) && !wasAdded(one);
    if (!isSnap(play)) return false;
    const justAfter = (time) =>
        time !== null && time <= play.at && play.at - time <= DOUBLE_SNAP_MS;
    const previous = plays[play.number - 2];
    return (
        (isSnap(previous) && justAfter(previous.at)) ||
        plays.some(({ recalledAt }) => justAfter(recalledAt))
    );
}

/** The warning for more players than a side has, or null. */
export function tooManyOnField(rosters, field) {
    const over = SIDES.filter((side) => field[side].length > rosters[side]?.playersPerSide);
    if (over.length === 0) return null;
    const lead = over[0] === "theirs" ? "Theirs: " : "";
    return `${lead}${over.map((side) => field[side].length).join(" + ")} on field`;
}

/** The quiet note for a side that is marked but not full, or null. */
export const tooFewOnField = ({ playersPerSide }, { length }) =>
    length > 0 && length < playersPerSide ? `${length} of ${playersPerSide} on` : null;

export const jerseyList = ({ rosters }, side, ids) =>
    jerseysOf(rosters[side].players, ids)
        .map((jersey) => `#${jersey}`)
        .join(", ");

/** What turns one set of marks into another: "Eagles: add #18 and take off #00." */
export const swapsBetween = (game, from, to) =>
    Object.keys(to)
        .flatMap((side) => {
            function step(verb, these, those) {
                const ids = these[side].filter((id) => !those[side].includes(id));
                return ids.length > 0 ? `${verb} ${jerseyList(game, side, ids)}` : [];
            }
            const steps = [step("add", to, from), step("take off", from, to)].flat();
            return steps.length > 0 ? `${game.rosters[side].name}: ${steps.join(" and ")}.` : [];
        })
        .join(" ");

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
