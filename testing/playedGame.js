import { addTeam, inventPlayers, kickOff, runPlays } from "./testApp";

const ON_FIELD = 11;
const REASONS = ["Penalty", "Tapped twice", "Kick or PAT"];

/** The test clock's first reading: 2:00 PM on the day that `kickOff` gives its games. */
export const KICKOFF = new Date(2027, 8, 11, 14).getTime();

/** A `now` for `openTestApp` that moves on five seconds with each reading. */
export function gameClock() {
    let readings = 0;
    return () => KICKOFF + 5000 * readings++;
}

/**
 * Plays a whole game and leaves it live. The lineup shifts on every play, and every twentieth play
 * is followed by one that is recalled. Resolves to `{ teamId, gameId, players }`.
 */
export async function playGame(app, { playerCount = 25, playCount = 60, team, game } = {}) {
    const { teamId, players } = await addTeam(app, {
        players: inventPlayers(playerCount),
        ...team,
    });
    const gameId = await kickOff(app, teamId, game);
    for (let play = 1; play <= playCount; play += 1) {
        const lineup = players.filter((_, index) => (index + play * 7) % playerCount < ON_FIELD);
        await runPlays(app, lineup);
        if (play % 20 > 0) continue;
        const { snap, recall } = app.game.getState();
        await snap();
        const number = app.game.getState().game.plays.length;
        await recall({ number, reason: REASONS[(play / 20) % REASONS.length] });
    }
    return { teamId, gameId, players };
}

/** Gives the open game an opponent's roster, as a paired phone would. Resolves to its players. */
export async function meetOpponent(app, playerCount) {
    const players = inventPlayers(playerCount).map(({ jersey, firstName, lastName }) => ({
        id: `eagle-${jersey}`,
        jersey,
        firstName,
        lastName: `${lastName[0]}.`,
        status: "available",
    }));
    const roster = { name: "Eagles", minPlays: 2, playersPerSide: ON_FIELD, players };
    await app.game.getState().setOpponentRoster({ roster });
    return players;
}
