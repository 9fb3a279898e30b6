import Label from "@/components/base/Label";
import useCheckedForm from "@/components/base/useCheckedForm";
import FormSheet from "@/components/dialogs/FormSheet";
import PlayerFields, { playerValues } from "@/components/roster/PlayerFields";
import { playerInput } from "@/rules/inputs";

export default function RowSheet({ row, onSave, onClose }) {
    const form = useCheckedForm({
        schema: playerInput,
        values: playerValues(row),
        save(player) {
            onSave(player);
            onClose();
        },
    });
    return (
        <FormSheet title="Edit row" saveLabel="Done" form={form} onClose={onClose}>
            {row.source ? (
                <Label kind="small" tone="onSurfaceVariant">
                    Read from: {row.source}
                </Label>
            ) : null}
            <PlayerFields form={form} />
        </FormSheet>
    );
}
