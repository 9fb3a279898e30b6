import { useController } from "react-hook-form";

import TextBox from "./TextBox";

/** A TextBox bound to one field of a form from `useCheckedForm`. */
export default function FormField({ control, name, ...rest }) {
    const { field, fieldState } = useController({ control, name });
    const { ref, value, onChange, onBlur } = field;
    return (
        <TextBox
            ref={ref}
            value={String(value ?? "")}
            onChangeText={onChange}
            onBlur={onBlur}
            error={fieldState.error?.message}
            {...rest}
        />
    );
}
