import FormField from "@/components/base/FormField";
import Screen from "@/components/base/Screen";
import AttendanceField from "@/components/newGame/AttendanceField";
import DateField from "@/components/newGame/DateField";
import PairedSwitch from "@/components/newGame/PairedSwitch";
import FieldRow from "@/components/teams/FieldRow";
import FormFooter from "@/components/teams/FormFooter";
import OpenTeam from "@/components/teams/OpenTeam";
import FreeGamesLeft from "@/components/upgrade/FreeGamesLeft";

import useGameForm from "./useGameForm";

function GameForm({ team, players }) {
    const form = useGameForm(team);
    const { control } = form;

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
