// `entitlement` caches what billing last said. Only the local billing version uses `local_receipts`.
export default `
    CREATE TABLE entitlement (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        pro INTEGER NOT NULL,
        paired INTEGER NOT NULL,
        expires_at INTEGER,
        last_verified INTEGER NOT NULL
    ) STRICT;

    CREATE TABLE local_receipts (product_id TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;
`;
