import { frozenOnceLocked, LOCKED, neverRemoved, refuse } from "./guards";

// Memos and notes are JSON. A verdict is written with the lock, just after its game's row.
export default `
    CREATE TABLE kept_counts (
        game_id TEXT NOT NULL REFERENCES games,
        position INTEGER NOT NULL,
        kept_at INTEGER NOT NULL,
        memo TEXT NOT NULL,
        note TEXT NOT NULL,
        PRIMARY KEY (game_id, position)
    ) STRICT, WITHOUT ROWID;

    CREATE TABLE banners (
        game_id TEXT PRIMARY KEY REFERENCES games ON DELETE CASCADE,
        memos TEXT NOT NULL
    ) STRICT, WITHOUT ROWID;

    CREATE TABLE verdicts (
        game_id TEXT PRIMARY KEY REFERENCES games,
        line TEXT NOT NULL,
        notes TEXT NOT NULL
    ) STRICT, WITHOUT ROWID;

    ${frozenOnceLocked("kept_counts")}
    ${neverRemoved("kept_counts", "position", "A kept count is never deleted")}
    ${refuse("kept_counts_no_edit", "UPDATE ON kept_counts", "1", "A kept count is never edited")}
    ${neverRemoved("verdicts", "game_id", LOCKED)}
    ${refuse("verdicts_no_edit", "UPDATE ON verdicts", "1", LOCKED)}
`;
