import { memoryNetwork } from "./network";
import { sqliteConnection } from "./sqliteConnection";
import { addTeam, openTestApp } from "./testApp";
import { virtualClock } from "./virtualClock";

/**
 * A phone with a team and a paired game in setup: `{ app, gameId, players, localNetwork, ... }`.
 * `skew` sets its clock ahead. Without a `file`, its database is in memory, and outlives restarts.
 */
export async function openPhone({ clock, localNetwork, skew = 0, file, team, game, ...device }) {
    const memory = file ? null : sqliteConnection(":memory:");
    const wakers = new Set();
    const launch = () =>
        openTestApp({
            file,
            ...(memory && { connect: async () => ({ ...memory, closeAsync: async () => {} }) }),
            localNetwork,
            timers: clock,
            now: () => clock.now() + skew,
            onForeground(listener) {
                wakers.add(listener);
                return () => wakers.delete(listener);
            },
            ...device,
        });

    const app = await launch();
    const { teamId, players } = await addTeam(app, team);
    const minPlays = team?.minPlays ?? 8;
    const input = { opponent: "Eagles", date: "2027-09-11", minPlays, paired: true, ...game };
    const gameId = await app.game.getState().create(teamId, input);

    const phone = {
        app,
        gameId,
        teamId,
        players,
        localNetwork,
        game: () => phone.app.game.getState(),
        pairing: () => phone.app.pairing.getState(),
        comeToFront: () => wakers.forEach((wake) => wake()),

        /** Snaps with the first so many of each roster on the field, or with these ids. */
        async snap({ ours = 11, theirs = 11 } = {}) {
            const { rosters } = phone.game().game;
            const ids = (wanted, roster) =>
                Array.isArray(wanted)
                    ? wanted
                    : (roster?.players ?? []).slice(0, wanted).map(({ id }) => id);
            const marks = { ours: ids(ours, rosters.ours), theirs: ids(theirs, rosters.theirs) };
            await phone.game().setField({ marks });
            await phone.game().snap();
        },

        /** Quits the app, awaits `meanwhile`, and opens the game in a new `phone.app`. */
        async restart(meanwhile = () => {}) {
            await phone.app.close();
            await meanwhile();
            phone.app = await launch();
            await phone.game().open(gameId);
        },

        async close() {
            await phone.app.close();
            await memory?.closeAsync();
        },
    };
    return phone;
}

/**
 * The Hawks' phone (`host`) and the Eagles' (`guest`) on one network, not yet paired. `host` and
 * `guest` in the options go to `openPhone`. Time is virtual unless `clock` is the real one.
 */
export async function twoPhones({ clock = virtualClock(), ...options } = {}) {
    const network = options.network ?? memoryNetwork({ clock });
    const open = (name, opponent, { team, game, ...rest } = {}) =>
        openPhone({
            clock,
            localNetwork: network.join(),
            team: { name, ...team },
            game: { opponent, ...game },
            ...rest,
        });
    const host = await open("Hawks", "Eagles", options.host);
    const guest = await open("Eagles", "Hawks", options.guest);

    function holdsRecordOf(phone, other) {
        const { caughtUp, peer } = phone.pairing();
        const { plays, startedAt, state } = other.game().game;
        const sameMarks = (copy, { marks }) =>
            `${copy.marks.ours}|${copy.marks.theirs}` === `${marks.theirs}|${marks.ours}`;
        const same = (copy, play) => copy?.status === play.status && sameMarks(copy, play);
        if (phone.game().game.state === "locked") return phone.pairing().link === "connected";
        return (
            caughtUp &&
            peer.startedAt === startedAt &&
            peer.ended === (state === "ended" || state === "locked") &&
            plays.every((play, index) => same(peer.plays[index], play))
        );
    }

    /** Waits until each phone holds the other's plays, and knows whether it has ended. */
    const synced = () =>
        clock.until(() => holdsRecordOf(host, guest) && holdsRecordOf(guest, host));

    /** Has the host show its code. Resolves to the `{ address, code }` that a guest types. */
    async function invite() {
        await host.pairing().host();
        await clock.until(() => host.pairing().address);
        const { address, code } = host.pairing();
        return { address, code };
    }

    async function pair() {
        await guest.pairing().join(await invite());
        await synced();
    }

    async function close() {
        await guest.close();
        await host.close();
    }

    return { clock, network, host, guest, invite, pair, synced, close };
}

/** As `twoPhones`, paired and with both games started. */
export async function pairedPhones(options) {
    const phones = await twoPhones(options);
    await phones.pair();
    await phones.host.game().start();
    await phones.guest.game().start();
    await phones.synced();
    return phones;
}
