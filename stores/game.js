import { createStore } from "zustand/vanilla";

import { setUpGame } from "@/rules/game/setup";
import { startGame } from "@/rules/game/states";
import { shortPlayers, tallyPlays } from "@/rules/game/tally";
import Refusal from "@/rules/Refusal";
import { loadGame } from "@/storage/loadGames";
import { deleteUnstartedGames, insertGame, updateGame } from "@/storage/saveGames";
import { rememberLiveGame } from "@/storage/settings";

import { gameTaps } from "./gameTaps";
import { createTapQueue } from "./tapQueue";

function standings(game, earlier = {}) {
    if (game.plays === earlier.game?.plays && game.rosters === earlier.game.rosters) return {};
    const tally = tallyPlays(game.plays, earlier.tally);
    const short = {
        ours: shortPlayers(game.rosters.ours, tally.counts.ours),
        theirs: shortPlayers(game.rosters.theirs, tally.counts.theirs),
    };
    return { tally, short };
}

/**
 * The one open game.
 *
 * - `game`, `tally` and `short` hold only what is committed, so a count on screen is on disk.
 * - `field` answers a tap at once.
 * - `latest` is `game` plus the taps that wait to be saved; SNAP and Undo name their play from it.
 * - `unsaved` is `{ label, count, cause }` while a failed write holds the queue.
 *
 * `requireAllowance({ paired })` refuses a game that may not start. `alsoSave(before, after)` gives
 * more statements for a tap's transaction, and is asked again if that transaction is retried.
 */
export function createGameStore(dependencies) {
    const { database, teams, now, newId, haptics, requireAllowance, alsoSave } = dependencies;

    return createStore((set, get) => {
        let ahead = null;

        const queue = createTapQueue({
            save: async ({ before, after }) =>
                database.commit([...updateGame(before, after), ...alsoSave(before, after)]),
            onSaved: ({ after }) =>
                set({ game: after, latest: ahead, unsaved: null, ...standings(after, get()) }),
            onFailed(unsaved) {
                haptics.warn();
                set({ latest: ahead, unsaved });
            },
        });

        /** Rejects if `rule` refuses; otherwise resolves to whether the tap was saved. */
        async function tap(rule, details, { label, feel, keepField } = {}) {
            const before = ahead;
            const after = rule(before, { ...details, at: now() });
            if (after === before) return queue.flush();
            ahead = after;
            const saved = queue.push({ label: label(before), before, after });
            feel?.();
            if (after.field !== before.field) {
                set({ field: after.field, ...(keepField && { previousField: before.field }) });
            }
            return saved;
        }

        function show(game) {
            ahead = game;
            set({ game, latest: game, field: game.field, previousField: null, ...standings(game) });
        }

        async function requireAllSaved() {
            if (await queue.flush()) return;
            const { game, unsaved } = get();
            throw new Refusal(
                `Not saved yet in the game against ${game.opponent}: ${unsaved.label}.`,
            );
        }

        return {
            game: null,
            latest: null,
            field: null,
            previousField: null,
            tally: null,
            short: null,
            unsaved: null,

            async open(gameId) {
                if (get().game?.id === gameId) return;
                await requireAllSaved();
                const game = await loadGame(database, gameId);
                if (!game) throw new Refusal("That game is not on this device.");
                await teams.getState().loadSquad(game.teamId);
                // The link may have tapped the outgoing game while this one loaded.
                await requireAllSaved();
                // A second call may have opened it meanwhile, and taps may have followed.
                if (get().game?.id === gameId) return;
                show(game);
                // Only picks the screen for the next launch, so a full disk must not block opening.
                if (game.state === "live")
                    database.commit([rememberLiveGame(gameId)]).catch(() => {});
            },

            /** Opens a new game and resolves to its id. A paired one waits in setup for `start`. */
            async create(teamId, input) {
                await requireAllSaved();
                const team = teams.getState().teams.find(({ id }) => id === teamId);
                const { players } = await teams.getState().loadSquad(teamId);
                const planned = setUpGame({ id: newId(), team, players, at: now() }, input);
                await requireAllowance(planned);
                const game = planned.paired ? planned : startGame(planned, { at: now() });
                await database.commit([
                    deleteUnstartedGames(),
                    ...insertGame(planned),
                    ...updateGame(planned, game),
                ]);
                await requireAllSaved();
                show(game);
                return game.id;
            },

            async start() {
                if (ahead.state === "setup") await requireAllowance(ahead);
                return tap(startGame, {}, { label: () => "starting the game" });
            },

            retry: queue.flush,
            ...gameTaps({ tap, get, haptics, newId }),
        };
    });
}
