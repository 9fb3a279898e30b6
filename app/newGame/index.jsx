import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import FormField from "@/components/base/FormField";
import Screen from "@/components/base/Screen";
import useCheckedForm from "@/components/base/useCheckedForm";
import { useDialogs } from "@/components/dialogs/hooks";
import useLeaveGuard from "@/components/dialogs/useLeaveGuard";
import AttendanceField from "@/components/newGame/AttendanceField";
import { calendarDay } from "@/components/newGame/calendarDay";
import DateField from "@/components/newGame/DateField";
import PairedSwitch from "@/components/newGame/PairedSwitch";
import FieldRow from "@/components/teams/FieldRow";
import FormFooter from "@/components/teams/FormFooter";
import OpenTeam from "@/components/teams/OpenTeam";
import FreeGamesLeft from "@/components/upgrade/FreeGamesLeft";
import UpgradeSheet from "@/components/upgrade/UpgradeSheet";
import { gameInput } from "@/rules/inputs";
import UpgradeNeeded from "@/rules/UpgradeNeeded";
import { useGame } from "@/stores/hooks";

function GameForm({ team, players }) {
    const navigation = useNavigation();
    const create = useGame((state) => state.create);
    const { openSheet } = useDialogs();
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
        save: (input) => start(input).catch(offerUpgrade),
    });
    const allowLeaving = useLeaveGuard(form.isDirty);
    const { control } = form;

    async function start(input) {
        const gameId = await create(team.id, input);
        allowLeaving();
        navigation.replace(input.paired ? "Pairing" : "Live", { gameId });
    }

    function offerUpgrade(error) {
        if (!(error instanceof UpgradeNeeded)) throw error;
        openSheet(UpgradeSheet, { reason: error.message });
    }

    return (
        <Screen
            title="New Game"
            subtitle={team.name}
            footer={<FormFooter form={form} icon="whistle" label="Start" />}
        >
            <FreeGamesLeft />
            <FormField
                control={control}
                name="opponent"
                label="Opponent"
                autoCapitalize="words"
                autoCorrect={false}
            />
            <FieldRow>
                <DateField control={control} />
                <FormField
                    control={control}
                    name="minPlays"
                    label="Minimum plays"
                    hint="For this game only."
                    inputMode="numeric"
                />
            </FieldRow>
            <PairedSwitch control={control} />
            <AttendanceField control={control} players={players} />
        </Screen>
    );
}

export default function NewGame({ route }) {
    return (
        <OpenTeam teamId={route.params.teamId} title="New Game">
            {(opened) => <GameForm {...opened} />}
        </OpenTeam>
    );
}
