import { addTeam, inventPlayers, kickOff, runPlays } from "./testApp";

const idsOf = (players) => players.map(({ id }) => id);

/** Invented players whose names and jerseys are as long as real ones get. */
export const awkwardPlayers = (count) =>
    inventPlayers(count).map((player, index) => ({
        ...player,
        ...(index % 3 === 0 && { jersey: String(800 + index), firstName: "Maximiliano-Alexander" }),
    }));

/**
 * A live game of a team with Offense, Defense and Punt lineups, `plays` into the game, with Offense
 * on the field. Resolves to `{ teamId, players, gameId }`.
 */
export async function gameUnderWay(app, { plays = 0, game, ...team } = {}) {
    const { teamId, players } = await addTeam(app, team);
    const lineups = {
        Offense: players.filter((_, index) => index % 2 === 1).slice(0, 11),
        Defense: players.filter((_, index) => index % 2 === 0).slice(-11),
        Punt: players.slice(0, 5),
    };
    for (const [name, members] of Object.entries(lineups)) {
        await app.teams.getState().saveLineup(teamId, null, { name, playerIds: idsOf(members) });
    }
    const gameId = await kickOff(app, teamId, game);
    await runPlays(app, lineups.Defense, Math.floor(plays * 0.6));
    await runPlays(app, lineups.Offense, plays - Math.floor(plays * 0.6));
    return { teamId, players, gameId };
}
