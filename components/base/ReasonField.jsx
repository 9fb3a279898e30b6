import { useWatch } from "react-hook-form";

import Choices from "./Choices";
import FormField from "./FormField";

/** A form's `reason`: one tap on one of the `common` ones, or typed. */
export default function ReasonField({ form: { control, setValue }, common, ...field }) {
    const reason = useWatch({ control, name: "reason" });
    const choose = (chosen) =>
        setValue("reason", chosen === reason ? "" : chosen, { shouldValidate: true });
    return (
        <>
            <Choices
                label="Common reasons"
                options={common.map((label) => ({ label, value: label }))}
                value={reason}
                onChange={choose}
            />
            <FormField control={control} name="reason" returnKeyType="done" {...field} />
        </>
    );
}
