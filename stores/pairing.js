import { createStore } from "zustand/vanilla";

/**
 * The link of the open game.
 *
 * - `link`: "unpaired", "connected" or "disconnected".
 * - `caughtUp`: connected, and every message that the peer is known to have sent is stored here.
 * - `role`: "host", "guest", or null before pairing.
 * - `clockOffset`: milliseconds to add to the peer's clock to get ours. The two phones' offsets
 *   are exact negatives.
 * - `peer`: `{ gameId, plays, startedAt, ended }` once the open game's stored messages are loaded,
 *   else null. `plays` are shaped as a game's, with times on the peer's clock and `marks` turned
 *   to our side (`marks.ours` is the peer's count of our players). Unchanged plays keep their
 *   identity.
 */
export function createPairingStore(_dependencies) {
    return createStore(() => ({
        link: "unpaired",
        caughtUp: false,
        role: null,
        clockOffset: 0,
        peer: null,
        /** The outgoing messages of a tap, as statements for the tap's own transaction. */
        statementsFor: (_before, _after) => [],
        close: async () => {},
    }));
}
