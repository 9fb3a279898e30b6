import Label from "@/components/base/Label";
import useCheckedForm from "@/components/base/useCheckedForm";
import FormSheet from "@/components/dialogs/FormSheet";
import { playerInput } from "@/rules/inputs";

import PlayerFields, { NO_PLAYER, playerValues } from "./PlayerFields";

/** A player's number and name, with a `note` and any `children` under them. */
export default function PlayerSheet({ player = NO_PLAYER, note, onSave, children, ...sheet }) {
    const form = useCheckedForm({
        schema: playerInput,
        values: playerValues(player),
        async save(checked) {
            await onSave(checked);
            sheet.onClose();
        },
    });
    return (
        <FormSheet form={form} {...sheet}>
            <PlayerFields form={form} />
            {note ? (
                <Label kind="small" tone="onSurfaceVariant">
                    {note}
                </Label>
            ) : null}
            {children}
        </FormSheet>
    );
}
