/**
 * Saves taps one at a time, in the order made. A tap that fails to save holds its place, and the
 * later ones wait behind it, until a retry gets through: none is dropped or reordered.
 */
export function createTapQueue({ save, onSaved, onFailed }) {
    const waiting = [];
    let draining = null;

    async function drain() {
        while (waiting.length > 0) {
            try {
                await save(waiting[0]);
            } catch (error) {
                draining = null;
                onFailed({ label: waiting[0].label, count: waiting.length, cause: error.message });
                return false;
            }
            try {
                onSaved(waiting.shift());
            } catch (error) {
                // A listener's fault must not strand the taps behind this one.
                console.error(error);
            }
        }
        draining = null;
        return true;
    }

    /** Resolves true once every tap so far is saved, or false when one has failed. */
    function flush() {
        if (waiting.length === 0) return Promise.resolve(true);
        draining ??= drain();
        return draining;
    }

    return {
        flush,
        push(tap) {
            waiting.push(tap);
            return flush();
        },
    };
}
