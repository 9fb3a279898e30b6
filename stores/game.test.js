import * as fc from "fast-check";

import { lastCountedPlay } from "@/rules/game/tally";
import { meetOpponent } from "@/testing/playedGame";
import { scratchFile } from "@/testing/scratch";
import { addTeam, inventPlayers, kickOff, openTestApp, runPlays } from "@/testing/testApp";

async function liveGame({ file, count = 6, ...team } = {}) {
    const app = await openTestApp({ file });
    const { teamId, players } = await addTeam(app, { players: inventPlayers(count), ...team });
    await kickOff(app, teamId);
    return { app, teamId, players, ...app.game.getState(), state: app.game.getState };
}

test("after any run of toggles, snaps, recalls and restarts, totals equal a plain recount", async () => {
    const step = fc.oneof(
        { arbitrary: fc.nat(5), weight: 4 },
        { arbitrary: fc.constant("snap"), weight: 4 },
        { arbitrary: fc.constant("recall"), weight: 2 },
        fc.constant("restart"),
    );

    async function holds(steps) {
        const file = scratchFile();
        let { app, players } = await liveGame({ file, minPlays: 3 });
        const onField = new Set();
        const plays = [];

        for (const next of steps) {
            const { toggle, snap, recall } = app.game.getState();
            if (next === "restart") {
                await app.game.getState().retry();
                const { game } = app.game.getState();
                await app.close();
                app = await openTestApp({ file });
                expect(app.game.getState().game).toEqual(game);
            } else if (next === "snap") {
                snap();
                if (onField.size > 0) plays.push({ ids: [...onField], counted: true });
            } else if (next === "recall") {
                const index = plays.findLastIndex(({ counted }) => counted);
                if (index < 0) continue;
                recall({ number: index + 1 });
                plays[index].counted = false;
            } else {
                const { id } = players[next];
                toggle({ side: "ours", playerId: id });
                if (!onField.delete(id)) onField.add(id);
            }
        }

        await app.game.getState().retry();
        const { game, tally, short } = app.game.getState();
        const counted = plays.filter((play) => play.counted);
        const recount = players.map(
            ({ id }) => counted.filter(({ ids }) => ids.includes(id)).length,
        );
        expect(players.map(({ id }) => tally.counts.ours.get(id) ?? 0)).toEqual(recount);
        expect(tally.playsRun).toBe(counted.length);
        expect(short.ours).toHaveLength(recount.filter((total) => total < 3).length);
        expect(game.plays.map(({ number }) => number)).toEqual(plays.map((_, index) => index + 1));
        expect(new Set(game.field.ours)).toEqual(onField);
        await app.close();
    }

    await fc.assert(fc.asyncProperty(fc.array(step, { maxLength: 60, size: "max" }), holds), {
        seed: 2027,
        numRuns: 60,
    });
});

test("the field answers at once, and the count only once it is saved", async () => {
    const { players, toggle, snap, state } = await liveGame();
    toggle({ side: "ours", playerId: players[0].id });
    const saved = snap();
    expect(state().field.ours).toEqual([players[0].id]);
    expect(state().tally.playsRun).toBe(0);
    await expect(saved).resolves.toBe(true);
    expect(state().tally.playsRun).toBe(1);
});

test("taps behind a failed write keep their order, and no other game opens over them", async () => {
    const { app, teamId, players, snap, recall, retry, state } = await liveGame();
    await runPlays(app, players);
    await app.database.commit([["PRAGMA query_only = ON"]]);
    await expect(snap()).resolves.toBe(false);
    await recall({ number: 2, reason: "Penalty" });
    await snap();
    expect(state().unsaved).toMatchObject({ label: "play #2", count: 3 });
    expect(state().tally.playsRun).toBe(1);
    expect(lastCountedPlay(state().latest.plays).number).toBe(3);
    await expect(kickOff(app, teamId)).rejects.toThrow("Not saved yet");

    await app.database.commit([["PRAGMA query_only = OFF"]]);
    await expect(retry()).resolves.toBe(true);
    expect(state().unsaved).toBeNull();
    expect(await app.database.all("SELECT status FROM plays")).toEqual(
        ["counted", "recalled", "counted"].map((status) => ({ status })),
    );
});

