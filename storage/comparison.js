import { insertRow } from "./statements";

/** `{ kept, raised, frozen }`: what a game's comparison remembers from one launch to the next. */
export async function loadComparison(database, gameId) {
    const from = (table) => `FROM ${table} WHERE game_id = ?`;
    const [kept, banners, verdict] = await Promise.all([
        database.all(`SELECT kept_at, memo, note ${from("kept_counts")} ORDER BY position`, [
            gameId,
        ]),
        database.first(`SELECT memos ${from("banners")}`, [gameId]),
        database.first(`SELECT line, notes ${from("verdicts")}`, [gameId]),
    ]);
    return {
        kept: kept.map(({ kept_at: at, memo, note }) => ({ at, memo: JSON.parse(memo), note })),
        raised: banners ? JSON.parse(banners.memos) : [],
        frozen: verdict && { line: verdict.line, notes: JSON.parse(verdict.notes) },
    };
}

export const keepCount = (gameId, { at, memo, note }) => [
    `INSERT INTO kept_counts (game_id, position, kept_at, memo, note)
    SELECT ?, count(*), ?, ?, ? FROM kept_counts WHERE game_id = ?`,
    [gameId, at, JSON.stringify(memo), note, gameId],
];

export const rememberBanners = (gameId, memos) => [
    "INSERT OR REPLACE INTO banners (game_id, memos) VALUES (?, ?)",
    [gameId, JSON.stringify(memos)],
];

export const freezeVerdict = (gameId, { line, notes }) =>
    insertRow("verdicts", { game_id: gameId, line, notes: JSON.stringify(notes) });
