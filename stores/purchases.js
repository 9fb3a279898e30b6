import { createStore } from "zustand/vanilla";

export async function openPurchasesStore(_dependencies) {
    return createStore(() => ({
        /** Rejects with an UpgradeNeeded when a game may not start. */
        requireAllowance: async (_game) => {},
        close: async () => {},
    }));
}
