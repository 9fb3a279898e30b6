import { memoryNetwork } from "@/testing/network";
import { pairedPhones, twoPhones } from "@/testing/pairedApps";
import { virtualClock } from "@/testing/virtualClock";

const A_MOMENT = 100;

let phones;
afterEach(async () => {
    await phones.close();
    await phones.clock.advance(20_000);
    expect(phones.clock.pending()).toBe(0);
});

const seqsSent = async (phone) =>
    (await phone.app.database.all("SELECT seq FROM sent_messages")).map(({ seq }) => seq);

/** Makes this phone's next commit that mentions `table` fail, as on a full disk. */
function failNextWrite(phone, table) {
    const { database } = phone.app;
    const { commit } = database;
    database.commit = (statements) => {
        if (!statements.some(([sql]) => sql.includes(table))) return commit(statements);
        database.commit = commit;
        return commit([...statements, ["INSERT INTO no_such_table VALUES (1)"]]);
    };
}

test("a guest finds the host, enters its code, and each gets the other's roster", async () => {
    phones = await twoPhones({ guest: { team: { minPlays: 6, playersPerSide: 9 } } });
    const { host, guest, clock } = phones;
    const { code, address } = await phones.invite();
    await guest.pairing().search();
    await clock.until(() => guest.pairing().nearby.length > 0);
    const [found] = guest.pairing().nearby;
    expect(found.name).toBe("Hawks");
    expect(`${found.host}:${found.port}`).toBe(address);

    await guest.pairing().join({ address, code });
    await phones.synced();
    expect(host.pairing()).toMatchObject({ link: "connected", role: "host", code: null });
    expect(guest.pairing()).toMatchObject({ link: "connected", role: "guest", nearby: [] });
    const { theirs } = host.game().game.rosters;
    expect(theirs).toMatchObject({ name: "Eagles", minPlays: 6, playersPerSide: 9 });
    expect(theirs.players).toHaveLength(25);
    expect(theirs.players[1]).toMatchObject({
        id: guest.players[1].id,
        jersey: "2",
        firstName: "Bo",
        lastName: "P.",
        status: "available",
    });
});

test("every change to a play reaches the peer, turned to its side, and never its count", async () => {
    phones = await pairedPhones();
    const { host, guest } = phones;
    for (const theirs of [11, 10, 9]) await host.snap({ theirs });
    await phones.synced();
    const [first] = guest.pairing().peer.plays;

    await host.game().recall({ number: 2, reason: "Penalty" });
    await host.game().recall({ number: 3 });
    await host.game().recount({ number: 3 });
    await host.game().correct({ number: 3, marks: { ours: [host.players[20].id] } });
    const marks = { ours: [host.players[0].id], theirs: [guest.players[3].id] };
    await host.game().addMissed({ marks, addedAfter: 1, placedAt: 1234 });
    await phones.synced();

    const turned = (play) => ({
        ...play,
        marks: { ours: play.marks.theirs, theirs: play.marks.ours },
    });
    expect(guest.pairing().peer.plays).toEqual(host.game().game.plays.map(turned));
    expect(guest.pairing().peer.plays[3]).toMatchObject({ addedAfter: 1, placedAt: 1234 });
    expect(guest.pairing().peer.plays[0]).toBe(first);
    expect(guest.game().game.plays).toEqual([]);
});

test("a roster change is sent again, and a corrected jersey keeps its key", async () => {
    phones = await pairedPhones();
    const { host, guest, clock } = phones;
    const [first, second] = host.players;
    await host.game().rename({ playerId: first.id, jersey: "99", firstName: "Avery" });
    await host.game().setStatus({ playerId: second.id, status: "injured", reason: "Ankle" });
    await host.game().setMinimum({ minPlays: 5 });
    await clock.until(() => guest.game().game.rosters.theirs.minPlays === 5);
    const { players } = guest.game().game.rosters.theirs;
    expect(players.at(-1)).toMatchObject({ id: first.id, jersey: "99" });
    expect(players[0]).toMatchObject({ id: second.id, status: "absent" });
});

test("games that started alone pair late and catch up", async () => {
    phones = await twoPhones();
    const { host, guest } = phones;
    for (const phone of [host, guest]) {
        await phone.game().start();
        for (let play = 0; play < 5; play += 1) await phone.snap();
    }
    expect(host.pairing()).toMatchObject({ link: "unpaired", peer: { plays: [] } });
    await phones.pair();
    expect(guest.pairing().peer.plays.map(({ marks }) => marks.ours)).toEqual(Array(5).fill([]));
    expect(await seqsSent(host)).toEqual([1, 2, 3, 4, 5, 6]);
});

