import { useAttempt, useDialogs, useNotify } from "@/components/dialogs/hooks";
import { playName } from "@/rules/comparison/wording";
import { useComparison, useGame } from "@/stores/hooks";

/** Returns a function that asks, keeps this phone's count of `differences`, and tells `onSettled`. */
export default function useKeepCount(onSettled) {
    const game = useGame((state) => state.game);
    const keep = useComparison((state) => state.keep);
    const { confirm } = useDialogs();
    const attempt = useAttempt();
    const notify = useNotify();

    return async function keepCount(differences) {
        const keys = differences.map(({ key }) => key);
        const plays = keys.length > 1 ? `all ${keys.length} plays` : playName(differences[0], game);
        const agreed = await confirm({
            title: `Keep your count on ${plays}?`,
            message:
                "Only your banner clears. The summary will still say that the counts differed.",
            confirmLabel: "Keep it",
        });
        if (!agreed || !(await attempt(keep(keys)))) return;
        notify(`Kept your count on ${plays}.`);
        onSettled(keys);
    };
}
