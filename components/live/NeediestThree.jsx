import { useGame } from "@/stores/hooks";

import NeedsChip from "./NeedsChip";
import NeedsSummary from "./NeedsSummary";

export default function NeediestThree({ side, disabled }) {
    const short = useGame((state) => state.short[side]);
    if (short.length === 0) return <NeedsSummary side={side} />;
    return short
        .slice(0, 3)
        .map((entry) => (
            <NeedsChip key={entry.player.id} side={side} disabled={disabled} {...entry} />
        ));
}
