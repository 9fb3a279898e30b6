import { useWatch } from "react-hook-form";

import Choices from "@/components/base/Choices";
import FormField from "@/components/base/FormField";
import useCheckedForm from "@/components/base/useCheckedForm";
import FormSheet from "@/components/dialogs/FormSheet";
import { attendanceInput } from "@/rules/inputs";
import { fullName } from "@/rules/players";
import { STATUS_NAMES } from "@/rules/wording";

const STATUSES = Object.entries(STATUS_NAMES).map(([value, label]) => ({ value, label }));

/** Marks a player available, absent or injured. `onSave` gets `{ status, reason }`. */
export default function AttendanceSheet({ player, onSave, onClose, children }) {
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
        <FormSheet title={`#${player.jersey} ${fullName(player)}`} form={form} onClose={onClose}>
            <Choices
                label="Status"
                options={STATUSES}
                value={status}
                onChange={(chosen) => form.setValue("status", chosen)}
            />
            {status !== "available" && (
                <FormField
                    control={form.control}
                    name="reason"
                    label="Reason"
                    onSubmitEditing={form.submit}
                />
            )}
            {children}
        </FormSheet>
    );
}
