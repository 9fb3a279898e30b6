import { GREETING_MS, SILENCE_MS } from "./limits";
import { lineReader } from "./lines";
import { decode, encode, hello } from "./messages";
import { Breach } from "./problems";
import { createAlarm } from "./timing";

/**
 * Checked messages over a channel of bytes. A dead socket often reports nothing, so the wire closes
 * itself when no message comes in time.
 *
 * `onMessage` may throw a Breach. `onEnd(reason)` is called once, however the wire closes, with a
 * reason if either phone refused the other. `handOver` swaps both for another pair.
 */
export function openWire(channel, timers, firstHandlers) {
    const deadline = createAlarm(timers);
    let handlers = firstHandlers;
    let isOpen = true;

    function end(reason) {
        if (!isOpen) return;
        isOpen = false;
        deadline.clear();
        channel.close();
        handlers.onEnd(reason);
    }

    const close = () => end(null);

    function send(message) {
        if (isOpen) channel.send(encode(message));
    }

    function refuse(reason) {
        send(hello({ refusal: reason }));
        end(reason);
    }

    const read = lineReader((line) => {
        if (!isOpen) return;
        const message = decode(line);
        deadline.set(SILENCE_MS, close);
        if (message.kind === "refusal") end(message.payload.refusal);
        else handlers.onMessage(message);
    });

    /** Runs `work`, and refuses the peer if it finds a Breach. */
    function guard(work) {
        try {
            if (isOpen) work();
        } catch (error) {
            if (!(error instanceof Breach)) throw error;
            refuse(error.reason);
        }
    }

    deadline.set(GREETING_MS, close);
    channel.listen({ onBytes: (bytes) => guard(() => read(bytes)), onClose: close });

    return {
        send,
        close,
        isOpen: () => isOpen,
        handOver(nextHandlers, firstMessage) {
            handlers = nextHandlers;
            if (firstMessage) guard(() => handlers.onMessage(firstMessage));
        },
    };
}
