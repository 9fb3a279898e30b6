import Button from "@/components/base/Button";
import { useAttempt, useDialogs } from "@/components/dialogs/hooks";
import PlayerSheet from "@/components/roster/PlayerSheet";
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
export default function TeamPlayerSheet({ teamId, player, onClose }) {
    const editPlayer = useTeams((state) => state.editPlayer);
    const removePlayer = useTeams((state) => state.removePlayer);
    const { confirm } = useDialogs();
    const attempt = useAttempt();
    const { verb, icon, message } = player.hasRecords ? ARCHIVE : DELETE;

    async function remove() {
        const title = `${verb} ${playerLabel(player)}?`;
        if (await confirm({ title, message, confirmLabel: verb, danger: true })) {
            await attempt(removePlayer(teamId, player.id));
        }
    }

    return (
        <PlayerSheet
            title={`Edit ${playerLabel(player)}`}
            player={player}
            note={player.hasRecords && "Games already started keep the old number and name."}
            onSave={(edited) => editPlayer(teamId, player.id, edited)}
            onClose={onClose}
        >
            <Button icon={icon} label={`${verb} player`} onPress={remove} />
        </PlayerSheet>
    );
}
