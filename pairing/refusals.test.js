import { openPhone, twoPhones } from "@/testing/pairedApps";
import { dialRaw, rawPeer } from "@/testing/rawPeer";

const TOKEN = "a".repeat(32);
const OTHER_TOKEN = "b".repeat(32);

let phones;
let host;
let clock;
let invitation;
let recordBefore;

/** Everything that makes up the host's own count, in memory and on disk. */
async function ownRecord() {
    const { plays, changes, state, rosters } = host.game().game;
    const tables = ["plays", "attendance", "changes", "sent_messages"];
    const rows = await Promise.all(
        tables.map((name) => host.app.database.all(`SELECT * FROM ${name}`)),
    );
    return { plays, changes, state, ours: rosters.ours, rows };
}

beforeEach(async () => {
    phones = await twoPhones();
    ({ host, clock } = phones);
    await host.game().start();
    await host.snap();
    invitation = await phones.invite();
    recordBefore = await ownRecord();
});

afterEach(async () => {
    expect(await ownRecord()).toEqual(recordBefore);
    await host.snap();
    expect(host.game().tally.playsRun).toBe(2);
    await phones.close();
});

const wrongCode = () => (invitation.code === "0000" ? "0001" : "0000");
const connect = () => dialRaw(phones.network, invitation.address);

async function knock(details) {
    const peer = await connect();
    const { code } = invitation;
    peer.say("hello", 0, { version: 1, token: TOKEN, code, clock: clock.now(), ...details });
    await clock.advance(1);
    return peer;
}

function expectRefused(peer, reason) {
    expect(peer.refusal()).toBe(reason);
    expect(peer.closed).toBe(true);
}

describe("at the door", () => {
    test("a wrong code is refused, and the guest does not try it again", async () => {
        const { guest, network } = phones;
        await guest.pairing().join({ ...invitation, code: wrongCode() });
        await clock.advance(60_000);
        expect(guest.pairing()).toMatchObject({ link: "unpaired", problem: "code" });
        expect(network.recording).toHaveLength(2);
        await guest.pairing().join(invitation);
        await phones.synced();
        expect(guest.pairing().problem).toBeNull();
    });

    test("five wrong codes, over any connections, replace the code and pause for ten seconds", async () => {
        const codes = new Set();
        for (let round = 0; round < 3; round += 1) {
            for (let tries = 1; tries < 5; tries += 1) {
                expectRefused(await knock({ code: wrongCode() }), "code");
            }
            expectRefused(await knock({ code: wrongCode() }), "paused");
            invitation.code = host.pairing().code;
            codes.add(invitation.code);
            await clock.advance(9900);
            expectRefused(await knock(), "paused");
            await clock.advance(100);
            expect(host.pairing().paused).toBe(false);
        }
        expect(codes.size).toBeGreaterThan(1);
        expect((await knock()).heard[0].payload.pairingId).toHaveLength(32);
    });

    test("one connection gets one guess", async () => {
        const peer = await connect();
        const guess = (code) => ({ version: 1, token: TOKEN, code, clock: 0 });
        const lines = [wrongCode(), invitation.code].map((code) =>
            JSON.stringify({ type: "hello", seq: 0, payload: guess(code) }),
        );
        peer.write(`${lines.join("\n")}\n`);
        await clock.advance(1);
        expect(peer.heard).toHaveLength(1);
        expect(host.pairing().link).toBe("unpaired");
    });

    test("another version is told to update, whatever shape its hello has", async () => {
        expectRefused(await knock({ version: 2, token: { anything: true } }), "version");
    });

    test("a guest whose first answer was lost gets the same pairing", async () => {
        const first = await knock();
        const second = await knock();
        expect(first.closed).toBe(true);
        expect(second.heard[0].payload.pairingId).toBe(first.heard[0].payload.pairingId);
    });

    test("a guest that never spoke again does not use up the invitation", async () => {
        await knock();
        await phones.guest.pairing().join(invitation);
        await phones.synced();
        expectRefused(await knock({ code: null }), "stale");
    });

    test("a third phone is turned away even with the code, and the pair stays linked", async () => {
        await phones.pair();
        const third = await openPhone({ clock, localNetwork: phones.network.join() });
        await third.pairing().join(invitation);
        await clock.advance(30_000);
        expect(third.pairing()).toMatchObject({ link: "unpaired", problem: "taken" });
        expect(third.game().game.rosters.theirs).toBeNull();
        expect(host.pairing()).toMatchObject({ link: "connected", problem: null });
        await third.close();
    });

    test("a stale token is refused, and the pair stays linked", async () => {
        await phones.pair();
        const peer = await knock({ token: OTHER_TOKEN, code: null });
        expectRefused(peer, "stale");
        expect(peer.heard).toHaveLength(1);
        expect(host.pairing().link).toBe("connected");
    });

    test("a connection with no whole hello in five seconds is closed, even if it trickles", async () => {
        const peer = await connect();
        for (let second = 0; second < 4; second += 1) {
            peer.write(" ");
            await clock.advance(1200);
        }
        expect(peer.closed).toBe(false);
        await clock.advance(300);
        expect(peer).toMatchObject({ closed: true, heard: [] });
    });

    test("a crowd of idle connections does not keep the guest out", async () => {
        const crowd = await Promise.all(Array.from({ length: 30 }, connect));
        await phones.guest.pairing().join(invitation);
        await clock.advance(100);
        expect(host.pairing().link).toBe("connected");
        expect(crowd.filter(({ closed }) => !closed).length).toBeLessThanOrEqual(8);
    });

    test.each([
        ["a web request", "GET / HTTP/1.1\r\n\r\n", "malformed"],
        ["bytes that are not text", Uint8Array.of(0, 255, 254, 10), "malformed"],
        ["null", "null\n", "malformed"],
        ["deep nesting", `${"[".repeat(30_000)}${"]".repeat(30_000)}\n`, "malformed"],
        ["a fifth type", '{"type":"ping","seq":1,"payload":{}}\n', "malformed"],
        [
            "a play before any hello",
            '{"type":"recall","seq":1,"payload":{"number":1,"at":1}}\n',
            "malformed",
        ],
        ["an endless line", "x".repeat(64 * 1024 + 1), "limit"],
    ])("%s is refused, and the host goes on waiting", async (_, text, reason) => {
        const peer = await connect();
        peer.write(text);
        await clock.advance(1);
        expectRefused(peer, reason);
        expect(host.pairing()).toMatchObject({ problem: null, code: invitation.code });
    });
});

