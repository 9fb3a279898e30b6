import { createStore } from "zustand/vanilla";

export function createSuggestionsStore(_dependencies) {
    return createStore(() => ({}));
}
