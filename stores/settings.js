import { createStore } from "zustand/vanilla";

import { loadSettings, markTourSeen, saveScheme } from "@/storage/settings";

export async function openSettingsStore({ database, newId }) {
    const stored = await loadSettings(database, newId);
    return createStore((set, get) => ({
        ...stored,

        async finishTour() {
            set({ tourSeen: true });
            await database.commit([markTourSeen()]);
        },

        async switchScheme() {
            const scheme = get().scheme === "night" ? "daylight" : "night";
            set({ scheme });
            await database.commit([saveScheme(scheme)]);
        },
    }));
}
