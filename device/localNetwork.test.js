import { addressText } from "@/pairing/addresses";
import { air } from "@/testing/nativeDiscovery";
import { killServers, radio, resetConnections } from "@/testing/nativeSockets";
import { twoPhones } from "@/testing/pairedApps";
import { rawPeer } from "@/testing/rawPeer";
import { scratchFile } from "@/testing/scratch";
import { realClock } from "@/testing/virtualClock";

import localNetwork from "./localNetwork";
import NetInfo from "./netInfo";

// Two whole apps, each with its own SQLite file, over real TCP and both libraries' JS layers.
const { until } = realClock;
let phones;
let host;
let guest;

beforeEach(async () => {
    NetInfo.fetch.mockResolvedValue({ type: "wifi", details: { ipAddress: "127.0.0.1" } });
    const phone = () => ({ localNetwork, file: scratchFile() });
    phones = await twoPhones({ clock: realClock, host: phone(), guest: phone() });
    ({ host, guest } = phones);

    const { code } = await phones.invite();
    await guest.pairing().search();
    await until(() => guest.pairing().nearby.length > 0);
    await guest.pairing().join({ address: addressText(guest.pairing().nearby[0]), code });
    await phones.synced();
    for (const each of [host, guest]) await each.game().start();
});

afterEach(async () => {
    await phones.close();
    await until(() => air.ours.size === 0);
});

const bannerOf = (phone) => phone.app.comparison.getState().banner;

test("Pairing mismatch", async () => {
    await host.snap();
    await guest.snap();
    await phones.synced();
    expect([host, guest].map(bannerOf)).toEqual([null, null]);

    await host.snap({ theirs: 10 });
    await guest.snap();
    await until(() => bannerOf(host) && bannerOf(guest));
    for (const phone of [host, guest]) {
        expect(bannerOf(phone).title).toBe("Counts differ on play #2");
        expect(phone.game().tally.playsRun).toBe(2);
    }
});

test("names survive a link that delivers a few bytes at a time", async () => {
    radio.chunkBytes = 3;
    await host.game().addLateArrival({ jersey: "99", firstName: "Zoë🦅", lastName: "Łuk" });
    const last = () => guest.game().game.rosters.theirs.players.at(-1);
    await until(() => last().jersey === "99");
    expect(last()).toMatchObject({ firstName: "Zoë🦅", lastName: "Ł." });
});

test("the phones catch up after dead sockets, a dead server and a restart of each", async () => {
    killServers();
    resetConnections();
    await host.snap();
    await guest.snap();
    host.comeToFront();
    await phones.synced();

    await host.restart(() => guest.snap());
    await guest.restart(() => host.snap());
    await phones.synced();
    expect([host, guest].map((phone) => phone.pairing().peer.plays.length)).toEqual([2, 2]);
});

test("a third phone hears why it is turned away", async () => {
    const port = Number(host.pairing().address.split(":")[1]);
    const third = rawPeer(await localNetwork.dial({ host: "127.0.0.1", port }));
    third.say("hello", 0, { version: 1, token: "c".repeat(32), code: "1234", clock: 0 });
    await until(() => third.closed);
    expect(third.refusal()).toBe("taken");
    expect(host.pairing().link).toBe("connected");
});
