import { createStore } from "zustand/vanilla";

import { EMPTY_DRAFT, withoutRepeats } from "@/rules/suggestions";
import { loadDraft, saveDraft } from "@/storage/suggestions";

/**
 * Nothing here reaches the server until the Suggestions screen asks.
 *
 * - `suggestions` holds only what the server said; `wantedVotes`, by id, the taps still under way.
 * - `loading` is "first" or "more" while a page is fetched, and `loadProblem` says why one was not.
 * - `draft` is null until `open` has read it.
 */
export function createSuggestionsStore({ database, services, settings }) {
    const box = services.suggestionBox;
    const { installId } = settings.getState();

    return createStore((set, get) => {
        // The page being fetched, with the posts and votes that were confirmed after it was asked for.
        let fetching = null;

        async function fetchPage(after) {
            const mine = { confirmed: [] };
            fetching = mine;
            set({ loading: after ? "more" : "first", loadProblem: null });
            try {
                const { suggestions, next } = await box.list({ installId, after });
                if (fetching !== mine) return;
                const earlier = after ? get().suggestions : [];
                const all = withoutRepeats([...earlier, ...suggestions, ...mine.confirmed]);
                set({ suggestions: all, next, loading: null });
            } catch (error) {
                if (fetching !== mine) return;
                set({ loading: null, loadProblem: { message: error.message, after } });
            }
        }

        function show(confirmed, around) {
            fetching?.confirmed.push(confirmed);
            set({ suggestions: withoutRepeats([...around, ...get().suggestions, confirmed]) });
        }

        function wantVote(id, voted) {
            set({ wantedVotes: { ...get().wantedVotes, [id]: voted } });
        }

        return {
            hasServer: box !== null,
            suggestions: [],
            next: null,
            loading: null,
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
                set({ draft: { ...get().draft, ...edits } });
                await database.commit([saveDraft(get().draft)]);
            },

            /** Resolves to whether the draft was posted. If not, it is kept. */
            async post() {
                set({ posting: true, postProblem: null });
                try {
                    const posted = await box.post({ ...get().draft, installId });
                    // With no votes yet it belongs at the end, where its author would not see it.
                    show(posted, [posted]);
                } catch (error) {
                    set({ posting: false, postProblem: error.message });
                    return false;
                }
                set({ posting: false });
                await get().editDraft(EMPTY_DRAFT);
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
                        show(await box.vote({ installId, id, voted }), []);
                    }
                } finally {
                    wantVote(id, undefined);
                }
            },
        };
    });
}
