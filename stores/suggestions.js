import { createStore } from "zustand/vanilla";

import { EMPTY_DRAFT, withoutRepeats } from "@/rules/suggestions";
import { loadDraft, saveDraft } from "@/storage/suggestions";

/**
 * Nothing here reaches the server until the Suggestions screen asks.
 *
 * - `suggestions` holds only what the server said; `wantedVotes`, by id, the taps still under way.
 * - `loadProblem` and `postProblem` say why the last page or post failed.
 * - `draft` is null until `open` has read it.
 */
export function createSuggestionsStore({ database, services, settings }) {
    const box = services.suggestionBox;
    const { installId } = settings.getState();

    return createStore((set, get) => {
        // The page being fetched, with the votes that were confirmed after it was asked for.
        let fetching = null;

        async function fetchPage(after) {
            const mine = { confirmed: new Map() };
            fetching = mine;
            set({ loading: true, loadProblem: null, ...(!after && { suggestions: [] }) });
            try {
                const { suggestions, next } = await box.list({ installId, after });
                if (fetching !== mine) return;
                const page = suggestions.map((listed) => mine.confirmed.get(listed.id) ?? listed);
                const all = withoutRepeats([...get().suggestions, ...page]);
                set({ suggestions: all, next, loading: false });
            } catch (error) {
                if (fetching !== mine) return;
                set({ loading: false, loadProblem: { message: error.message, after } });
            }
        }

        function confirmVote(confirmed) {
            fetching?.confirmed.set(confirmed.id, confirmed);
            const updated = (listed) => (listed.id === confirmed.id ? confirmed : listed);
            set({ suggestions: get().suggestions.map(updated) });
        }

        function wantVote(id, voted) {
            set({ wantedVotes: { ...get().wantedVotes, [id]: voted } });
        }

        return {
            hasServer: box !== null,
            suggestions: [],
            next: null,
            loading: true,
            loadProblem: null,
            wantedVotes: {},
            draft: null,
            posting: false,
            postProblem: null,

            async open() {
                if (!get().draft) set({ draft: await loadDraft(database) });
            },

            load: () => fetchPage(),

            retryLoad: () => fetchPage(get().loadProblem?.after),

            async loadMore() {
                const { next, loading, loadProblem } = get();
                if (next && !loading && !loadProblem) await fetchPage(next);
            },

            async editDraft(edits) {
                set({ draft: { ...get().draft, ...edits }, postProblem: null });
                await database.commit([saveDraft(get().draft)]);
            },

            /** Resolves to whether the draft was posted. If not, it is kept. */
            async post() {
                set({ posting: true, postProblem: null });
                try {
                    const posted = await box.post({ ...get().draft, installId });
                    // With no votes yet it belongs at the end, where its author would not see it.
                    set({ suggestions: withoutRepeats([posted, ...get().suggestions]) });
                } catch (error) {
                    set({ posting: false, postProblem: error.message });
                    return false;
                }
                set({ posting: false });
                // If this write fails the draft comes back, and posting it again makes no second post.
                await get()
                    .editDraft(EMPTY_DRAFT)
                    .catch(() => {});
                return true;
            },

            /** Shows at once. Rejects, with the vote back as it was, if the server does not take it. */
            async toggleVote(id) {
                const underWay = get().wantedVotes[id];
                if (underWay !== undefined) return wantVote(id, !underWay);
                let { voted } = get().suggestions.find((suggestion) => suggestion.id === id);
                wantVote(id, !voted);
                try {
                    // One request at a time, so that quick taps cannot arrive out of order.
                    while (voted !== get().wantedVotes[id]) {
                        voted = !voted;
                        confirmVote(await box.vote({ installId, id, voted }));
                    }
                } finally {
                    wantVote(id, undefined);
                }
            },
        };
    });
}
