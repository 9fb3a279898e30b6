import { frozenOnceLocked } from "./guards";

// Each side's messages are kept apart from the plays, so that nothing received can change a count.
const messageTable = (name) => `
    CREATE TABLE ${name} (
        game_id TEXT NOT NULL REFERENCES games ON DELETE CASCADE,
        seq INTEGER NOT NULL CHECK (seq > 0),
        type TEXT NOT NULL CHECK (type IN ('roster', 'play', 'recall')),
        payload TEXT NOT NULL,
        PRIMARY KEY (game_id, seq)
    ) STRICT, WITHOUT ROWID;`;

// `host` and `port` are where the host listens; a host stores only its port.
export default `
    CREATE TABLE pairings (
        game_id TEXT PRIMARY KEY REFERENCES games ON DELETE CASCADE,
        pairing_id TEXT NOT NULL,
        role TEXT NOT NULL CHECK (role IN ('host', 'guest')),
        token TEXT NOT NULL,
        host TEXT,
        port INTEGER,
        clock_offset INTEGER NOT NULL,
        peer_started_at INTEGER,
        peer_ended INTEGER NOT NULL
    ) STRICT, WITHOUT ROWID;

    ${["sent_messages", "received_messages"].map(messageTable).join("")}
    ${["pairings", "sent_messages", "received_messages"].map(frozenOnceLocked).join("")}
`;
