import { useWatch } from "react-hook-form";

import Button from "@/components/base/Button";
import Choices from "@/components/base/Choices";
import Heading from "@/components/base/Heading";
import ReasonField from "@/components/base/ReasonField";
import useCheckedForm from "@/components/base/useCheckedForm";
import FormSheet from "@/components/dialogs/FormSheet";
import { attendanceInput } from "@/rules/inputs";
import { numberAndName } from "@/rules/players";
import { STATUS_NAMES } from "@/rules/wording";

const STATUSES = Object.entries(STATUS_NAMES).map(([value, label]) => ({ value, label }));
const REASONS = {
    absent: ["Not here", "Sick", "Left early"],
    injured: ["Hurt today", "Hurt earlier"],
};

/** Marks a player available, absent or injured. `onSave` gets `{ status, reason }`. */
export default function AttendanceSheet({ player, onSave, onFix, onClose }) {
    const form = useCheckedForm({
        schema: attendanceInput,
        values: { status: player.status, reason: player.reason ?? "" },
        async save(attendance) {
            await onSave(attendance);
            onClose();
        },
    });
    const status = useWatch({ control: form.control, name: "status" });

    return (
        <FormSheet title={numberAndName(player)} form={form} onClose={onClose}>
            <Choices
                label="Status"
                options={STATUSES}
                value={status}
                onChange={(chosen) => form.setValue("status", chosen)}
            />
            {status !== "available" && (
                <>
                    <Heading>Why?</Heading>
                    <ReasonField
                        form={form}
                        common={REASONS[status]}
                        label="Reason"
                        onSubmitEditing={form.submit}
                    />
                </>
            )}
            {onFix && (
                <Button
                    icon="pencil-outline"
                    label="Fix number or name"
                    // It replaces this sheet, which would lose a typed reason.
                    disabled={form.isDirty}
                    onPress={onFix}
                />
            )}
        </FormSheet>
    );
}
