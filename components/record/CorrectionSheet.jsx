import FormField from "@/components/base/FormField";
import useCheckedForm from "@/components/base/useCheckedForm";
import FormSheet from "@/components/dialogs/FormSheet";
import { correctionInput } from "@/rules/game/correctionInput";

/**
 * A change to a play, with its reason. `children(form)` gives the fields for `values`. It closes
 * even when the write fails, since the change then waits in the queue and must not be made twice.
 */
export default function CorrectionSheet({ title, saveLabel, values, onSave, onClose, children }) {
    const form = useCheckedForm({
        schema: correctionInput,
        values: { ...values, reason: "" },
        async save(details) {
            await onSave(details);
            onClose();
        },
    });
    return (
        <FormSheet title={title} saveLabel={saveLabel} form={form} onClose={onClose}>
            {children(form)}
            <FormField control={form.control} name="reason" label="Reason (optional)" />
        </FormSheet>
    );
}
