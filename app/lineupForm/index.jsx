import { useNavigation } from "@react-navigation/native";

import FormField from "@/components/base/FormField";
import IconButton from "@/components/base/IconButton";
import Screen from "@/components/base/Screen";
import useCheckedForm from "@/components/base/useCheckedForm";
import { useAttempt, useDialogs } from "@/components/dialogs/hooks";
import useLeaveGuard from "@/components/dialogs/useLeaveGuard";
import FormFooter from "@/components/teams/FormFooter";
import LineupPicker from "@/components/teams/LineupPicker";
import OpenTeam from "@/components/teams/OpenTeam";
import { lineupInput } from "@/rules/inputs";
import { useTeams } from "@/stores/hooks";

const NEW_LINEUP = { name: "", playerIds: [] };

function LineupEditor({ team, players, lineups, lineupId }) {
    const navigation = useNavigation();
    const saveLineup = useTeams((state) => state.saveLineup);
    const deleteLineup = useTeams((state) => state.deleteLineup);
    const { confirm } = useDialogs();
    const attempt = useAttempt();
    const { name, playerIds } = lineups.find(({ id }) => id === lineupId) ?? NEW_LINEUP;
    const form = useCheckedForm({
        schema: lineupInput,
        values: { name, playerIds },
        async save(input) {
            await saveLineup(team.id, lineupId, input);
            leave();
        },
    });
    const allowLeaving = useLeaveGuard(form.isDirty);

    function leave() {
        allowLeaving();
        navigation.goBack();
    }

    async function remove() {
        const agreed = await confirm({
            title: `Delete ${name}?`,
            message: "Its players stay on the roster, and no game's record changes.",
            confirmLabel: "Delete",
            danger: true,
        });
        if (agreed && (await attempt(deleteLineup(team.id, lineupId)))) leave();
    }

    return (
        <Screen
            title={lineupId ? "Edit lineup" : "New lineup"}
            subtitle={team.name}
            actions={
                lineupId && (
                    <IconButton
                        icon="trash-can-outline"
                        label="Delete lineup"
                        caption="Delete"
                        onPress={remove}
                    />
                )
            }
            footer={<FormFooter form={form} label="Save lineup" />}
        >
            <FormField
                control={form.control}
                name="name"
                label="Lineup name"
                autoCapitalize="words"
            />
            <LineupPicker
                control={form.control}
                players={players}
                playersPerSide={team.playersPerSide}
            />
        </Screen>
    );
}

export default function LineupForm({ route }) {
    const { teamId, lineupId } = route.params;
    return (
        <OpenTeam teamId={teamId} title="Lineup">
            {(opened) => <LineupEditor {...opened} lineupId={lineupId} />}
        </OpenTeam>
    );
}
