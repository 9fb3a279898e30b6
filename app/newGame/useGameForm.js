import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import useCheckedForm from "@/components/base/useCheckedForm";
import { useDialogs } from "@/components/dialogs/hooks";
import useLeaveGuard from "@/components/dialogs/useLeaveGuard";
import useLiveGameCheck from "@/components/teams/useLiveGameCheck";
import UpgradeSheet from "@/components/upgrade/UpgradeSheet";
import { gameInput } from "@/rules/inputs";
import UpgradeNeeded from "@/rules/UpgradeNeeded";
import { calendarDay } from "@/rules/wording";
import { useGame } from "@/stores/hooks";

/** The form of a new game. Submitting starts the game, by way of any question or upgrade. */
export default function useGameForm(team) {
    const navigation = useNavigation();
    const create = useGame((state) => state.create);
    const { openSheet } = useDialogs();
    const checkLiveGames = useLiveGameCheck();
    const [today] = useState(() => calendarDay(new Date()));
    const form = useCheckedForm({
        schema: gameInput,
        values: {
            opponent: "",
            date: today,
            minPlays: String(team.minPlays),
            paired: false,
            attendance: {},
        },
        save: (game) =>
            checkLiveGames({
                goOnLabel: "Start anyway",
                onGoOn: () => start(game),
                // This form waits beneath, for a user who only goes to end the other game.
                onResume: (gameId) => navigation.navigate("Live", { gameId }),
            }),
    });
    const allowLeaving = useLeaveGuard(form.isDirty);

    function offerUpgrade(game, { message: reason }) {
        openSheet(UpgradeSheet, { blocked: { game, reason, onStart: () => start(game) } });
    }

    async function start(game) {
        const screen = game.paired ? "Pairing" : "Live";
        try {
            const gameId = await create(team.id, game);
            allowLeaving();
            navigation.replace(screen, { gameId });
        } catch (error) {
            if (error instanceof UpgradeNeeded) offerUpgrade(game, error);
            else form.showFailure(error);
        }
    }

    return form;
}
