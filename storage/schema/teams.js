export default `
    CREATE TABLE teams (
        id TEXT PRIMARY KEY,
        name TEXT NOT NULL,
        min_plays INTEGER NOT NULL CHECK (min_plays BETWEEN 0 AND 99),
        players_per_side INTEGER NOT NULL,
        season TEXT,
        created_at INTEGER NOT NULL
    ) STRICT;

    CREATE TABLE players (
        id TEXT PRIMARY KEY,
        team_id TEXT NOT NULL REFERENCES teams ON DELETE CASCADE,
        jersey TEXT NOT NULL CHECK (length(jersey) BETWEEN 1 AND 3 AND jersey NOT GLOB '*[^0-9]*'),
        first_name TEXT NOT NULL,
        last_name TEXT,
        archived INTEGER NOT NULL DEFAULT 0
    ) STRICT;
    CREATE UNIQUE INDEX players_active_jersey ON players (team_id, jersey) WHERE NOT archived;

    CREATE TABLE lineups (
        id TEXT PRIMARY KEY,
        team_id TEXT NOT NULL REFERENCES teams ON DELETE CASCADE,
        name TEXT NOT NULL,
        player_ids TEXT NOT NULL
    ) STRICT;
`;
