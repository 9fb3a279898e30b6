export default `
    CREATE TABLE app_state (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        install_id TEXT NOT NULL,
        tour_seen INTEGER NOT NULL DEFAULT 0,
        games_started INTEGER NOT NULL DEFAULT 0,
        scheme TEXT NOT NULL DEFAULT 'night',
        last_live_game_id TEXT REFERENCES games
    ) STRICT;

    CREATE TRIGGER games_count_first_start AFTER UPDATE OF state ON games
    WHEN OLD.state = 'setup' AND NEW.state = 'live'
    BEGIN UPDATE app_state SET games_started = games_started + 1; END;
`;
