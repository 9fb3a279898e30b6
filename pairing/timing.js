/** Long enough for a tap to be painted first, and short enough that a banner seems instant. */
export const AFTER_PAINT_MS = 35;

/** One timer. Setting it again replaces what was set before. */
export function createAlarm(timers) {
    let timer = null;
    function clear() {
        if (timer !== null) timers.clearTimeout(timer);
        timer = null;
    }
    function set(delay, ring) {
        clear();
        timer = timers.setTimeout(ring, delay);
    }
    return { set, clear };
}

/** Runs `job` one at a time. Calls that come before a run has begun all share that run. */
export function inTurns(job) {
    let last = Promise.resolve();
    let waiting = false;
    return function run() {
        if (waiting) return last;
        waiting = true;
        const begin = () => {
            waiting = false;
            return job();
        };
        last = last.then(begin, begin);
        return last;
    };
}
