import { SIDES } from "../game/setup";
import { WAIT_MS } from "./timeline";

// A link that has been silent for longer than this is down.
const LONGEST_SILENCE_MS = 10_000;

const sinceHeard = (elapsed) => Math.max(0, Math.min(LONGEST_SILENCE_MS, elapsed));

/**
 * The 30 connected seconds that each tap and recall gets before it can be a difference. A dead link
 * says nothing at first, so time counts only once a heartbeat has proved that the link was up.
 */
export function createWait() {
    const seen = { ours: [], theirs: [] };
    // By play number, the connected time at which its wait is over.
    const fresh = { ours: new Map(), theirs: new Map() };
    let connectedFor = 0;
    let heardAt = null;

    function release(isOver) {
        let released = false;
        for (const deadlines of SIDES.map((side) => fresh[side])) {
            for (const [number, deadline] of deadlines) {
                if (isOver(deadline)) released = deadlines.delete(number);
            }
        }
        return released;
    }

    return {
        fresh,

        /** Starts the wait of each play that is new, newly recalled or counted again. */
        see(side, plays, now, hasWaited = () => false) {
            if (plays === seen[side]) return;
            const deadline = connectedFor + sinceHeard(now - (heardAt ?? now)) + WAIT_MS;
            plays.forEach((play, index) => {
                if (play.status === seen[side][index]?.status || hasWaited(play)) return;
                fresh[side].set(play.number, deadline);
            });
            seen[side] = plays;
        },

        /** A heartbeat has come, which was sent at `sentAt` on our clock. */
        hear(sentAt, now) {
            const at = now - sinceHeard(now - sentAt);
            connectedFor += sinceHeard(at - (heardAt ?? at));
            heardAt = at;
        },

        pause() {
            heardAt = null;
        },

        /** Each ends waits, and says whether there were any to end. */
        releaseDue: () => release((deadline) => deadline <= connectedFor),
        releaseAll: () => release(() => true),
    };
}

const touchedAt = (play) => play.recalledAt ?? play.at;

/**
 * For records just loaded, by phone: whether a play has had its wait. One of ours has, only if
 * their record is known to reach past it, since we may have gone on tapping with the link down.
 */
export function waitedBeforeLoading({ peer, clockOffset }, now) {
    const theirLatest = Math.max(...peer.plays.map(touchedAt)) + clockOffset;
    const knownUntil = peer.ended ? now : theirLatest;
    return {
        ours: (play) => knownUntil - touchedAt(play) > WAIT_MS,
        theirs: (play) => now - (touchedAt(play) + clockOffset) > WAIT_MS,
    };
}
