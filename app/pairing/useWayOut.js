import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";

import { explain } from "@/components/base/explain";
import { useDialogs, useNotify } from "@/components/dialogs/hooks";
import useLeaveGuard from "@/components/dialogs/useLeaveGuard";
import UpgradeSheet from "@/components/upgrade/UpgradeSheet";
import { pairedNotice } from "@/rules/game/liveWording";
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
        if (!(error instanceof UpgradeNeeded))
            return notify(explain(error, "The game could not start"));
        const blocked = { game: game.getState().game, reason: error.message, onStart: start };
        openSheet(UpgradeSheet, { blocked });
    }

    // A notice outlasts a navigation only if the two are made together.
    function sayPaired() {
        const { rosters } = game.getState().game;
        if (rosters.theirs) notify(pairedNotice(rosters));
    }

    async function kickOff() {
        await pairing.getState().cancel();
        if (!(await game.getState().start())) throw new Error(game.getState().unsaved.cause);
        allowLeaving();
        sayPaired();
        navigation.replace("Live", { gameId });
    }

    function start() {
        if (starting.current) return;
        starting.current = true;
        kickOff().catch(explainRefusal);
    }

    const onPaired = useEffectEvent(() => {
        if (inSetup) return start();
        if (starting.current) return;
        sayPaired();
        navigation.goBack();
    });

    useEffect(() => {
        if (isPaired && !pairedOnArrival.current) onPaired();
    }, [isPaired]);

    return start;
}
