import { useEffect, useState } from "react";

import useOneAtATime from "@/components/base/useOneAtATime";
import { announce } from "@/device/announce";
import { usePurchases } from "@/stores/hooks";

import { OUTCOMES } from "./wording";

/**
 * The store's `products`, and one purchase or restore at a time. `outcome` is a key of OUTCOMES.
 * `onUnlocked` is awaited when either of them succeeds.
 */
export default function useShop(onUnlocked) {
    const { getProducts, purchase, restore, refresh } = usePurchases((state) => state);
    const [products, setProducts] = useState(null);
    const [attempt, setAttempt] = useState(0);
    const [outcome, setOutcome] = useState(null);
    const [waiting, setWaiting] = useState(false);

    useEffect(() => {
        refresh();
        getProducts().then(setProducts, () => setOutcome("unreachable"));
    }, [getProducts, refresh, attempt]);

    function reload() {
        setOutcome(null);
        setAttempt(attempt + 1);
    }

    const askStore = useOneAtATime(async (action) => {
        setWaiting(true);
        const result = await action();
        if (result === "success" || result === "restored") await onUnlocked();
        setWaiting(false);
        setOutcome(result);
        announce(OUTCOMES[result].message);
    });

    return {
        products,
        outcome,
        waiting,
        reload,
        buy: (id) => askStore(() => purchase(id)),
        restore: () => askStore(restore),
    };
}
