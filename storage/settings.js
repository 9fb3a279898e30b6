import { insertRow, updateRow } from "./statements";

export async function loadSettings(database, newId) {
    const row = await database.first(
        `SELECT install_id AS installId, tour_seen AS tourSeen, scheme
        FROM app_state`,
    );
    if (row) return { ...row, tourSeen: Boolean(row.tourSeen) };
    await database.commit([insertRow("app_state", { id: 1, install_id: newId() })]);
    return loadSettings(database, newId);
}

export async function countGamesStarted(database) {
    return (await database.first("SELECT games_started AS count FROM app_state")).count;
}

/** The game that was last being counted, if it is still live. */
export async function findGameToResume(database) {
    const row = await database.first(
        `SELECT games.id FROM app_state JOIN games ON games.id = last_live_game_id
        WHERE state = 'live'`,
    );
    return row?.id ?? null;
}

const updateSettings = (edits) => updateRow("app_state", { id: 1 }, edits);

export const markTourSeen = () => updateSettings({ tour_seen: 1 });

export const saveScheme = (scheme) => updateSettings({ scheme });

export const rememberLiveGame = (gameId) => updateSettings({ last_live_game_id: gameId });
