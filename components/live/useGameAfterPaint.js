import { useSyncExternalStore } from "react";

import { useStores } from "@/stores/hooks";

// Long enough for a slow phone to paint a tap, and too short for a finger to reach another tile.
const DELAY_MS = 100;

const waiting = new Set();
let timer = null;

/** Renders whatever is waiting, without the delay. */
export function catchUp() {
    clearTimeout(timer);
    timer = null;
    for (const render of waiting) render();
    waiting.clear();
}

/** As `useGame`, for what only a screen reader uses: it renders once the change has been painted. */
export function useGameAfterPaint(selector) {
    const { game } = useStores();
    const subscribe = (render) =>
        game.subscribe(() => {
            waiting.add(render);
            timer ??= setTimeout(catchUp, DELAY_MS);
        });
    return useSyncExternalStore(subscribe, () => selector(game.getState()));
}
