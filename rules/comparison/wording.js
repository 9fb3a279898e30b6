import { jerseyList } from "../game/liveWording";
import { headCountDiffers, otherSide } from "./compare";

/** Screens speak to the user. The summary and the PDF are read by others too. */
export const ON_SCREEN = { ours: "you", theirs: "they" };
export const ON_PAPER = { ours: "this phone", theirs: "the other phone" };

export const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

/** "play #7", "play #7 (their #6)", or "their play #6" where our #6 is another play. */
export function playName({ ours, theirs }, game) {
    if (ours && theirs && ours.number !== theirs.number)
        return `play #${ours.number} (their #${theirs.number})`;
    if (ours) return `play #${ours.number}`;
    return `${theirs.number > game.plays.length ? "" : "their "}play #${theirs.number}`;
}

export const playTitle = (difference, game) => capitalised(playName(difference, game));

/** [1, 2, 3, 7] as "plays #1–#3, #7". */
export function playRanges(numbers) {
    const ranges = [];
    for (const number of [...numbers].sort((a, b) => a - b)) {
        if (ranges.at(-1)?.to === number - 1) ranges.at(-1).to = number;
        else ranges.push({ from: number, to: number });
    }
    const names = ranges.map(({ from, to }) => (from === to ? `#${from}` : `#${from}–#${to}`));
    return `${numbers.length === 1 ? "play" : "plays"} ${names.join(", ")}`;
}

/** How one team differs: its `counts` or players on each phone, and any `jerseys` that add to that. */
export function teamFacts(team, { ours, theirs }, game, who = ON_SCREEN) {
    const { side, onlyOurs, onlyTheirs } = team;
    const list = (ids) => jerseyList(game, side, ids);
    if (!headCountDiffers(team)) {
        const counts = `${who.ours} had ${list(onlyOurs)}, ${who.theirs} had ${list(onlyTheirs)}`;
        return { counts, jerseys: "" };
    }
    return {
        counts: `${who.ours} ${ours.marks[side].length}, ${who.theirs} ${theirs.marks[side].length}`,
        jerseys: ` (${list([...onlyOurs, ...onlyTheirs])})`,
    };
}

function teamDetail(team, difference, game, who) {
    const { counts, jerseys } = teamFacts(team, difference, game, who);
    return `${game.rosters[team.side].name}: ${counts}${jerseys}`;
}

/** Why a "recalled" difference was recalled, on one line, if a reason was given. */
export const reasonOf = (difference) =>
    difference[otherSide(difference.countedBy)].recallReason?.replace(/\s+/g, " ");

/** What differs, in a line. */
export function detailOf(difference, game, who = ON_SCREEN) {
    const { kind, countedBy, teams } = difference;
    if (kind === "marks")
        return teams.map((team) => teamDetail(team, difference, game, who)).join("; ");

    const other = otherSide(countedBy);
    const counter = who[countedBy];
    if (kind === "lone") return capitalised(`${counter} counted it, ${who[other]} did not`);
    if (kind === "early") return capitalised(`${counter} counted it before ${who[other]} started`);
    const reason = reasonOf(difference);
    return capitalised(
        `${who[other]} recalled it${reason ? ` (${reason})` : ""}, ${counter} did not`,
    );
}
