import Button from "@/components/base/Button";
import Label from "@/components/base/Label";
import useCheckedForm from "@/components/base/useCheckedForm";
import FormSheet from "@/components/dialogs/FormSheet";
import { useAttempt, useDialogs } from "@/components/dialogs/hooks";
import PlayerFields, { playerValues } from "@/components/roster/PlayerFields";
import { playerInput } from "@/rules/inputs";
import { playerLabel } from "@/rules/players";
import { useTeams } from "@/stores/hooks";

const DELETE = {
    verb: "Delete",
    icon: "trash-can-outline",
    message: "They leave the roster and every lineup. This can't be undone.",
};
const ARCHIVE = {
    verb: "Archive",
    icon: "archive-outline",
    message: "They leave the roster and every lineup, and stay in the record of each game so far.",
};

/** Edits a player of the team's roster, or takes them off it. */
export default function PlayerSheet({ teamId, player, onClose }) {
    const editPlayer = useTeams((state) => state.editPlayer);
    const removePlayer = useTeams((state) => state.removePlayer);
    const { confirm } = useDialogs();
    const attempt = useAttempt();
    const form = useCheckedForm({
        schema: playerInput,
        values: playerValues(player),
        async save(edited) {
            await editPlayer(teamId, player.id, edited);
            onClose();
        },
    });
    const { verb, icon, message } = player.hasRecords ? ARCHIVE : DELETE;

    async function remove() {
        const title = `${verb} ${playerLabel(player)}?`;
        if (await confirm({ title, message, confirmLabel: verb, danger: true })) {
            await attempt(removePlayer(teamId, player.id));
        }
    }

    return (
        <FormSheet title={`Edit ${playerLabel(player)}`} form={form} onClose={onClose}>
            <PlayerFields form={form} />
            {player.hasRecords && (
                <Label kind="small" tone="onSurfaceVariant">
                    Games already started keep the old number and name.
                </Label>
            )}
            <Button icon={icon} label={`${verb} player`} onPress={remove} />
        </FormSheet>
    );
}
