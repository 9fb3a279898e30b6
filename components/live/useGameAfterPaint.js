import { useSyncExternalStore } from "react";

import { useStores } from "@/stores/hooks";

const waiting = new Set();

function renderWaiting() {
    const due = [...waiting];
    waiting.clear();
    for (const render of due) render();
}

function renderAfterPaint(render) {
    // A frame's callback runs just before its paint, and a timer set there just after.
    if (waiting.size === 0) requestAnimationFrame(() => setTimeout(renderWaiting));
    waiting.add(render);
}

/** As `useGame`, but it leaves a tap's first frame to the scoreboard and the tiles' lights. */
export default function useGameAfterPaint(selector) {
    const { game } = useStores();
    const subscribe = (render) => game.subscribe(() => renderAfterPaint(render));
    return useSyncExternalStore(subscribe, () => selector(game.getState()));
}
