import { rosterMessage } from "./outgoing";
import { EMPTY_RECORD, withMessage, withNewMessage } from "./peerRecord";
import { inTurns } from "./timing";

const sameToPeer = (a, b) =>
    a.plays === b.plays && a.rosters.ours === b.rosters.ours && a.state === b.state;

/**
 * What one game's link keeps on `shelf`, which is its storage, and so outlives a connection.
 *
 * - `pairing`: null, or `{ id, role, token, host, port, clockOffset, peerStartedAt, peerEnded }`.
 * - `peer`: the other phone's record, as far as it is stored.
 * - `outbox`: our stored messages, with seq N at index N - 1.
 * - `told`: the latest game that has all its messages in `outbox`.
 */
export async function openLedger({ shelf, currentGame, onChange }) {
    const told = currentGame();
    const { pairing, received, sent } = await shelf.load();
    const peer = received.reduce(withMessage, EMPTY_RECORD);
    const ledger = { pairing, peer, outbox: sent, told };

    // `peer` plus the messages that are on their way to the shelf.
    let accepted = peer;
    let unsaved = [];

    const isLocked = () => currentGame().state === "locked";

    const saveReceived = inTurns(async () => {
        const record = accepted;
        const messages = unsaved.splice(0);
        if (messages.length === 0) return;
        try {
            await shelf.saveReceived(messages);
            ledger.peer = record;
        } catch {
            // Our heartbeat goes on saying that we lack them, so they come again.
            accepted = ledger.peer;
            unsaved = [];
        }
        onChange();
    });

    const readOutbox = inTurns(async () => {
        const game = currentGame();
        ledger.outbox.push(...(await shelf.sentAfter(ledger.outbox.length)));
        ledger.told = game;
    });

    return Object.assign(ledger, {
        /** Until the peer's first message is in, a pairing can still be dropped or replaced. */
        isFinal: () => accepted.seq > 0,

        /** Takes the next message in order. Repeats, and messages after a gap, are ignored. */
        receive(message) {
            if (isLocked() || message.seq !== accepted.seq + 1) return;
            accepted = withNewMessage(accepted, message, currentGame().rosters.ours.players);
            unsaved.push(message);
            saveReceived();
        },

        /** Picks up the messages of taps that were saved since. The next call makes up a failure. */
        refresh() {
            if (!ledger.pairing || sameToPeer(ledger.told, currentGame())) return;
            readOutbox().then(onChange, () => {});
        },

        async pair(details) {
            const made = { host: null, peerStartedAt: null, peerEnded: false, ...details };
            await shelf.savePairing(made, rosterMessage(currentGame()));
            ledger.pairing = made;
            await readOutbox();
        },

        async unpair() {
            await shelf.deletePairing();
            ledger.pairing = null;
        },

        /** Each of these facts is learnt again on the next connection, should its write fail. */
        note(facts) {
            const known = ledger.pairing;
            if (Object.keys(facts).every((name) => known[name] === facts[name])) return;
            ledger.pairing = { ...known, ...facts };
            if (!isLocked()) shelf.updatePairing(ledger.pairing).catch(() => {});
        },
    });
}
