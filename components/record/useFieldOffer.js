import { useDialogs } from "@/components/dialogs/hooks";
import { fieldAsCorrected } from "@/rules/game/field";
import { swapsBetween } from "@/rules/game/liveWording";
import { useStores } from "@/stores/hooks";

/**
 * Returns a function to call after a correction, with the game as it was before. If the field still
 * holds the players who were just corrected, the next snap would repeat the slip. It asks, because
 * they may instead have been marked early for the next play.
 */
export default function useFieldOffer() {
    const stores = useStores();
    const { confirm } = useDialogs();
    return async function offerField(before) {
        const { latest, setField } = stores.game.getState();
        const marks = fieldAsCorrected(before, latest);
        if (!marks) return;
        const agreed = await confirm({
            title: "Change the field too?",
            message: `For the next play. ${swapsBetween(latest, latest.field, marks)}`,
            confirmLabel: "Change the field",
            cancelLabel: "Leave it",
        });
        if (agreed) setField({ marks });
    };
}
