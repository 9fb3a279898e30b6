import { inJerseyOrder } from "@/rules/players";

/** A team's started games, newest first. */
export const listGames = (database, teamId) =>
    database.all(
        `SELECT id, opponent, date, state, paired FROM games
        WHERE team_id = ? AND state != 'setup' ORDER BY date DESC, created_at DESC`,
        [teamId],
    );

export const listLiveGames = (database) =>
    database.all(
        `SELECT id, team_id AS teamId, team_name AS teamName, opponent, date FROM games
        WHERE state = 'live' ORDER BY created_at DESC`,
    );

async function loadPlayers(database, gameId) {
    const rows = await database.all(
        `SELECT player_id AS id, jersey, first_name AS firstName, last_name AS lastName,
            status, reason, has_tile AS hasTile
        FROM attendance WHERE game_id = ?`,
        [gameId],
    );
    return inJerseyOrder(rows.map((row) => ({ ...row, hasTile: Boolean(row.hasTile) })));
}

async function loadPlays(database, gameId) {
    const rows = await database.all(
        `SELECT number, tapped_at AS at, quarter, player_ids AS ours, opponent_ids AS theirs,
            status, recall_reason AS recallReason, recalled_at AS recalledAt,
            added_after AS addedAfter, placed_at AS placedAt
        FROM plays WHERE game_id = ? ORDER BY number`,
        [gameId],
    );
    return rows.map(({ ours, theirs, ...play }) => ({
        ...play,
        marks: { ours: JSON.parse(ours), theirs: JSON.parse(theirs) },
    }));
}

async function loadChanges(database, gameId) {
    const rows = await database.all(
        `SELECT kind, made_at AS at, after_play AS afterPlay, play_number AS playNumber,
            player_id AS playerId, reason, old_value, new_value
        FROM changes WHERE game_id = ? ORDER BY position`,
        [gameId],
    );
    return rows.map(({ old_value, new_value, ...change }) => ({
        ...change,
        before: JSON.parse(old_value),
        after: JSON.parse(new_value),
    }));
}

export async function loadGame(database, id) {
    const row = await database.first("SELECT * FROM games WHERE id = ?", [id]);
    if (!row) return null;
    return {
        id,
        teamId: row.team_id,
        opponent: row.opponent,
        date: row.date,
        state: row.state,
        paired: Boolean(row.paired),
        createdAt: row.created_at,
        startedAt: row.started_at,
        quarter: row.quarter,
        rosters: {
            ours: {
                name: row.team_name,
                minPlays: row.min_plays,
                playersPerSide: row.players_per_side,
                players: await loadPlayers(database, id),
            },
            theirs: JSON.parse(row.opponent_roster),
        },
        field: JSON.parse(row.field),
        packages: JSON.parse(row.packages),
        plays: await loadPlays(database, id),
        changes: await loadChanges(database, id),
    };
}
