import { createStore } from "zustand/vanilla";

import { activeProducts, freeGamesLeft, whyBlocked } from "@/rules/allowance";
import UpgradeNeeded from "@/rules/UpgradeNeeded";
import { loadEntitlement, localReceipts, saveEntitlement } from "@/storage/purchases";
import { countGamesStarted } from "@/storage/settings";

// How long a blocked Start waits for the store's second opinion.
const PATIENCE_MS = 3000;

function withPatience(work) {
    let timer;
    const impatience = new Promise((resolve) => (timer = setTimeout(resolve, PATIENCE_MS)));
    return Promise.race([work, impatience]).finally(() => clearTimeout(timer));
}

/** `owned` is `{ pro, paired }`. It and `freeGames` are as of the last `refresh`. */
export async function openPurchasesStore({ database, services, now, onForeground }) {
    const billing = services.createBilling(localReceipts(database));
    let entitlement = await loadEntitlement(database);
    let answersAccepted = 0;

    async function standing() {
        const freeGames = freeGamesLeft(await countGamesStarted(database));
        return { freeGames, owned: activeProducts(entitlement, now()) };
    }

    const refresh = async () => store.setState(await standing());

    async function accept(answer) {
        answersAccepted += 1;
        entitlement = { ...answer, lastVerified: now() };
        store.setState({ owned: activeProducts(entitlement, now()) });
        // Only a cache: a full disk must not undo a purchase, and the next check saves it again.
        await database.commit([saveEntitlement(entitlement)]).catch(() => {});
    }

    async function verify() {
        const asOf = answersAccepted;
        const answer = await billing.getEntitlement().catch(() => null);
        // A store's payment dialog ends with a return to the foreground, so a check can be
        // overtaken by the purchase that it does not yet know of.
        if (answer && asOf === answersAccepted) await accept(answer);
    }

    async function blockage(game) {
        const gamesStarted = await countGamesStarted(database);
        return whyBlocked(game, { gamesStarted, entitlement, now: now() });
    }

    const stopVerifying = onForeground(verify);
    const atLaunch = await standing();
    const store = createStore(() => ({
        ...atLaunch,
        chargesMoney: billing.chargesMoney,
        getProducts: () => billing.getProducts(),
        refresh,

        /** Rejects with an UpgradeNeeded when a game may not start. */
        async requireAllowance(game) {
            if (!(await blockage(game))) return;
            await withPatience(verify());
            const reason = await blockage(game);
            if (reason) throw new UpgradeNeeded(reason);
        },

        /** Resolves to "success", "cancel", "pending" or "failure". */
        async purchase(id) {
            const result = await billing.purchase(id).catch(() => ({ outcome: "failure" }));
            if (result.outcome === "success") await accept(result.entitlement);
            return result.outcome;
        },

        /** Resolves to "restored", "nothingToRestore" or "unreachable". */
        async restore() {
            const answer = await billing.restore().catch(() => null);
            if (!answer) return "unreachable";
            await accept(answer);
            const { pro, paired } = store.getState().owned;
            return pro || paired ? "restored" : "nothingToRestore";
        },

        close: async () => stopVerifying(),
    }));

    // Launch never waits for a store.
    verify();
    return store;
}
