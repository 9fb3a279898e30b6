import { MAX_PLAYERS } from "@/rules/inputs";
import { scratchFile } from "@/testing/scratch";
import { addTeam, inventPlayers, kickOff, openTestApp } from "@/testing/testApp";

let app, file, teams, teamId, players;

const squad = () => app.teams.getState().squads[teamId];
const jerseys = () => squad().players.map(({ jersey }) => jersey);
const count = async (table) => (await app.database.first(`SELECT count(*) AS n FROM ${table}`)).n;
const saveLineup = (name, members, id = null) =>
    teams.saveLineup(teamId, id, { name, playerIds: members.map((player) => player.id) });
const planPairedGame = () =>
    app.game
        .getState()
        .create(teamId, { opponent: "Eagles", date: "2027-09-11", minPlays: 8, paired: true });

beforeEach(async () => {
    file = scratchFile();
    app = await openTestApp({ file });
    teams = app.teams.getState();
    ({ teamId, players } = await addTeam(app, { players: inventPlayers(3) }));
});

afterEach(() => app.close());

test("reading a team again replaces only what has changed", async () => {
    await teams.open(teamId);
    const before = app.teams.getState();
    await teams.editPlayer(teamId, players[0].id, { jersey: "1", firstName: "Ada" });
    await teams.open(teamId);
    const after = app.teams.getState();
    expect(after.teams).toBe(before.teams);
    expect(after.games[teamId]).toBe(before.games[teamId]);
    expect(jerseys()).toEqual(["1", "2", "3"]);
});

test("a team's text is kept as text, and outlives a restart", async () => {
    const name = `Hawks'); DROP TABLE teams; --`;
    await teams.saveTeam(teamId, { name, minPlays: " 12", playersPerSide: "8", season: " " });
    await saveLineup("Punt", players.slice(1));
    const before = squad();
    await app.close();

    app = await openTestApp({ file });
    await app.teams.getState().open(teamId);
    expect(app.teams.getState().teams).toEqual([
        {
            id: teamId,
            name,
            minPlays: 12,
            playersPerSide: 8,
            season: null,
            playerCount: 3,
            gameCount: 0,
        },
    ]);
    expect(squad()).toEqual(before);
});

test("0, 00, 7 and 07 are four jerseys, in number order", async () => {
    await teams.addPlayers(
        teamId,
        ["07", "7", "0"].map((jersey) => ({ jersey, firstName: "Sam" })),
    );
    expect(jerseys()).toEqual(["0", "00", "2", "3", "7", "07"]);
});

test.each([
    ["a jersey on the roster", ["9", "2"], "Bo Peña already wears #2."],
    ["the same jersey twice", ["9", "9"], "Sam already wears #9."],
    ["a jersey that is no number", ["9", "A1"], "Enter a number of 1 to 3 digits."],
    ["too many players", Array(MAX_PLAYERS).fill("9"), `A team holds up to ${MAX_PLAYERS} players`],
])("a batch with %s adds nobody", async (_name, numbers, message) => {
    const batch = numbers.map((jersey) => ({ jersey, firstName: "Sam" }));
    await expect(teams.addPlayers(teamId, batch)).rejects.toThrow(message);
    expect(await count("players")).toBe(3);
});

test("a player without records is deleted, from the lineups too", async () => {
    await saveLineup("Punt", players);
    await teams.removePlayer(teamId, players[1].id);
    expect(await count("players")).toBe(2);
    expect(squad().lineups[0].playerIds).toEqual([players[0].id, players[2].id]);
});

test("a game that never started is no record, so its players can still be deleted", async () => {
    await planPairedGame();
    await teams.removePlayer(teamId, players[1].id);
    expect(await count("players")).toBe(2);
});

test("removals made at once both leave the lineups", async () => {
    await saveLineup("Punt", players);
    await Promise.all(players.slice(1).map(({ id }) => teams.removePlayer(teamId, id)));
    expect(squad().lineups[0].playerIds).toEqual([players[0].id]);
});

test("a player with records is archived, which frees the jersey", async () => {
    await kickOff(app, teamId);
    await teams.removePlayer(teamId, players[1].id);
    expect(jerseys()).toEqual(["00", "3"]);
    await teams.addPlayers(teamId, [{ jersey: "2", firstName: "Sam" }]);
    expect(await count("players")).toBe(4);
    expect(await count("attendance")).toBe(3);
});

test("a lineup may keep its own name but not take another's", async () => {
    await saveLineup("Punt", players);
    await expect(saveLineup(" PUNT", players)).rejects.toMatchObject({ field: "name" });
    await saveLineup("PUNT", players, squad().lineups[0].id);
    expect(squad().lineups.map(({ name }) => name)).toEqual(["PUNT"]);
});

test("a team goes with its players, lineups and a game that never started", async () => {
    await saveLineup("Punt", players);
    await planPairedGame();
    await teams.deleteTeam(teamId);
    for (const table of ["teams", "players", "lineups", "games"])
        expect(await count(table)).toBe(0);
});

test("a team with a game stays", async () => {
    await kickOff(app, teamId);
    await expect(teams.deleteTeam(teamId)).rejects.toThrow("This team has game records");
    expect(await count("teams")).toBe(1);
});

test("games are listed by date, newest first, once they have started", async () => {
    await kickOff(app, teamId, { opponent: "Bears", date: "2027-10-02" });
    await app.game.getState().end();
    await kickOff(app, teamId, { opponent: "Owls", date: "2027-09-04" });
    await planPairedGame();
    await teams.open(teamId);

    const { games, liveGames, teams: listed } = app.teams.getState();
    expect(games[teamId].map(({ opponent }) => opponent)).toEqual(["Bears", "Owls"]);
    expect(liveGames.map(({ opponent }) => opponent)).toEqual(["Owls"]);
    expect(listed[0].gameCount).toBe(2);
});
