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
                onResume: (gameId) => leaveFor("Live", gameId),
            }),
    });
    const allowLeaving = useLeaveGuard(form.isDirty);

    function leaveFor(screen, gameId) {
        allowLeaving();
        navigation.replace(screen, { gameId });
    }

    function start(game) {
        return create(team.id, game).then(
            (gameId) => leaveFor(game.paired ? "Pairing" : "Live", gameId),
            (error) => {
                if (!(error instanceof UpgradeNeeded)) return form.showFailure(error);
                const blocked = { game, reason: error.message, onStart: () => start(game) };
                return openSheet(UpgradeSheet, { blocked });
            },
        );
    }

    return form;
}
