import Button from "@/components/base/Button";
import FormField from "@/components/base/FormField";
import Note from "@/components/base/Note";
import Screen from "@/components/base/Screen";
import useCheckedForm from "@/components/base/useCheckedForm";
import { useAttempt, useDialogs } from "@/components/dialogs/hooks";
import useLeaveGuard from "@/components/dialogs/useLeaveGuard";
import FieldRow from "@/components/teams/FieldRow";
import FormFooter from "@/components/teams/FormFooter";
import { teamInput } from "@/rules/inputs";
import { useTeams } from "@/stores/hooks";

const NEW_TEAM = { name: "", minPlays: "", playersPerSide: 11, season: "" };

const teamValues = ({ name, minPlays, playersPerSide, season }) => ({
    name,
    minPlays: String(minPlays),
    playersPerSide: String(playersPerSide),
    season: season ?? "",
});

function DeleteTeam({ team, onDeleted }) {
    const deleteTeam = useTeams((state) => state.deleteTeam);
    const { confirm } = useDialogs();
    const attempt = useAttempt();

    async function remove() {
        const agreed = await confirm({
            title: `Delete ${team.name}?`,
            message: "Its roster and lineups go with it. This can't be undone.",
            confirmLabel: "Delete",
            danger: true,
        });
        if (agreed && (await attempt(deleteTeam(team.id)))) onDeleted();
    }

    if (team.gameCount === 0) {
        return <Button icon="trash-can-outline" label="Delete team" onPress={remove} />;
    }
    return (
        <Note>Changes apply to new games only. A team with game records cannot be deleted.</Note>
    );
}

export default function TeamForm({ navigation, route }) {
    const teamId = route.params?.teamId ?? null;
    const team = useTeams((state) => state.teams.find(({ id }) => id === teamId));
    const saveTeam = useTeams((state) => state.saveTeam);
    const form = useCheckedForm({
        schema: teamInput,
        values: teamValues(team ?? NEW_TEAM),
        async save(input) {
            await saveTeam(teamId, input);
            allowLeaving();
            navigation.goBack();
        },
    });
    const allowLeaving = useLeaveGuard(form.isDirty);
    const { control, submit } = form;

    function leaveDeletedTeam() {
        allowLeaving();
        navigation.popToTop();
    }

    return (
        <Screen
            title={teamId ? "Edit team" : "New team"}
            footer={<FormFooter form={form} label="Save team" />}
        >
            <FormField
                control={control}
                name="name"
                label="Team name"
                autoFocus={!teamId}
                autoCapitalize="words"
                autoCorrect={false}
            />
            <FieldRow>
                <FormField
                    control={control}
                    name="minPlays"
                    label="Minimum plays"
                    hint="What your league requires for each player in a game."
                    inputMode="numeric"
                />
                <FormField
                    control={control}
                    name="playersPerSide"
                    label="Players per side"
                    hint="You are warned when more are on the field."
                    inputMode="numeric"
                />
            </FieldRow>
            <FormField
                control={control}
                name="season"
                label="Season (optional)"
                hint="Such as Fall, or 10U Spring."
                autoCapitalize="words"
                onSubmitEditing={submit}
            />
            {team && <DeleteTeam team={team} onDeleted={leaveDeletedTeam} />}
        </Screen>
    );
}
