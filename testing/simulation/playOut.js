import { memoryNetwork } from "../network";
import { pairedPhones } from "../pairedApps";
import { inventPlayers } from "../testApp";
import { virtualClock } from "../virtualClock";
import { diceFor } from "./dice";
import { PHONES, ROSTER_SIZE } from "./script";

const LONG_ENOUGH_MS = 300_000;

const otherPhone = (name) => (name === "host" ? "guest" : "host");

function eventsOf({ taps, mishaps }) {
    const tapped = PHONES.flatMap((phone) =>
        taps[phone].flatMap((tap) => [
            { type: "snap", at: tap.at, phone, tap },
            ...(tap.recallAt ? [{ type: "recall", at: tap.recallAt, phone, tap }] : []),
        ]),
    );
    return [...tapped, ...mishaps].sort((a, b) => a.at - b.at);
}

async function openPhones(script, buzzes) {
    const clock = virtualClock();
    const { random } = diceFor(`${script.seed} network`);
    const network = memoryNetwork({ clock, random, ...script.conditions });
    network.recording = null;
    const phoneOf = (name) => ({
        skew: script.skews[name],
        team: { players: inventPlayers(ROSTER_SIZE) },
        haptics: { tick() {}, thump() {}, warn: () => (buzzes[name] += 1) },
    });
    return pairedPhones({ clock, network, host: phoneOf("host"), guest: phoneOf("guest") });
}

/**
 * Plays a script on two whole apps over the real protocol, in virtual time. Resolves to what each
 * phone holds once synced, and to what is left after one of them has settled every difference.
 */
export async function playOut(script) {
    const buzzes = { host: 0, guest: 0 };
    const phones = await openPhones(script, buzzes);
    const { clock, network } = phones;
    const comparison = (name) => phones[name].app.comparison.getState();
    const idsOf = (team, places) => places.map((place) => phones[team].players[place].id);

    const actions = {
        snap: ({ phone, tap: { teams } }) =>
            phones[phone].snap({
                ours: idsOf(phone, teams[phone]),
                theirs: idsOf(otherPhone(phone), teams[otherPhone(phone)]),
            }),
        recall: ({ phone, tap }) => phones[phone].game().recall({ number: tap.number }),
        restart: ({ phone }, lull) => phones[phone].restart(() => clock.advance(lull >> 1)),
        drop: network.drop,
        restore: network.restore,
        reset: network.reset,
    };

    async function quietDown() {
        const isQuiet = (name) =>
            phones[name].pairing().caughtUp &&
            comparison(name).differences.every(({ waiting }) => !waiting);
        await phones.synced();
        await clock.advance(100);
        await clock.until(() => PHONES.every(isQuiet), LONG_ENOUGH_MS);
        await clock.advance(100);
    }

    const kickOff = clock.now();
    const events = eventsOf(script);
    for (const [index, event] of events.entries()) {
        await clock.advance(Math.max(0, kickOff + event.at - clock.now()));
        await actions[event.type](event, (events[index + 1] ?? event).at - event.at);
    }
    await quietDown();

    const holdings = (name) => ({
        players: phones[name].players,
        plays: phones[name].game().game.plays,
        copies: phones[name].pairing().peer.plays,
        differences: comparison(name).differences,
        buzzes: buzzes[name],
    });
    const synced = { host: holdings("host"), guest: holdings("guest") };

    const settler = diceFor(`${script.seed} settler`).pick(PHONES);
    // A play that is counted again may then need its players corrected: two steps at most.
    for (let left = 2 * synced[settler].differences.length; left > 0; left -= 1) {
        const [first] = comparison(settler).differences;
        if (first) await comparison(settler).settle([first.key]);
    }
    await quietDown();
    const unsettled = PHONES.flatMap((name) => comparison(name).differences).length;
    await phones.close();
    return { ...synced, unsettled };
}
