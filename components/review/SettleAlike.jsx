import Button from "@/components/base/Button";
import { remedyForAlike } from "@/rules/comparison/settling";
import { useGame } from "@/stores/hooks";

import useSettle from "./useSettle";

/** One button for a slip that ran over several plays, if `difference` is part of one. */
export default function SettleAlike({ difference, among, onSettled }) {
    const game = useGame((state) => state.game);
    const settle = useSettle(onSettled);
    const remedy = remedyForAlike(difference, among, game);
    if (!remedy || game.state !== "live") return null;
    return (
        <Button
            icon="check-all"
            label={remedy.label}
            onPress={() => settle(remedy.alike, remedy)}
        />
    );
}
