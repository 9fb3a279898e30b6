import { refinedOffset } from "./clockOffset";
import { HEARTBEAT_MS } from "./limits";
import { hello } from "./messages";
import { Breach } from "./problems";
import { createAlarm } from "./timing";

/**
 * One connection between paired phones: heartbeats, and each side's messages in order.
 * `welcome` is the host's first heartbeat, which a guest has already read.
 */
export function startSession({ wire, welcome, ledger, now, timers, onChange, onEnd }) {
    const heartbeat = createAlarm(timers);
    let peerBeat = null;
    let lag = null;
    let peerSent = 0;
    let written = 0;
    let announcedState = null;
    let lastTick = { written: 0, peerBeat: null };

    function sendBeat() {
        const { pairing, peer, outbox, told } = ledger;
        announcedState = told.state;
        wire.send(
            hello({
                pairingId: pairing.id,
                stored: peer.seq,
                sent: outbox.length,
                clock: now(),
                lag,
                offset: pairing.clockOffset,
                startedAt: told.startedAt,
                ended: told.state === "ended" || told.state === "locked",
                locked: told.state === "locked",
            }),
        );
    }

    function notePeer() {
        if (ledger.told.state === "locked") return;
        // An end counts only with every play before it, or the last ones would look missed.
        const peerEnded = peerBeat.ended && peerBeat.sent === ledger.peer.seq;
        ledger.note({ peerStartedAt: peerBeat.startedAt, peerEnded });
    }

    /** Brings the peer up to date with the ledger, and the ledger with the peer's heartbeat. */
    function sync() {
        if (announcedState !== ledger.told.state) sendBeat();
        if (!peerBeat) return;
        notePeer();
        if (peerBeat.locked) return;
        const unsent = ledger.outbox.slice(written);
        written += unsent.length;
        unsent.forEach(wire.send);
    }

    function tick() {
        heartbeat.set(HEARTBEAT_MS, tick);
        // The peer has spoken since a tick ago, and still lacks what had been written by then.
        if (peerBeat !== lastTick.peerBeat && peerBeat.stored < lastTick.written) {
            written = peerBeat.stored;
        }
        ledger.refresh();
        sendBeat();
        sync();
        lastTick = { written, peerBeat };
    }

    function agreeOnClocks(beat) {
        lag = now() - beat.clock;
        if (ledger.told.state === "locked") return;
        const { role, clockOffset } = ledger.pairing;
        const agreed =
            role === "host" ? refinedOffset(clockOffset, lag, beat.lag) : 0 - beat.offset;
        ledger.note({ clockOffset: agreed });
        if (role === "host" && agreed !== clockOffset) sendBeat();
    }

    function onBeat(beat) {
        if (beat.pairingId !== ledger.pairing.id) throw new Breach("stale");
        if (beat.stored > ledger.outbox.length) throw new Breach("malformed");
        written = Math.max(written, beat.stored);
        peerSent = Math.max(peerSent, beat.sent);
        peerBeat = beat;
        agreeOnClocks(beat);
        sync();
        onChange();
    }

    function onMessage(message) {
        if (message.kind === "beat") onBeat(message.payload);
        if (message.type === "hello") return;
        const followsGap = message.seq > peerSent + 1;
        peerSent = Math.max(peerSent, message.seq);
        ledger.receive(message);
        if (followsGap) onChange();
    }

    return {
        begin() {
            const stop = (reason) => {
                heartbeat.clear();
                onEnd(reason);
            };
            tick();
            wire.handOver({ onMessage, onEnd: stop }, welcome);
        },
        sync,
        view: () => ({
            connected: peerBeat !== null,
            caughtUp: peerBeat !== null && ledger.peer.seq >= peerSent,
            peerClock: peerBeat?.clock ?? null,
        }),
    };
}