test("only a live game can change, and a locked one is final", async () => {
    const { app, players, end, lock, reopen, recall, snap, state } = await liveGame();
    await runPlays(app, players);
    await expect(lock()).rejects.toThrow("still live");
    await end();
    await snap();
    await expect(recall({ number: 1 })).rejects.toThrow("Reopen it");
    await reopen();
    await end();
    await lock();
    await expect(reopen()).rejects.toThrow("locked");
    expect(state().tally.playsRun).toBe(1);
    expect(state().game.changes.map(({ kind }) => kind)).toEqual(["reopen"]);
});

test("a player who goes out leaves the field and the lists, keeps their plays, and can come back", async () => {
    const { app, players, setStatus, state } = await liveGame();
    const playerId = players[0].id;
    await runPlays(app, players, 3);
    await setStatus({ playerId, status: "injured", reason: "Ankle" });
    expect(state().field.ours).not.toContain(playerId);
    expect(state().short.ours).toHaveLength(5);
    await runPlays(app, players);

    await setStatus({ playerId, status: "available" });
    expect(state().short.ours[0]).toMatchObject({ player: { id: playerId }, needs: 5 });
    expect(state().game.changes.map(({ afterPlay, after }) => [afterPlay, after.status])).toEqual([
        [3, "injured"],
        [4, "available"],
    ]);
});

test("a late arrival joins the team, unless the team has given that jersey to another", async () => {
    const { app, teamId, players, addLateArrival, rename, state } = await liveGame({ count: 2 });
    await addLateArrival({ jersey: "9", firstName: "Yuri" });
    await rename({ playerId: players[1].id, jersey: "20", firstName: "Bo" });
    await addLateArrival({ jersey: "2", firstName: "Abe" });
    const names = (list) => list.map(({ jersey, firstName }) => `${jersey} ${firstName}`);
    expect(names(state().game.rosters.ours.players)).toEqual([
        "00 Avery",
        "2 Abe",
        "9 Yuri",
        "20 Bo",
    ]);
    expect(names((await app.teams.getState().loadSquad(teamId)).players)).toEqual([
        "00 Avery",
        "2 Bo",
        "9 Yuri",
    ]);
});

test("a minimum of 0 leaves nobody short", async () => {
    const { state } = await liveGame({ minPlays: 0 });
    expect(state().short.ours).toEqual([]);
});

test("an opponent who went out while our game was ended gets no play once it is reopened", async () => {
    const { app, setField, setOpponentRoster, end, reopen, snap, state } = await liveGame();
    const [hurt, fit] = await meetOpponent(app, 2);
    await setField({ marks: { theirs: [hurt.id, fit.id] } });
    await end();
    await setOpponentRoster({ roster: { players: [{ ...hurt, status: "absent" }, fit] } });
    await reopen();
    await snap();

    expect(state().game.plays[0].marks.theirs).toEqual([fit.id]);
});

test("a package cannot take another's name in other letter case", async () => {
    const { savePackage, state } = await liveGame();
    await savePackage({ name: "We punt", sides: ["ours"] });

    await expect(savePackage({ name: " WE PUNT", sides: ["ours"] })).rejects.toMatchObject({
        field: "name",
    });
    expect(state().game.packages).toHaveLength(1);
});

test("a listener that throws strands no later tap", async () => {
    const { app, players } = await liveGame();
    const logged = jest.spyOn(console, "error").mockImplementation(() => {});
    const stop = app.game.subscribe(({ tally }) => {
        if (tally.playsRun === 1) throw new Error("A fault in a listener");
    });
    await runPlays(app, players, 3);
    stop();

    expect(await app.database.all("SELECT number FROM plays")).toHaveLength(3);
    expect(logged).toHaveBeenCalledTimes(1);
    logged.mockRestore();
});
