import { sidesOf } from "../game/setup";
import { isCounted, playsNeeded, playsOf, tallyPlays } from "../game/tally";
import { fullName, isAvailable } from "../players";
import { counted, STATUS_NAMES } from "../wording";
import { describePlay } from "./plays";
import { describeChanges } from "./trail";

// More would not fit a one-line verdict, and the table names them all.
const MOST_NAMED = 8;

function playNumbersByPlayer(game, side) {
    const numbers = new Map(game.rosters[side].players.map(({ id }) => [id, []]));
    for (const play of game.plays.filter(isCounted)) {
        for (const id of play.marks[side]) numbers.get(id).push(play.number);
    }
    return numbers;
}

function outcomeOf(player, needs) {
    if (!isAvailable(player)) return { outcome: "excused", result: "Excused" };
    return needs > 0
        ? { outcome: "short", result: `Short by ${needs}` }
        : { outcome: "met", result: "Met" };
}

function verdictOf(players, minPlays) {
    const short = players.filter(({ outcome }) => outcome === "short");
    const excused = players.filter(({ outcome }) => outcome === "excused").length;
    const minimum = `the minimum of ${counted(minPlays, "play")}`;
    const aside = excused > 0 ? ` ${counted(excused, "player")} excused.` : "";
    if (short.length === 0) {
        const whom = excused > 0 ? "available player" : "player";
        return excused === players.length
            ? "Every player is excused."
            : `Every ${whom} met ${minimum}.${aside}`;
    }
    const jerseys = short.map(({ jersey }) => `#${jersey}`).join(", ");
    const named = short.length <= MOST_NAMED ? ` (${jerseys})` : "";
    const verb = short.length === 1 ? "is" : "are";
    return `${counted(short.length, "player")} ${verb} short of ${minimum}${named}.${aside}`;
}

// In a paired game a team can go unmarked, as before pairing, and then looks shorter than it is.
function gapIn(game, side, playsRun) {
    const unmarked = game.plays.filter((play) => isCounted(play) && play.marks[side].length === 0);
    if (unmarked.length === 0) return "";
    return ` Not counted here on ${unmarked.length} of ${counted(playsRun, "play")}.`;
}

function teamReport(game, side, tally) {
    const counts = tally.counts[side];
    const { name, minPlays, players: roster } = game.rosters[side];
    const playNumbers = playNumbersByPlayer(game, side);
    const players = roster.map((player) => ({
        id: player.id,
        jersey: player.jersey,
        name: fullName(player),
        status: player.status,
        absence: isAvailable(player)
            ? null
            : [STATUS_NAMES[player.status], player.reason].filter(Boolean).join(": "),
        total: playsOf(counts, player.id),
        playNumbers: playNumbers.get(player.id),
        ...outcomeOf(player, playsNeeded(player, minPlays, counts)),
    }));
    return {
        side,
        name,
        minPlays,
        players,
        shortCount: players.filter(({ outcome }) => outcome === "short").length,
        verdict: verdictOf(players, minPlays) + gapIn(game, side, tally.playsRun),
    };
}

/**
 * What the summary, the CSV and the PDF say about a game. It reads only the game's own copy of the
 * team and no clock, so the same game always gives the same report.
 *
 * `teams` holds ours, then theirs in a paired game. `comparison` is the paired check's
 * `{ line, notes }`, or null.
 */
export function buildReport(game, comparison = null) {
    const tally = tallyPlays(game.plays);
    return {
        team: game.rosters.ours.name,
        opponent: game.opponent,
        date: game.date,
        locked: game.state === "locked",
        totalPlays: tally.playsRun,
        teams: sidesOf(game).map((side) => teamReport(game, side, tally)),
        comparison,
        recalled: game.plays
            .filter((play) => !isCounted(play))
            .map((play) => describePlay(game, play)),
        changes: describeChanges(game),
    };
}
