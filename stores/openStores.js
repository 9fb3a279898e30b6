import { openDatabase } from "@/storage/database";
import { findGameToResume } from "@/storage/settings";

import { createComparisonStore } from "./comparison";
import { createGameStore } from "./game";
import { createPairingStore } from "./pairing";
import { openPurchasesStore } from "./purchases";
import { openSettingsStore } from "./settings";
import { createSuggestionsStore } from "./suggestions";
import { createTeamsStore } from "./teams";

/**
 * One whole app without its screens, with the last live game open. Whatever touches the device
 * comes in through `device`, so tests and benchmarks can run several of these in plain Node.
 */
export async function openStores(device) {
    const database = await openDatabase(await device.connect());
    const shared = { ...device, database };

    const settings = await openSettingsStore(shared);
    const purchases = await openPurchasesStore(shared);
    const suggestions = createSuggestionsStore({ ...shared, settings });
    const teams = createTeamsStore(shared);
    const game = createGameStore({
        ...shared,
        teams,
        requireAllowance: (planned) => purchases.getState().requireAllowance(planned),
        alsoSave: (before, after) =>
            [pairing, comparison].flatMap((store) => store.getState().statementsFor(before, after)),
    });
    const pairing = createPairingStore({ ...shared, game });
    const comparison = createComparisonStore({ ...shared, game, pairing });

    await teams.getState().load();
    const liveGameId = await findGameToResume(database);
    if (liveGameId) await game.getState().open(liveGameId);

    async function close() {
        await game.getState().retry();
        for (const store of [comparison, pairing, purchases]) await store.getState().close();
        await database.close();
    }

    return { database, settings, purchases, suggestions, teams, game, pairing, comparison, close };
}
