import { pairedPhones } from "./pairedApps";
import { virtualClock } from "./virtualClock";

const BETWEEN_PLAYS_MS = 45_000;

/** What the host can get wrong on one play. The guest always counts 11 and 11. */
const SLIPS = {
    ourShort: ({ host, guest }) => Promise.all([host.snap({ ours: 10 }), guest.snap()]),
    missed: ({ guest }) => guest.snap(),
    extra: ({ host }) => host.snap(),
    async swapped({ host, guest }) {
        const theirs = guest.players.slice(1, 12).map(({ id }) => id);
        await Promise.all([host.snap({ theirs }), guest.snap()]);
    },
    async recalled({ host, guest }) {
        await Promise.all([host.snap(), guest.snap()]);
        await host.game().recall({ number: host.game().game.plays.length, reason: "Penalty" });
    },
};

const noSlip = ({ host, guest }) => Promise.all([host.snap(), guest.snap()]);

/** Runs one play for each of `slips` (null for none), and lets every wait run out. */
export async function runSlips(phones, slips) {
    for (const slip of slips) {
        await (slip ? SLIPS[slip] : noSlip)(phones);
        await phones.clock.advance(BETWEEN_PLAYS_MS);
    }
}

/** Leaves in `file` the host's phone of an hour-old paired game with these slips, still live. */
export async function saveGameWithSlips(file, slips, options = {}) {
    const clock = virtualClock(Date.now() - 3_600_000);
    const phones = await pairedPhones({ ...options, clock, host: { ...options.host, file } });
    await phones.host.app.settings.getState().finishTour();
    await runSlips(phones, slips);
    await phones.close();
}
