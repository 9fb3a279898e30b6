import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";

import { explain } from "@/components/base/explain";
import { useDialogs, useNotify } from "@/components/dialogs/hooks";
import useLeaveGuard from "@/components/dialogs/useLeaveGuard";
import UpgradeSheet from "@/components/upgrade/UpgradeSheet";
import UpgradeNeeded from "@/rules/UpgradeNeeded";
import { useStores } from "@/stores/hooks";

/**
 * Leaves the Pairing screen as soon as the other roster is in: on to the new game, or back to the
 * one under way. Returns `start`, for starting a game in setup by hand.
 */
export default function useWayOut(gameId, { inSetup, isPaired }) {
    const navigation = useNavigation();
    const { game, pairing } = useStores();
    const { openSheet } = useDialogs();
    const notify = useNotify();
    // Backing out of setup drops the opponent and attendance typed on New Game.
    const allowLeaving = useLeaveGuard(inSetup);
    const pairedOnArrival = useRef(isPaired);
    const starting = useRef(false);

    function explainRefusal(error) {
        starting.current = false;
        if (error instanceof UpgradeNeeded) openSheet(UpgradeSheet, { reason: error.message });
        else notify(explain(error, "The game could not start"));
    }

    async function kickOff() {
        await pairing.getState().cancel();
        if (!(await game.getState().start())) throw new Error(game.getState().unsaved.cause);
        allowLeaving();
        navigation.replace("Live", { gameId });
    }

    function start() {
        if (starting.current) return;
        starting.current = true;
        kickOff().catch(explainRefusal);
    }

    const onPaired = useEffectEvent(() => {
        notify(`Paired with ${game.getState().game.rosters.theirs.name}.`);
        if (inSetup) start();
        else if (!starting.current) navigation.goBack();
    });

    useEffect(() => {
        if (isPaired && !pairedOnArrival.current) onPaired();
    }, [isPaired]);

    return start;
}
