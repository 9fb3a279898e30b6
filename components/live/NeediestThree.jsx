import { useShallow } from "zustand/react/shallow";

import NeedsChip from "./NeedsChip";
import NeedsSummary from "./NeedsSummary";
import { neediestFirst } from "./playerState";
import useGameAfterPaint from "./useGameAfterPaint";

export default function NeediestThree({ side, disabled }) {
    const players = useGameAfterPaint(
        useShallow((state) => neediestFirst(state, side).slice(0, 3)),
    );
    if (players.length === 0) return <NeedsSummary side={side} />;
    return players.map((player) => (
        <NeedsChip key={player.id} side={side} player={player} disabled={disabled} />
    ));
}
