import { Buffer } from "buffer";

import { MAX_WRONG_CODES, PAUSE_MS } from "./limits";
import { Breach } from "./problems";
import { createAlarm } from "./timing";

/** Keeps the host's code. Wrong guesses count together, over any number of connections. */
export function createDoorman({ randomBytes, timers, onChange }) {
    const pause = createAlarm(timers);
    const draw = () =>
        String(Buffer.from(randomBytes(4)).readUInt32BE(0) % 10_000).padStart(4, "0");
    let code = draw();
    let wrongCodes = 0;
    let paused = false;

    function setPaused(value) {
        paused = value;
        onChange();
    }

    return {
        view: () => ({ code, paused }),
        stop: pause.clear,

        /** Throws a Breach unless `guess` lets a new phone in. */
        check(guess) {
            if (paused) throw new Breach("paused");
            if (guess === code) return;
            wrongCodes += 1;
            if (wrongCodes < MAX_WRONG_CODES) throw new Breach("code");
            wrongCodes = 0;
            code = draw();
            pause.set(PAUSE_MS, () => setPaused(false));
            setPaused(true);
            throw new Breach("paused");
        },
    };
}
