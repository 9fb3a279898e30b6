import { rememberLiveGame } from "./settings";
import { insertRow, updateRow } from "./statements";
import { enrolPlayer, playerColumns } from "./teams";

const JSON_COLUMNS = ["field", "packages", "opponent_roster"];

const changingColumns = (game) => ({
    state: game.state,
    started_at: game.startedAt,
    min_plays: game.rosters.ours.minPlays,
    quarter: game.quarter,
    field: game.field,
    packages: game.packages,
    opponent_roster: game.rosters.theirs,
});

const encoded = (entries) =>
    Object.fromEntries(
        entries.map(([name, value]) => [
            name,
            JSON_COLUMNS.includes(name) ? JSON.stringify(value) : value,
        ]),
    );

const attendanceColumns = (player) => ({
    ...playerColumns(player),
    status: player.status,
    reason: player.reason,
    has_tile: Number(player.hasTile),
});

const insertAttendance = (game, player) =>
    insertRow("attendance", {
        game_id: game.id,
        player_id: player.id,
        ...attendanceColumns(player),
    });

const playColumns = (play) => ({
    tapped_at: play.at,
    quarter: play.quarter,
    player_ids: JSON.stringify(play.marks.ours),
    opponent_ids: JSON.stringify(play.marks.theirs),
    status: play.status,
    recall_reason: play.recallReason,
    recalled_at: play.recalledAt,
    added_after: play.addedAfter,
    placed_at: play.placedAt,
});

export const insertGame = (game) => [
    insertRow("games", {
        id: game.id,
        team_id: game.teamId,
        team_name: game.rosters.ours.name,
        players_per_side: game.rosters.ours.playersPerSide,
        opponent: game.opponent,
        date: game.date,
        paired: Number(game.paired),
        created_at: game.createdAt,
        ...encoded(Object.entries(changingColumns(game))),
    }),
    ...game.rosters.ours.players.map((player) => insertAttendance(game, player)),
];

export const deleteUnstartedGames = () => ["DELETE FROM games WHERE state = 'setup'"];

function gameEdits(before, after) {
    const old = changingColumns(before);
    const edits = Object.entries(changingColumns(after)).filter(([name, now]) => now !== old[name]);
    return edits.length > 0 ? [updateRow("games", { id: after.id }, encoded(edits))] : [];
}

function attendanceEdits(before, after) {
    if (before.rosters.ours.players === after.rosters.ours.players) return [];
    const old = new Map(before.rosters.ours.players.map((player) => [player.id, player]));
    return after.rosters.ours.players.flatMap((player) => {
        if (old.get(player.id) === player) return [];
        if (!old.has(player.id)) {
            return [enrolPlayer(after.teamId, player), insertAttendance(after, player)];
        }
        const key = { game_id: after.id, player_id: player.id };
        return [updateRow("attendance", key, attendanceColumns(player))];
    });
}

function playEdits(before, after) {
    if (before.plays === after.plays) return [];
    return after.plays
        .filter((play, index) => play !== before.plays[index])
        .map((play) => {
            const key = { game_id: after.id, number: play.number };
            return play.number > before.plays.length
                ? insertRow("plays", { ...key, ...playColumns(play) })
                : updateRow("plays", key, playColumns(play));
        });
}

const newChanges = (before, after) =>
    after.changes.slice(before.changes.length).map((change, index) =>
        insertRow("changes", {
            game_id: after.id,
            position: before.changes.length + index,
            kind: change.kind,
            made_at: change.at,
            after_play: change.afterPlay,
            play_number: change.playNumber,
            player_id: change.playerId,
            reason: change.reason,
            old_value: JSON.stringify(change.before),
            new_value: JSON.stringify(change.after),
        }),
    );

/** The statements that take a stored game from `before` to `after`. Unchanged parts are shared. */
export const updateGame = (before, after) => [
    ...attendanceEdits(before, after),
    ...playEdits(before, after),
    ...newChanges(before, after),
    ...gameEdits(before, after),
    ...(after.state === "live" && before.state !== "live" ? [rememberLiveGame(after.id)] : []),
];
