import { jerseysOf } from "../players";
import { counted } from "../wording";
import { headCountDiffers, otherSide } from "./compare";

/** Screens speak to the user. The summary and the PDF are read by others too. */
const ON_SCREEN = { ours: "you", theirs: "they" };
export const ON_PAPER = { ours: "this phone", theirs: "the other phone" };

const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

const bothNumbers = (ours, theirs) =>
    ours === theirs ? `#${ours}` : `#${ours} (their #${theirs})`;

/** "play #7", "play #7 (their #6)", or "their play #6" where our #6 is another play. */
export function playName({ ours, theirs }, game) {
    if (ours) return `play ${bothNumbers(ours.number, (theirs ?? ours).number)}`;
    return `${theirs.number > game.plays.length ? "" : "their "}play #${theirs.number}`;
}

export const playTitle = (difference, game) => capitalised(playName(difference, game));

export const jerseyList = (game, side, ids) =>
    jerseysOf(game.rosters[side].players, ids)
        .map((jersey) => `#${jersey}`)
        .join(", ");

function teamDetail(team, { ours, theirs }, game, who) {
    const { side, onlyOurs, onlyTheirs } = team;
    const jerseys = (ids) => jerseyList(game, side, ids);
    const { name } = game.rosters[side];
    if (!headCountDiffers(team)) {
        return `${name}: ${who.ours} had ${jerseys(onlyOurs)}, ${who.theirs} had ${jerseys(onlyTheirs)}`;
    }
    const counts = `${who.ours} ${ours.marks[side].length}, ${who.theirs} ${theirs.marks[side].length}`;
    return `${name}: ${counts} (${jerseys([...onlyOurs, ...onlyTheirs])})`;
}

/** What differs, in a line. */
export function detailOf(difference, game, who = ON_SCREEN) {
    const { kind, countedBy, teams } = difference;
    if (kind === "marks")
        return teams.map((team) => teamDetail(team, difference, game, who)).join("; ");

    const other = otherSide(countedBy);
    const counter = who[countedBy];
    if (kind === "lone") return capitalised(`${counter} counted it, ${who[other]} did not`);
    if (kind === "early") return capitalised(`${counter} counted it before ${who[other]} started`);
    const reason = difference[other].recallReason?.replace(/\s+/g, " ");
    return capitalised(
        `${who[other]} recalled it${reason ? ` (${reason})` : ""}, ${counter} did not`,
    );
}

export const withStanding = (differences, ...standings) =>
    differences.filter(({ standing }) => standings.includes(standing));

export function bannerOf(differences, game) {
    const [first, ...others] = withStanding(differences, "open");
    if (!first) return null;
    const name = playName(first, game);
    return {
        title: `Counts differ on ${name}`,
        shortTitle: `Differs: ${name.replace("play ", "")}`,
        detail: detailOf(first, game),
        more: others.length,
    };
}

/** Our last play that the comparison has an answer for, or 0. */
export const checkedThrough = ({ differences, lastCounted }) =>
    withStanding(differences, "waiting")[0]?.after ?? lastCounted;

function waitingFor(difference, game, peer) {
    const { kind, ours, theirs } = difference;
    if (kind === "marks") return `Checking ${playName(difference, game)}`;
    if (kind === "recalled") return `Waiting: #${ours.number} recalled on one phone`;
    // The phone that lacks the play will give it its next number.
    const next = (record) => record.plays.length + 1;
    return `Waiting for ${bothNumbers(ours?.number ?? next(game), theirs?.number ?? next(peer))}`;
}

/** The status row's line while there is no banner. */
export function progressOf(comparison, { game, peer, connected }) {
    const { differences, pairs } = comparison;
    const through = checkedThrough(comparison);
    if (!connected) return through > 0 ? `Checked through #${through}` : "No play checked yet";
    if (peer.startedAt === null) return "They have not started yet";

    const [awaited] = withStanding(differences, "waiting");
    if (awaited) return waitingFor(awaited, game, peer);
    if (pairs.length === 0) return null;

    const standing = differences.filter(({ kind }) => kind !== "early").length;
    if (standing > 0) return `Checked through #${through} · ${counted(standing, "difference")}`;
    const { ours, theirs } = pairs.at(-1);
    return ours.number === theirs.number
        ? `In step through #${ours.number}`
        : `In step: their #${theirs.number} is your #${ours.number}`;
}
