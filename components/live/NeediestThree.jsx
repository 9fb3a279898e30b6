import { useShallow } from "zustand/react/shallow";

import { useGame } from "@/stores/hooks";

import NeedsChip from "./NeedsChip";
import NeedsSummary from "./NeedsSummary";
import { neediestFirst } from "./playerState";

export default function NeediestThree({ side, disabled }) {
    const players = useGame(useShallow((state) => neediestFirst(state, side).slice(0, 3)));
    if (players.length === 0) return <NeedsSummary side={side} />;
    return players.map((player) => (
        <NeedsChip key={player.id} side={side} player={player} disabled={disabled} />
    ));
}
