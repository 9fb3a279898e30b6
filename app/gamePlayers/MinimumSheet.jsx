import * as z from "zod";

import FormField from "@/components/base/FormField";
import useCheckedForm from "@/components/base/useCheckedForm";
import FormSheet from "@/components/dialogs/FormSheet";
import { minPlaysInput } from "@/rules/inputs";

const schema = z.object({ minPlays: minPlaysInput });

export default function MinimumSheet({ minPlays, onSave, onClose }) {
    const form = useCheckedForm({
        schema,
        values: { minPlays: String(minPlays) },
        async save(checked) {
            await onSave(checked);
            onClose();
        },
    });
    return (
        <FormSheet title="This game's minimum" form={form} onClose={onClose}>
            <FormField
                control={form.control}
                name="minPlays"
                label="Minimum plays"
                hint="The change is listed in the game's record."
                inputMode="numeric"
                onSubmitEditing={form.submit}
            />
        </FormSheet>
    );
}
