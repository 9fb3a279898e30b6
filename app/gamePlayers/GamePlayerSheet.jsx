import Note from "@/components/base/Note";
import useCheckedForm from "@/components/base/useCheckedForm";
import FormSheet from "@/components/dialogs/FormSheet";
import PlayerFields, { NO_PLAYER, playerValues } from "@/components/roster/PlayerFields";
import { playerInput } from "@/rules/inputs";

/** A player's number and name, for a late arrival or a fix. */
export default function GamePlayerSheet({ title, note, player, onSave, onClose }) {
    const form = useCheckedForm({
        schema: playerInput,
        values: player ? playerValues(player) : NO_PLAYER,
        async save(checked) {
            await onSave(checked);
            onClose();
        },
    });
    return (
        <FormSheet title={title} form={form} onClose={onClose}>
            <PlayerFields form={form} />
            <Note>{note}</Note>
        </FormSheet>
    );
}
