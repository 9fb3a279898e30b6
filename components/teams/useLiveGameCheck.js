import { useDialogs } from "@/components/dialogs/hooks";
import { useStores } from "@/stores/hooks";

import StillLiveSheet from "./StillLiveSheet";

/**
 * Guards a step that makes a game live. The returned function calls `onGoOn` at once if no game is
 * live. Otherwise it asks, and the answer calls `onGoOn` or `onResume(gameId)`.
 */
export default function useLiveGameCheck() {
    const { teams } = useStores();
    const { openSheet } = useDialogs();

    return async function checkLiveGames({ goOnLabel, onGoOn, onResume }) {
        await teams.getState().load();
        const games = teams.getState().liveGames;
        if (games.length === 0) await onGoOn();
        else openSheet(StillLiveSheet, { games, goOnLabel, onGoOn, onResume });
    };
}