describe("once let in", () => {
    const player = (index) => ({
        key: `k${index}`,
        jersey: `${index}`,
        firstName: "Al",
        playing: true,
    });
    const roster = (count, first = 0) => ({
        name: "Owls",
        minPlays: 8,
        playersPerSide: 11,
        players: Array.from({ length: count }, (_, index) => player(first + index)),
    });
    const play = (edits) => ({
        number: 1,
        at: 1,
        quarter: null,
        marks: { ours: ["k0"], theirs: [] },
        addedAfter: null,
        placedAt: null,
        ...edits,
    });
    const marks = (ours, theirs = []) => play({ marks: { ours, theirs } });
    let peer;
    let beat;

    beforeEach(async () => {
        peer = await knock();
        beat = { ...peer.heard[0].payload, sent: 1 };
        peer.say("hello", 0, beat);
        peer.say("roster", 1, roster(3));
        await clock.advance(1);
        expect(host.pairing().caughtUp).toBe(true);
    });

    test.each([
        ["play a billion", "play", play({ number: 1e9 }), "limit"],
        ["a play that skips a number", "play", play({ number: 2 }), "malformed"],
        ["play minus one", "play", play({ number: -1 }), "malformed"],
        ["half a play", "play", play({ number: 0.5 }), "malformed"],
        ["a time past the end of the world", "play", play({ at: 1e300 }), "malformed"],
        ["a play added after itself", "play", play({ addedAfter: 1 }), "malformed"],
        ["a player marked twice", "play", marks(["k0", "k0"]), "malformed"],
        ["a player that it never listed", "play", marks(["k9"]), "malformed"],
        ["a player that we never listed", "play", marks([], ["k0"]), "malformed"],
        ["a recall of no play", "recall", { number: 1, at: 1, reason: null }, "malformed"],
        ["201 players", "roster", roster(201), "limit"],
        ["201 players over two rosters", "roster", roster(198, 3), "limit"],
        [
            "a jersey worn twice",
            "roster",
            { ...roster(0), players: [player(1), { ...player(1), key: "x" }] },
            "malformed",
        ],
        ["a minimum of a million", "roster", { ...roster(3), minPlays: 1e6 }, "malformed"],
        [
            "a team name that never ends",
            "roster",
            { ...roster(3), name: "x".repeat(5000) },
            "malformed",
        ],
    ])(
        "%s ends the link with a message, and nothing of it is kept",
        async (_, type, payload, reason) => {
            peer.say(type, 2, payload);
            await clock.advance(1);
            expectRefused(peer, reason);
            expect(host.pairing()).toMatchObject({ link: "disconnected", problem: reason });
            expect(await host.app.database.all("SELECT seq FROM received_messages")).toEqual([
                { seq: 1 },
            ]);
            expect(host.game().game.rosters.theirs.players).toHaveLength(3);
        },
    );

    test.each([
        [{ stored: 99 }, "malformed"],
        [{ sent: 5001 }, "limit"],
        [{ clock: -1e20 }, "malformed"],
        [{ pairingId: OTHER_TOKEN }, "stale"],
    ])("a heartbeat with %j ends the link", async (edits, reason) => {
        peer.say("hello", 0, { ...beat, ...edits });
        await clock.advance(1);
        expectRefused(peer, reason);
    });

    test("5,000 messages are stored, and one more ends the link", async () => {
        const line = (seq) => JSON.stringify({ type: "play", seq, payload: play({ at: seq }) });
        peer.write(Array.from({ length: 5000 }, (_, index) => `${line(index + 2)}\n`).join(""));
        await clock.advance(1);
        expectRefused(peer, "limit");
        expect(host.pairing().peer.plays).toMatchObject([{ at: 5000 }]);
    });

    test("repeats are ignored, and nothing is taken after a gap", async () => {
        peer.say("play", 2, play());
        peer.say("play", 2, play({ at: 99 }));
        peer.say("play", 4, play({ number: 2 }));
        await clock.advance(1);
        expect(host.pairing()).toMatchObject({ caughtUp: false, peer: { plays: [{ at: 1 }] } });
    });
});

test.each([
    ["garbage", "<html>\n", "malformed"],
    [
        "a reason from a later version",
        '{"type":"hello","seq":0,"payload":{"refusal":"new"}}\n',
        "version",
    ],
])("a guest that is answered with %s stops, and has sent no roster", async (_, answer, problem) => {
    const { guest, network } = phones;
    const stranger = network.join();
    const calls = [];
    const { port } = await stranger.listen({
        port: 0,
        onChannel(channel) {
            calls.push(rawPeer(channel));
            calls.at(-1).write(answer);
        },
    });
    await guest.pairing().join({ address: `${stranger.address}:${port}`, code: "1234" });
    await clock.advance(60_000);
    expect(guest.pairing()).toMatchObject({ link: "unpaired", problem });
    expect(calls).toHaveLength(1);
    expect(calls[0].heard.filter(({ type }) => type !== "hello")).toEqual([]);
});
