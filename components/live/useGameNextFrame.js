import { useSyncExternalStore } from "react";

import { useStores } from "@/stores/hooks";

const waiting = new Set();

function renderWaiting() {
    const due = [...waiting];
    waiting.clear();
    for (const render of due) render();
}

function renderNextFrame(render) {
    // The outer callback runs before this frame is painted, and the inner one before the next.
    if (waiting.size === 0) requestAnimationFrame(() => requestAnimationFrame(renderWaiting));
    waiting.add(render);
}

/** As `useGame`, but it leaves a tap's first frame to the scoreboard and the tiles' lights. */
export default function useGameNextFrame(selector) {
    const { game } = useStores();
    const subscribe = (render) => game.subscribe(() => renderNextFrame(render));
    return useSyncExternalStore(subscribe, () => selector(game.getState()));
}
