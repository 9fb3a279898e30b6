import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import { AFTER_PAINT_MS } from "@/pairing/timing";
import { createReferee } from "@/rules/comparison/referee";
import { remedyFor } from "@/rules/comparison/settling";
import { NEVER_PAIRED } from "@/rules/comparison/verdict";
import Refusal from "@/rules/Refusal";
import { freezeVerdict, keepCount, loadComparison, rememberBanners } from "@/storage/comparison";

const NOTHING = {
    banner: null,
    progress: null,
    theirEnd: null,
    verdict: null,
    differences: [],
    tallies: null,
};

const UNREAD = {
    line: "The other phone's count could not be read, so it was not checked.",
    notes: [],
};

// A heartbeat changes none of these.
const linkFacts = ({ link, caughtUp, clockOffset, peer }) => [link, caughtUp, clockOffset, peer];
const gameFacts = (game) => [game.plays, game.rosters, game.state];

/**
 * How the open game's two records compare.
 *
 * - `banner`: null, or `{ title, detail, more, wordings }` for the first difference that is not
 *   set aside. `more` counts the others.
 * - `progress`: null, or a short line for the status row, such as "In step through #12".
 * - `theirEnd`: null, or the sentence that says that the other phone has ended its game.
 * - `verdict`: null in a solo game, else `{ line, notes }` (strings) for the summary and reports.
 * - `differences`, each with its `key` and `standing`, and `tallies` by phone, for Review.
 */
export function createComparisonStore(dependencies) {
    const { database, game: gameStore, pairing, haptics, now, timers = globalThis } = dependencies;

    return createStore((set, get) => {
        // The open paired game's id, its `memory` once loaded, and its `referee` once it has a peer.
        let open = null;
        let timer = null;

        const moment = () => ({
            game: gameStore.getState().game,
            link: pairing.getState(),
            now: now(),
        });

        function cancelRefresh() {
            if (timer !== null) timers.clearTimeout(timer);
            timer = null;
        }

        function saveBanners(raised) {
            if (shallow(raised, open.memory.raised)) return;
            open.memory.raised = raised;
            // Only keeps a banner up across a restart. The link would raise it again.
            database.commit([rememberBanners(open.gameId, raised)]).catch(() => {});
        }

        function refresh() {
            cancelRefresh();
            const current = moment();
            const { game } = current;
            const locked = game.state === "locked" && { banner: null, verdict: open.memory.frozen };
            if (!open.referee) {
                const verdict = game.rosters.theirs ? null : NEVER_PAIRED;
                return set({ ...NOTHING, verdict, ...locked });
            }

            const { raised, isNewBanner, ...view } = open.referee.judge(current);
            set({ ...view, ...locked });
            if (locked) return;
            if (isNewBanner) haptics.warn();
            saveBanners(raised);
        }

        /** Compares again, if anything has changed: at once if `urgent`, or else after `delay`. */
        function onChange({ urgent, delay }) {
            if (!open?.memory) return;
            const current = moment();
            const { game, link } = current;
            if (game.id !== open.gameId) return;
            const hasPeer = link.peer?.gameId === game.id && game.rosters.theirs !== null;
            open.referee = hasPeer ? (open.referee ?? createReferee(open.memory, current)) : null;

            const waitEnded = open.referee?.observe(current);
            const facts = [...gameFacts(game), ...linkFacts(link)];
            if (!waitEnded && shallow(facts, open.facts)) return;
            open.facts = facts;
            if (urgent) refresh();
            else timer ??= timers.setTimeout(refresh, delay);
        }

        function switchTo(game) {
            cancelRefresh();
            set(NOTHING);
            const opening = game?.paired ? { gameId: game.id, memory: null, referee: null } : null;
            open = opening;
            if (!opening) return;
            loadComparison(database, game.id)
                // Without its memory the comparison still runs, and at worst repeats a banner.
                .catch(() => ({ kept: [], raised: [], frozen: UNREAD }))
                .then((memory) => {
                    opening.memory = memory;
                    if (open === opening) onChange({ urgent: true });
                });
        }

        const stopListening = [
            gameStore.subscribe(({ game }, { game: before }) => {
                if (game?.id !== before?.id) switchTo(game);
                else if (game !== before)
                    onChange({ urgent: game.state !== before.state, delay: AFTER_PAINT_MS });
            }),
            // The summary opens on the peer's record, so its arrival is not put off.
            pairing.subscribe(() => onChange({ urgent: !open?.referee, delay: 0 })),
        ];

        /** The differences with these keys as they stand now, since either phone may have moved. */
        async function stillStanding(keys) {
            if (!(await gameStore.getState().retry())) {
                throw new Refusal(`Not saved yet: ${gameStore.getState().unsaved.label}.`);
            }
            refresh();
            const found = get().differences.filter(({ key }) => keys.includes(key));
            if (found.length === 0)
                throw new Refusal("That difference has gone. Nothing was changed.");
            return found;
        }

        // One at a time, so that a second tap finds the difference already settled.
        const inTurn = pLimit(1);

        return {
            ...NOTHING,

            /** Changes this phone's record to match the other's on these differences. */
            settle: (keys) =>
                inTurn(async () => {
                    const found = await stillStanding(keys);
                    if (found.length < keys.length)
                        throw new Refusal("Some of those have changed. Nothing was settled.");
                    for (const difference of found) {
                        const { action, details } = remedyFor(
                            difference,
                            gameStore.getState().game,
                        );
                        await gameStore.getState()[action](details);
                    }
                    if (gameStore.getState().unsaved) throw new Refusal("That is not saved yet.");
                    refresh();
                }),

            /** Sets these differences aside on this phone alone, and notes that in the record. */
            keep: (keys) =>
                inTurn(async () => {
                    const found = await stillStanding(keys);
                    const { gameId, referee } = open;
                    const current = moment();
                    if (current.game.state === "locked") throw new Refusal("This game is locked.");
                    const entries = found
                        .filter(({ standing }) => standing !== "kept")
                        .map((difference) => referee.entryFor(difference, current));
                    await database.commit(entries.map((entry) => keepCount(gameId, entry)));
                    referee.keep(entries);
                    if (open?.referee === referee) refresh();
                }),

            /** Whatever must be stored with a tap, such as the verdict when the game is locked. */
            statementsFor(before, after) {
                if (!after.paired || after.state !== "locked" || before.state === "locked")
                    return [];
                if (open.memory) refresh();
                const frozen = get().verdict ?? UNREAD;
                if (open.memory) open.memory.frozen = frozen;
                return [freezeVerdict(after.id, frozen)];
            },

            async close() {
                stopListening.forEach((stop) => stop());
                switchTo(null);
            },
        };
    });
}
