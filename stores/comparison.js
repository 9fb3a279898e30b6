import { createStore } from "zustand/vanilla";

/**
 * How the open game's two records compare.
 *
 * - `banner`: null, or `{ title, detail }` for the first difference that is not set aside.
 * - `progress`: null, or a short line for the status row, such as "In step through #12".
 * - `verdict`: null in a solo game, else `{ line, notes }` (strings) for the summary and reports.
 */
export function createComparisonStore(_dependencies) {
    return createStore(() => ({
        banner: null,
        progress: null,
        verdict: null,
        /** Whatever must be stored with a tap, such as the verdict when the game is locked. */
        statementsFor: (_before, _after) => [],
        close: async () => {},
    }));
}
