import { addTeam, kickOff, openTestApp, runPlays } from "@/testing/testApp";

let app;
let players;
const sql = (text) => app.database.commit([[text]]);

beforeEach(async () => {
    app = await openTestApp();
    const team = await addTeam(app);
    players = team.players;
    await kickOff(app, team.teamId);
    await runPlays(app, players.slice(0, 11), 3);
    await app.game.getState().recall({ number: 3, reason: "Penalty" });
});

afterEach(() => app.close());

test.each([
    "DELETE FROM plays",
    "DELETE FROM plays WHERE status = 'recalled'",
    "INSERT OR REPLACE INTO plays SELECT * FROM plays",
    "UPDATE OR REPLACE plays SET number = 1 WHERE number = 2",
    "DELETE FROM changes",
    "UPDATE changes SET reason = 'none'",
    "DELETE FROM games",
    "DELETE FROM teams",
    "DELETE FROM players",
])("direct SQL cannot erase the record: %s", async (statement) => {
    await expect(sql(statement)).rejects.toThrow(/never|kept|FOREIGN KEY/);
    expect(await app.database.all("SELECT number FROM plays")).toHaveLength(3);
});

test.each([
    "UPDATE games SET state = 'ended'",
    "UPDATE games SET min_plays = 0",
    "UPDATE plays SET status = 'counted'",
    "UPDATE plays SET player_ids = '[]'",
    `INSERT INTO plays (game_id, number, tapped_at, player_ids, opponent_ids, status)
        SELECT id, 4, 0, '[]', '[]', 'counted' FROM games`,
    "UPDATE attendance SET status = 'absent', reason = 'Away'",
    "DELETE FROM attendance",
    `INSERT INTO changes (game_id, position, kind, made_at, after_play, old_value, new_value)
        SELECT id, 1, 'reopen', 0, 0, 'null', 'null' FROM games`,
])("direct SQL cannot change a locked game: %s", async (statement) => {
    await app.game.getState().end();
    await app.game.getState().lock();
    await expect(sql(statement)).rejects.toThrow("A locked game cannot be changed");
});

test("a transaction that fails part-way saves none of its statements", async () => {
    const statements = [["UPDATE teams SET name = 'Owls'"], ["DELETE FROM plays"]];
    await expect(app.database.commit(statements)).rejects.toThrow("never deleted");
    expect(await app.database.all("SELECT name FROM teams")).toEqual([{ name: "Hawks" }]);
});