test("ten silent seconds disconnect, counting goes on, and the guest redials", async () => {
    phones = await pairedPhones();
    const { host, guest, clock, network } = phones;
    network.drop();
    await host.snap();
    await guest.snap();
    await clock.advance(9000);
    expect([host.pairing().link, guest.pairing().link]).toEqual(["connected", "connected"]);
    await clock.advance(1100);
    for (const phone of [host, guest]) {
        expect(phone.pairing()).toMatchObject({ link: "disconnected", caughtUp: false });
    }
    await clock.advance(600_000);
    await host.snap();
    network.restore();
    await clock.advance(3100);
    expect(guest.pairing().peer.plays).toHaveLength(2);
    expect(host.pairing().peer.plays).toHaveLength(1);
});

test.each(["host", "guest"])(
    "the %s restarts and relinks with no code or discovery",
    async (who) => {
        phones = await pairedPhones();
        const [restarted, other] =
            who === "host" ? [phones.host, phones.guest] : [phones.guest, phones.host];
        phones.network.discovery = false;
        await other.snap();
        await phones.synced();
        await restarted.restart(() => other.snap());
        // Before the link has loaded.
        await restarted.snap();
        await phones.synced();
        expect(restarted.pairing().peer.plays).toHaveLength(2);
        expect(await seqsSent(restarted)).toEqual([1, 2]);
    },
);

test("a host whose address changes is found again by its pairing id", async () => {
    phones = await pairedPhones();
    const { host, guest, network } = phones;
    host.localNetwork.address = "10.0.0.7";
    network.reset();
    await host.snap();
    await phones.synced();
    expect(guest.pairing().address).toMatch(/^10\.0\.0\.7:/);
});

test("without discovery, the guest retypes the new address, and keeps it", async () => {
    phones = await pairedPhones();
    const { host, guest, network, clock } = phones;
    network.discovery = false;
    host.localNetwork.address = "10.0.0.7";
    network.reset();
    await clock.advance(30_000);
    expect(guest.pairing().link).toBe("disconnected");
    await guest.pairing().retry({ address: host.pairing().address });
    await phones.synced();
    await guest.restart();
    await phones.synced();
    expect(guest.pairing().address).toBe(host.pairing().address);
});

test("the host listens on the same port again when it returns to the foreground", async () => {
    phones = await pairedPhones();
    const { host, guest, network, clock } = phones;
    const { address } = host.pairing();
    host.localNetwork.killServers();
    network.reset();
    await clock.advance(30_000);
    expect(guest.pairing().link).toBe("disconnected");
    host.comeToFront();
    await phones.synced();
    expect(host.pairing().address).toBe(address);
});

test("a host whose port has been taken moves to another, and is found there", async () => {
    phones = await pairedPhones();
    const { host, guest } = phones;
    const { address } = host.pairing();
    const port = Number(address.split(":")[1]);
    const onChannel = (channel) => channel.close();
    await host.restart(() => host.localNetwork.listen({ port, onChannel }));
    await phones.synced();
    expect(guest.pairing().address).not.toBe(address);
});

test("a tap that fails and is retried takes one seq", async () => {
    phones = await pairedPhones();
    const { host, guest, clock } = phones;
    failNextWrite(host, "sent_messages");
    await host.snap();
    await clock.advance(5000);
    expect(guest.pairing().peer.plays).toEqual([]);
    await host.game().retry();
    await host.snap();
    await phones.synced();
    expect(await seqsSent(host)).toEqual([1, 2, 3]);
});

test("a message that could not be stored comes again", async () => {
    phones = await pairedPhones();
    const { host, guest, clock } = phones;
    failNextWrite(guest, "received_messages");
    await host.snap();
    await clock.advance(A_MOMENT);
    expect(guest.pairing()).toMatchObject({ caughtUp: false, peer: { plays: [] } });
    await phones.synced();
    expect(guest.pairing().peer.plays).toHaveLength(1);
});

test("a roster that was stored but not yet used is used after a restart, offline", async () => {
    phones = await pairedPhones();
    const { host, guest, clock, network } = phones;
    guest.app.game.setState({ setOpponentRoster: () => {} });
    await host.game().setMinimum({ minPlays: 3 });
    await clock.advance(A_MOMENT);
    expect(guest.game().game.rosters.theirs.minPlays).toBe(8);
    expect(guest.pairing().caughtUp).toBe(false);
    network.drop();
    await guest.restart();
    await clock.advance(A_MOMENT);
    expect(guest.game().game.rosters.theirs.minPlays).toBe(3);
});

test("the peer is not seen to have ended until its last play is here", async () => {
    phones = await pairedPhones();
    const { host, guest, clock, network } = phones;
    network.conditions.lose = 1;
    await host.snap();
    await clock.advance(A_MOMENT);
    network.conditions.lose = 0;
    await host.game().end();
    await clock.advance(A_MOMENT);
    expect(guest.pairing()).toMatchObject({ caughtUp: false, peer: { ended: false } });
    await phones.synced();
    network.drop();
    await guest.restart();
    await clock.advance(A_MOMENT);
    expect(guest.pairing().peer).toMatchObject({ ended: true, plays: [{ number: 1 }] });
});

