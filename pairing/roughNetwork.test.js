import * as fc from "fast-check";

import { memoryNetwork } from "@/testing/network";
import { pairedPhones } from "@/testing/pairedApps";
import { inventPlayers } from "@/testing/testApp";
import { virtualClock } from "@/testing/virtualClock";

const lastNumber = (phone) => phone.game().game.plays.length;

const MOVES = {
    snap: (phone, size) => phone.snap({ ours: 1 + (size % 11), theirs: size % 7 }),
    recall: (phone) => lastNumber(phone) > 0 && phone.game().recall({ number: lastNumber(phone) }),
    recount: (phone) => lastNumber(phone) > 0 && phone.game().recount({ number: 1 }),
    minimum: (phone, size) => phone.game().setMinimum({ minPlays: size % 20 }),
    restart: (phone) => phone.restart(),
    wake: (phone) => phone.comeToFront(),
    drop: (_, __, { network }) => network.drop(),
    restore: (_, __, { network }) => network.restore(),
    reset: (_, __, { network }) => network.reset(),
    wait: (_, size, { clock }) => clock.advance(size),
};

const step = fc.record({
    who: fc.constantFrom("host", "guest"),
    move: fc.constantFrom("snap", "snap", "wait", "wait", "restore", ...Object.keys(MOVES)),
    size: fc.nat(15_000),
});

const rows = (phone, table) =>
    phone.app.database.all(`SELECT seq, type, payload ->> 'number' FROM ${table} ORDER BY seq`);

async function playOut(steps, draws) {
    const clock = virtualClock();
    const random = () => draws.next().value / 1000;
    const network = memoryNetwork({ clock, random, delay: 1500, split: 0.4, repeat: 0.2 });
    const phones = await pairedPhones({ clock, network, guest: { skew: -90_000 } });
    const { host, guest } = phones;
    network.conditions.lose = 0.1;
    for (const { who, move, size } of steps) await MOVES[move](phones[who], size, phones);

    network.restore();
    network.conditions.lose = 0;
    await clock.advance(40_000);
    for (const [phone, other] of [
        [host, guest],
        [guest, host],
    ]) {
        expect(phone.pairing()).toMatchObject({ caughtUp: true, problem: null });
        expect(await rows(phone, "received_messages")).toEqual(await rows(other, "sent_messages"));
        expect(phone.game().game.rosters.theirs.minPlays).toBe(
            other.game().game.rosters.ours.minPlays,
        );
    }
    await phones.synced();
    expect(host.pairing().clockOffset + guest.pairing().clockOffset).toBe(0);
    await phones.close();
}

test("each message is stored once, in order, whatever the network and restarts do", () => {
    const draws = fc.noShrink(fc.noBias(fc.infiniteStream(fc.nat(999))));
    const steps = fc.array(step, { minLength: 20, maxLength: 60 });
    return fc.assert(fc.asyncProperty(steps, draws, playOut), { seed: 5, numRuns: 60 });
});

test("the largest roster, with the longest names, fits in a line", async () => {
    const players = inventPlayers(200).map((player) => ({ ...player, firstName: "語".repeat(40) }));
    const phones = await pairedPhones({
        host: { team: { players } },
        guest: { team: { players } },
    });
    await phones.host.snap({ ours: 200, theirs: 200 });
    await phones.synced();
    expect(phones.guest.pairing().peer.plays[0].marks.theirs).toHaveLength(200);
    await phones.close();
});
