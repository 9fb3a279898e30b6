import { useCallback } from "react";

import { useGame } from "@/stores/hooks";

import Loaded from "./Loaded";

/** Shows `children` while the game store holds this game. */
export default function OpenGame({ gameId, children }) {
    const open = useGame((state) => state.open);
    const ready = useGame((state) => state.game?.id === gameId);
    const load = useCallback(() => open(gameId), [open, gameId]);
    return (
        <Loaded title="Game" load={load} ready={ready}>
            {children}
        </Loaded>
    );
}
