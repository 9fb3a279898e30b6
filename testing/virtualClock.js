import { setImmediate } from "node:timers";

const settle = () => new Promise(setImmediate);

/** Time that passes only when told to. It serves as an app's `timers`, and gives its `now`. */
export function virtualClock(start = Date.UTC(2027, 8, 11, 14)) {
    let time = start;
    // Soonest first, and in the order set among equals.
    const queue = [];

    /** Rings each timer that is due by `end`, letting promises settle after each. */
    async function runTo(end, isDone = () => false) {
        await settle();
        while (!isDone() && queue[0]?.at <= end) {
            const { at, ring } = queue.shift();
            time = at;
            ring();
            await settle();
        }
    }

    return {
        now: () => time,
        pending: () => queue.length,

        setTimeout(ring, delay = 0) {
            const timer = { at: time + Math.round(delay), ring };
            queue.splice(queue.findLastIndex(({ at }) => at <= timer.at) + 1, 0, timer);
            return timer;
        },

        clearTimeout(timer) {
            const index = queue.indexOf(timer);
            if (index >= 0) queue.splice(index, 1);
        },

        async advance(milliseconds) {
            const end = time + milliseconds;
            await runTo(end);
            time = end;
        },

        /** Lets time pass until `condition` holds, and fails if it does not `within` that time. */
        async until(condition, within = 60_000) {
            await runTo(time + within, condition);
            if (!condition()) throw new Error(`Never came true: ${condition}`);
        },
    };
}

/** The same waits on the real clock. */
export const realClock = {
    now: () => Date.now(),
    setTimeout: (ring, delay) => setTimeout(ring, delay),
    clearTimeout: (timer) => clearTimeout(timer),

    async until(condition, within = 60_000) {
        const end = Date.now() + within;
        while (!condition()) {
            if (Date.now() > end) throw new Error(`Never came true: ${condition}`);
            await new Promise((resolve) => setTimeout(resolve, 1));
        }
    },
};
