import { useAttempt, useDialogs, useNotify } from "@/components/dialogs/hooks";
import useFieldOffer from "@/components/record/useFieldOffer";
import { useStores } from "@/stores/hooks";

/** Returns a function that asks in a remedy's words, settles `differences`, and tells `onSettled`. */
export default function useSettle(onSettled) {
    const stores = useStores();
    const { confirm } = useDialogs();
    const attempt = useAttempt();
    const notify = useNotify();
    const offerField = useFieldOffer();

    return async function settle(differences, { question, effect, verb, done }) {
        const keys = differences.map(({ key }) => key);
        if (!(await confirm({ title: question, message: effect, confirmLabel: verb }))) return;
        const before = stores.game.getState().latest;
        if (!(await attempt(stores.comparison.getState().settle(keys)))) return;
        await offerField(before);
        notify(done);
        onSettled(keys);
    };
}
