import { deleteRows, insertRow, updateRow } from "./statements";

/** SQLite picks the seq inside the tap's transaction, so a retry can't skip or double one. */
export const appendMessage = (gameId, { type, payload }) => [
    `INSERT INTO sent_messages (game_id, seq, type, payload)
    VALUES (?, (SELECT coalesce(max(seq), 0) + 1 FROM sent_messages WHERE game_id = ?), ?, ?)`,
    [gameId, gameId, type, JSON.stringify(payload)],
];

/** The roster is message 1, written at Start or on pairing, whichever comes first. */
export const openOutbox = (gameId, { type, payload }) => [
    `INSERT INTO sent_messages (game_id, seq, type, payload) VALUES (?, 1, ?, ?)
    ON CONFLICT DO NOTHING`,
    [gameId, type, JSON.stringify(payload)],
];

const pairingColumns = (pairing) => ({
    pairing_id: pairing.id,
    role: pairing.role,
    token: pairing.token,
    host: pairing.host,
    port: pairing.port,
    clock_offset: pairing.clockOffset,
    peer_started_at: pairing.peerStartedAt,
    peer_ended: Number(pairing.peerEnded),
});

/** One game's pairing and messages, as its link reads and writes them. */
export function pairingShelf(database, gameId) {
    const ofGame = { game_id: gameId };

    async function messagesAfter(table, seq) {
        const rows = await database.all(
            `SELECT seq, type, payload FROM ${table} WHERE game_id = ? AND seq > ? ORDER BY seq`,
            [gameId, seq],
        );
        return rows.map((row) => ({ ...row, payload: JSON.parse(row.payload) }));
    }

    async function loadPairing() {
        const row = await database.first(
            `SELECT pairing_id AS id, role, token, host, port, clock_offset AS clockOffset,
                peer_started_at AS peerStartedAt, peer_ended AS peerEnded
            FROM pairings WHERE game_id = ?`,
            [gameId],
        );
        return row && { ...row, peerEnded: Boolean(row.peerEnded) };
    }

    const sentAfter = (seq) => messagesAfter("sent_messages", seq);

    const insertReceived = ({ seq, type, payload }) =>
        insertRow("received_messages", { ...ofGame, seq, type, payload: JSON.stringify(payload) });

    return {
        load: async () => ({
            pairing: await loadPairing(),
            received: await messagesAfter("received_messages", 0),
            sent: await sentAfter(0),
        }),
        sentAfter,
        saveReceived: (messages) => database.commit(messages.map(insertReceived)),
        savePairing: (pairing, roster) =>
            database.commit([
                deleteRows("pairings", ofGame),
                insertRow("pairings", { ...ofGame, ...pairingColumns(pairing) }),
                openOutbox(gameId, roster),
            ]),
        updatePairing: (pairing) =>
            database.commit([updateRow("pairings", ofGame, pairingColumns(pairing))]),
        deletePairing: () => database.commit([deleteRows("pairings", ofGame)]),
    };
}
