import { frozenOnceLocked, LOCKED, neverRemoved, refuse } from "./guards";

const GAME_TAKEN = "EXISTS (SELECT 1 FROM games WHERE id = NEW.id)";

// Times are milliseconds since 1970. Lists of ids, rosters and packages are JSON.
export default `
    CREATE TABLE games (
        id TEXT PRIMARY KEY,
        team_id TEXT NOT NULL REFERENCES teams,
        team_name TEXT NOT NULL,
        min_plays INTEGER NOT NULL CHECK (min_plays BETWEEN 0 AND 99),
        players_per_side INTEGER NOT NULL,
        opponent TEXT NOT NULL,
        date TEXT NOT NULL,
        state TEXT NOT NULL CHECK (state IN ('setup', 'live', 'ended', 'locked')),
        paired INTEGER NOT NULL,
        created_at INTEGER NOT NULL,
        started_at INTEGER,
        counts_toward_limit INTEGER GENERATED ALWAYS AS (started_at IS NOT NULL),
        quarter INTEGER,
        field TEXT NOT NULL,
        packages TEXT NOT NULL,
        opponent_roster TEXT NOT NULL
    ) STRICT, WITHOUT ROWID;
    CREATE INDEX games_of_team ON games (team_id, date);
    CREATE INDEX games_live ON games (team_id) WHERE state = 'live';

    CREATE TABLE attendance (
        game_id TEXT NOT NULL REFERENCES games ON DELETE CASCADE,
        player_id TEXT NOT NULL REFERENCES players,
        jersey TEXT NOT NULL,
        first_name TEXT NOT NULL,
        last_name TEXT,
        status TEXT NOT NULL CHECK (status IN ('available', 'absent', 'injured')),
        reason TEXT CHECK (status = 'available' OR reason IS NOT NULL),
        has_tile INTEGER NOT NULL,
        PRIMARY KEY (game_id, player_id)
    ) STRICT, WITHOUT ROWID;
    CREATE INDEX attendance_of_player ON attendance (player_id);

    CREATE TABLE plays (
        game_id TEXT NOT NULL REFERENCES games,
        number INTEGER NOT NULL CHECK (number > 0),
        tapped_at INTEGER NOT NULL,
        quarter INTEGER,
        player_ids TEXT NOT NULL,
        opponent_ids TEXT NOT NULL,
        status TEXT NOT NULL CHECK (status IN ('counted', 'recalled')),
        recall_reason TEXT,
        recalled_at INTEGER,
        added_after INTEGER,
        placed_at INTEGER,
        PRIMARY KEY (game_id, number)
    ) STRICT, WITHOUT ROWID;

    CREATE TABLE changes (
        game_id TEXT NOT NULL REFERENCES games,
        position INTEGER NOT NULL,
        kind TEXT NOT NULL,
        made_at INTEGER NOT NULL,
        after_play INTEGER NOT NULL,
        play_number INTEGER,
        player_id TEXT,
        reason TEXT,
        old_value TEXT NOT NULL,
        new_value TEXT NOT NULL,
        PRIMARY KEY (game_id, position)
    ) STRICT, WITHOUT ROWID;

    ${refuse("games_locked", "UPDATE ON games", "OLD.state = 'locked'", LOCKED)}
    ${refuse("games_no_delete", "DELETE ON games", "OLD.state != 'setup'", "A started game is kept")}
    ${refuse("games_no_replace", "INSERT ON games", GAME_TAKEN, "A started game is kept")}
    ${refuse("games_no_move", "UPDATE OF id ON games", "1", "A started game is kept")}
    ${["attendance", "plays", "changes"].map(frozenOnceLocked).join("")}
    ${neverRemoved("plays", "number", "A play is never deleted")}
    ${neverRemoved("changes", "position", "A change is never deleted")}
    ${refuse("changes_no_edit", "UPDATE ON changes", "1", "A change is never edited")}
`;
