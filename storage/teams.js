import { inJerseyOrder } from "@/rules/players";

import { deleteRows, insertRow, updateRow } from "./statements";

export const listTeams = (database) =>
    database.all(
        `SELECT id, name, min_plays AS minPlays, players_per_side AS playersPerSide, season,
            (SELECT count(*) FROM players WHERE team_id = teams.id AND NOT archived) AS playerCount,
            (SELECT count(*) FROM games WHERE team_id = teams.id AND state != 'setup') AS gameCount
        FROM teams ORDER BY created_at, rowid`,
    );

/** The active players in jersey order, and the lineups in the order they were made. */
export async function loadSquad(database, teamId) {
    const playerRows = await database.all(
        `SELECT id, jersey, first_name AS firstName, last_name AS lastName,
            EXISTS (SELECT 1 FROM attendance JOIN games ON games.id = game_id
                WHERE player_id = players.id AND state != 'setup') AS hasRecords
        FROM players WHERE team_id = ? AND NOT archived`,
        [teamId],
    );
    const lineupRows = await database.all(
        "SELECT id, name, player_ids FROM lineups WHERE team_id = ? ORDER BY rowid",
        [teamId],
    );
    return {
        players: inJerseyOrder(
            playerRows.map((row) => ({ ...row, hasRecords: Boolean(row.hasRecords) })),
        ),
        lineups: lineupRows.map(({ id, name, player_ids }) => ({
            id,
            name,
            playerIds: JSON.parse(player_ids),
        })),
    };
}

const teamColumns = ({ name, minPlays, playersPerSide, season }) => ({
    name,
    min_plays: minPlays,
    players_per_side: playersPerSide,
    season,
});

export const playerColumns = ({ jersey, firstName, lastName }) => ({
    jersey,
    first_name: firstName,
    last_name: lastName,
});

const lineupColumns = ({ name, playerIds }) => ({ name, player_ids: JSON.stringify(playerIds) });

export const insertTeam = (id, team, at) =>
    insertRow("teams", { id, ...teamColumns(team), created_at: at });

export const updateTeam = (id, team) => updateRow("teams", { id }, teamColumns(team));

export const deleteTeam = (id) => deleteRows("teams", { id });

export const insertPlayer = (teamId, player) =>
    insertRow("players", { id: player.id, team_id: teamId, ...playerColumns(player) });

/** A late arrival joins the team too: as archived, if the team has given that jersey to another. */
export const enrolPlayer = (teamId, { id, jersey, firstName, lastName }) => [
    `INSERT INTO players (id, team_id, jersey, first_name, last_name, archived)
    VALUES (?, ?, ?, ?, ?,
        EXISTS (SELECT 1 FROM players WHERE team_id = ? AND jersey = ? AND NOT archived))
    ON CONFLICT (id) DO NOTHING`,
    [id, teamId, jersey, firstName, lastName, teamId, jersey],
];

export const updatePlayer = (id, player) => updateRow("players", { id }, playerColumns(player));

export const archivePlayer = (id) => updateRow("players", { id }, { archived: 1 });

export const deletePlayer = (id) => deleteRows("players", { id });

export const insertLineup = (teamId, id, lineup) =>
    insertRow("lineups", { id, team_id: teamId, ...lineupColumns(lineup) });

export const updateLineup = (id, lineup) => updateRow("lineups", { id }, lineupColumns(lineup));

export const deleteLineup = (id) => deleteRows("lineups", { id });