test("a locked game still sends, and stores nothing", async () => {
    phones = await pairedPhones();
    const { host, guest, clock, network } = phones;
    network.drop();
    await host.snap();
    await guest.snap();
    await host.game().end();
    await host.game().lock();
    await host.restart();
    network.restore();
    await phones.synced();
    expect(guest.pairing().peer).toMatchObject({ ended: true, plays: [{ number: 1 }] });

    network.recording.length = 0;
    await guest.snap();
    await clock.advance(30_000);
    expect(host.pairing()).toMatchObject({ link: "connected", peer: { plays: [] } });
    expect(network.recording.filter(({ text }) => !text.includes('"hello"'))).toEqual([]);
    await expect(host.app.database.commit([["DELETE FROM received_messages"]])).rejects.toThrow(
        "locked",
    );
});

test("an old game's summary stays off the air until asked", async () => {
    phones = await pairedPhones();
    const { host, guest, clock, network } = phones;
    for (const phone of [host, guest]) await phone.game().end();
    await host.restart(() => guest.restart(() => clock.advance(48 * 3_600_000)));
    await clock.advance(10_000);
    expect(network.adverts.size).toBe(0);
    for (const phone of [host, guest]) await phone.pairing().retry();
    await phones.synced();
});

test("the offsets are exact negatives, close to the truth, and steady under delay", async () => {
    const clock = virtualClock();
    const network = memoryNetwork({ clock, delay: 2000 });
    phones = await pairedPhones({ clock, network, guest: { skew: 3_600_000 } });
    const { host, guest } = phones;
    await clock.advance(600_000);
    const offsets = new Set();
    host.app.pairing.subscribe(({ clockOffset }) => offsets.add(clockOffset));
    network.conditions.delay = 0;
    await clock.advance(20_000);
    expect(offsets.size).toBeLessThanOrEqual(1);
    expect(Math.abs(host.pairing().clockOffset + 3_600_000)).toBeLessThanOrEqual(1000);
    expect(guest.pairing().clockOffset).toBe(-host.pairing().clockOffset);
});

test("cancelling or leaving before Start takes the host off the air", async () => {
    phones = await twoPhones();
    const { host, network } = phones;
    await phones.invite();
    await host.pairing().cancel();
    expect(host.pairing()).toMatchObject({ task: null, code: null, link: "unpaired" });
    expect(network.adverts.size).toBe(0);
    await phones.invite();
    host.pairing().leave(host.gameId);
    expect(network.adverts.size).toBe(0);
    const { games_started } = await host.app.database.first("SELECT * FROM app_state");
    expect(games_started).toBe(0);
});

test("a guest that cancels while it dials is not paired by a late answer", async () => {
    phones = await twoPhones();
    const { host, guest, clock, network } = phones;
    const invitation = await phones.invite();
    network.drop();
    await guest.pairing().join(invitation);
    await clock.advance(A_MOMENT);
    expect(guest.pairing().task).toBe("dialling");
    await guest.pairing().cancel();
    network.restore();
    await clock.advance(30_000);
    expect(guest.pairing()).toMatchObject({ task: null, link: "unpaired", problem: null });
    expect(host.pairing()).toMatchObject({ link: "unpaired", code: invitation.code });
});

test("in a started game, leaving the screen ends a search but not the hosting", async () => {
    phones = await twoPhones();
    const { host, guest } = phones;
    await phones.invite();
    await guest.pairing().search();
    for (const phone of [host, guest]) {
        await phone.game().start();
        phone.pairing().leave(phone.gameId);
    }
    expect([host.pairing().task, guest.pairing().task]).toEqual(["hosting", null]);
    await host.game().end();
    await host.game().lock();
    expect(host.pairing().task).toBeNull();
    await expect(host.pairing().host()).rejects.toThrow("locked");
});

test("a pairing that can't be saved is reported, and the next try works", async () => {
    phones = await twoPhones();
    const { host, guest, clock } = phones;
    const invitation = await phones.invite();
    failNextWrite(guest, "pairings");
    await guest.pairing().join(invitation);
    await clock.advance(10_000);
    expect(guest.pairing()).toMatchObject({ link: "unpaired", problem: "storage" });
    expect(host.game().game.rosters.theirs).toBeNull();
    await guest.pairing().join(invitation);
    await phones.synced();
});

test("opening a solo game ends the link, and stores no messages", async () => {
    phones = await pairedPhones();
    const { host, guest, clock } = phones;
    await host.game().create(host.teamId, { opponent: "Owls", date: "2027-09-11", minPlays: 8 });
    expect(host.pairing()).toMatchObject({ link: "unpaired", peer: null });
    await host.snap();
    await clock.advance(10_000);
    expect(guest.pairing()).toMatchObject({ link: "disconnected", peer: { plays: [] } });
    expect(await seqsSent(host)).toEqual([1]);
    await host.game().open(host.gameId);
    await phones.synced();
});
