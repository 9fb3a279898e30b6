const { mkdirSync } = require("node:fs");
const path = require("node:path");

const Database = require("libsql");

// AUTOINCREMENT never hands a removed post's id to a new one, which a stale list could vote for.
// Triggers keep `votes` equal to the rows in `votes`, so that a page is one walk along an index.
const SCHEMA = `
    CREATE TABLE IF NOT EXISTS suggestions (
        id INTEGER PRIMARY KEY AUTOINCREMENT,
        title TEXT NOT NULL,
        body TEXT NOT NULL,
        created_at TEXT NOT NULL,
        install_id TEXT NOT NULL,
        votes INTEGER NOT NULL DEFAULT 0,
        UNIQUE (install_id, title, body)
    ) STRICT;
    CREATE INDEX IF NOT EXISTS suggestions_by_rank ON suggestions (votes, id);

    CREATE TABLE IF NOT EXISTS votes (
        suggestion_id INTEGER NOT NULL REFERENCES suggestions ON DELETE CASCADE,
        install_id TEXT NOT NULL,
        PRIMARY KEY (suggestion_id, install_id)
    ) STRICT, WITHOUT ROWID;

    CREATE TRIGGER IF NOT EXISTS vote_given AFTER INSERT ON votes
    BEGIN UPDATE suggestions SET votes = votes + 1 WHERE id = NEW.suggestion_id; END;
    CREATE TRIGGER IF NOT EXISTS vote_taken_back AFTER DELETE ON votes
    BEGIN UPDATE suggestions SET votes = votes - 1 WHERE id = OLD.suggestion_id; END;
`;

const SELECT_PUBLIC = `
    SELECT id, title, body, created_at AS createdAt, votes, EXISTS (
        SELECT 1 FROM votes WHERE suggestion_id = id AND votes.install_id = :installId
    ) AS voted
    FROM suggestions`;

const STATEMENTS = {
    page: `${SELECT_PUBLIC} WHERE (votes, id) < (:votes, :id)
        ORDER BY votes DESC, id DESC LIMIT :count`,
    byId: `${SELECT_PUBLIC} WHERE id = :id`,
    byText: `${SELECT_PUBLIC} WHERE install_id = :installId AND title = :title AND body = :body`,
    add: `INSERT INTO suggestions (title, body, created_at, install_id)
        VALUES (:title, :body, strftime('%Y-%m-%dT%H:%M:%fZ'), :installId)`,
    vote: "INSERT OR IGNORE INTO votes SELECT id, :installId FROM suggestions WHERE id = :id",
    unvote: "DELETE FROM votes WHERE suggestion_id = :id AND install_id = :installId",
    remove: "DELETE FROM suggestions WHERE id = :id",
};

const ABOVE_ALL = { votes: Number.MAX_SAFE_INTEGER, id: 0 };

const published = (row) =>
    row && {
        id: row.id,
        title: row.title,
        body: row.body,
        createdAt: row.createdAt,
        votes: row.votes,
        voted: row.voted === 1,
    };

/** Every write is one statement, and is on disk when it returns. */
function openDatabase(file) {
    mkdirSync(path.dirname(file), { recursive: true });
    const sqlite = new Database(file);
    sqlite.exec(`PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL;
        PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON; ${SCHEMA}`);
    const sql = Object.fromEntries(
        Object.entries(STATEMENTS).map(([name, text]) => [name, sqlite.prepare(text)]),
    );

    return {
        /** Most votes first, then newest first, starting below the `{ votes, id }` of `after`. */
        list: ({ installId = null, after = ABOVE_ALL, count }) =>
            sql.page.all({ installId, ...after, count }).map(published),

        /** The same text from the same install is the same post. */
        post(input) {
            const earlier = sql.byText.get(input);
            if (!earlier) sql.add.run(input);
            return { isNew: !earlier, suggestion: published(earlier ?? sql.byText.get(input)) };
        },

        /** Returns the suggestion as it now stands, if there is one. */
        setVote(vote, voted) {
            (voted ? sql.vote : sql.unvote).run(vote);
            return published(sql.byId.get(vote));
        },

        remove: (id) => sql.remove.run({ id }).changes > 0,

        close() {
            sqlite.exec("PRAGMA wal_checkpoint(TRUNCATE)");
            sqlite.close();
        },
    };
}

module.exports = { openDatabase };
