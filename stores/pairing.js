import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import { joinInput, readAddress, redialInput } from "@/pairing/addresses";
import { openLink } from "@/pairing/link";
import { messagesFor, rosterMessage } from "@/pairing/outgoing";
import { holdsRoster } from "@/pairing/peerRecord";
import { checkInput } from "@/rules/inputs";
import Refusal from "@/rules/Refusal";
import { appendMessage, openOutbox, pairingShelf } from "@/storage/pairing";

const UNLINKED = {
    link: "unpaired",
    caughtUp: false,
    role: null,
    clockOffset: 0,
    peerClock: null,
    peer: null,
    task: null,
    code: null,
    paused: false,
    address: null,
    nearby: [],
    onWifi: true,
    denied: false,
    problem: null,
};

function stateOf({ pairing, peer: record, connected, ...view }, game, earlierPeer) {
    const { roster } = record;
    const peer = {
        gameId: game.id,
        plays: record.plays,
        startedAt: pairing?.peerStartedAt ?? null,
        ended: pairing?.peerEnded ?? false,
    };
    return {
        ...UNLINKED,
        ...view,
        ...(pairing && {
            link: connected ? "connected" : "disconnected",
            role: pairing.role,
            clockOffset: pairing.clockOffset,
        }),
        caughtUp: Boolean(view.caughtUp && roster && holdsRoster(game.rosters.theirs, roster)),
        peer: shallow(peer, earlierPeer) ? earlierPeer : peer,
    };
}

/** The outgoing messages of a tap, as statements for the tap's own transaction. */
function statementsFor(before, after) {
    if (!after.paired) return [];
    const starts = before.state === "setup" && after.state !== "setup";
    return [
        ...(starts ? [openOutbox(after.id, rosterMessage(after))] : []),
        ...messagesFor(before, after).map((message) => appendMessage(after.id, message)),
    ];
}

/**
 * The link of the open game.
 *
 * - `link`: "unpaired", "connected" or "disconnected".
 * - `caughtUp`: connected, every message that the peer is known to have sent is stored here, and
 *   its roster is in the game.
 * - `role`: "host", "guest", or null before pairing.
 * - `clockOffset`: milliseconds to add to the peer's clock to get ours. The two phones' offsets
 *   are exact negatives.
 * - `peerClock`: the time in the peer's latest heartbeat, on its clock; null when not connected.
 * - `peer`: `{ gameId, plays, startedAt, ended }` once the open game's stored messages are loaded,
 *   else null, as in a solo game. `plays` are shaped as a game's, with times on the peer's clock
 *   and `marks` turned to our side (`marks.ours` is the peer's count of our players). Unchanged
 *   plays keep their identity. `ended` holds only once every play before the end is here.
 *
 * For the Pairing screen:
 *
 * - `task`: null, "hosting", "searching" or "dialling".
 * - `code` and `paused`: the host's, until it has a guest.
 * - `address`: where the host listens, as a guest would type it.
 * - `nearby`: the hosts that a guest can see, each `{ name, host, port, pairingId }`.
 * - `onWifi`, and `denied` when the phone keeps the app off the local network.
 * - `problem`: null, or a key of PROBLEMS.
 */
export function createPairingStore(dependencies) {
    const { database, game: gameStore, localNetwork: network, onForeground } = dependencies;
    const { now, randomBytes, timers = globalThis } = dependencies;

    return createStore((set, get) => {
        // The open paired game, its link once loaded, and the last roster handed to the game store.
        let current = null;

        // Also on loading, which makes up for a crash between storing a roster and using it.
        function offerRoster(open, roster) {
            if (roster === open.offered) return;
            const isFirst = open.offered === null;
            open.offered = roster;
            if (isFirst && holdsRoster(open.game.rosters.theirs, roster)) return;
            gameStore.getState().setOpponentRoster({ roster });
        }

        function publish(open) {
            if (open !== current || !open.link) return;
            const view = open.link.view();
            const state = stateOf(view, open.game, get().peer);
            if (Object.keys(state).some((name) => state[name] !== get()[name])) set(state);
            offerRoster(open, view.peer.roster);
        }

        async function load(open) {
            const link = await openLink({
                network,
                timers,
                now,
                randomBytes,
                shelf: pairingShelf(database, open.game.id),
                currentGame: () => open.game,
                onChange: () => publish(open),
            });
            if (open !== current) return;
            open.link = link;
            link.resumeIfRecent();
            publish(open);
        }

        function switchTo(game) {
            const left = current;
            current = game?.paired ? { game, link: null, offered: null } : null;
            left?.link?.stop();
            set(UNLINKED);
            if (!current) return;
            const open = current;
            open.loading = load(open).catch(() => open === current && set({ problem: "storage" }));
        }

        function onGameChange({ game }, { game: before }) {
            if (game === before) return;
            if (game?.id !== before?.id) return switchTo(game);
            if (!current) return;
            current.game = game;
            current.link?.gameChanged();
            if (game.rosters.theirs !== before.rosters.theirs) publish(current);
            if (game.state === "locked") current.link?.cancel().catch(() => {});
        }

        const stopListening = [
            gameStore.subscribe(onGameChange),
            onForeground(() => current?.link?.wake()),
        ];

        async function loadedLink() {
            if (current && !current.link) {
                await current.loading;
                // The first load failed.
                if (current && !current.link) await load(current);
            }
            if (!current?.link) throw new Refusal("This is not a paired game.");
            return current.link;
        }

        async function linkToPair() {
            const link = await loadedLink();
            if (current.game.state === "locked") throw new Refusal("This game is locked.");
            if (link.isFinal()) throw new Refusal("This game is already paired.");
            if (link.view().pairing) await link.cancel();
            return link;
        }

        return {
            ...UNLINKED,
            statementsFor,

            host: async () => (await linkToPair()).host(),
            search: async () => (await linkToPair()).search(),

            /** Starts dialling. The outcome shows in `link` or `problem`. */
            async join(input) {
                const { address, code } = checkInput(joinInput, input);
                (await linkToPair()).join(readAddress(address), code);
            },

            /** Stops hosting, searching or joining. A finished pairing stays. */
            cancel: async () => (await loadedLink()).cancel(),

            /** Tries the link again now. A paired guest may give the host's new `{ address }`. */
            async retry(input) {
                const address = input && readAddress(checkInput(redialInput, input).address);
                (await loadedLink()).retry(address);
            },

            /** The user has left the Pairing screen. A host whose game has started keeps waiting. */
            leave(gameId) {
                if (current?.game.id !== gameId || !current.link) return;
                if (current.game.state === "setup") current.link.stop();
                else if (get().task !== "hosting") current.link.cancel().catch(() => {});
                publish(current);
            },

            async close() {
                stopListening.forEach((stop) => stop());
                switchTo(null);
            },
        };
    });
}
