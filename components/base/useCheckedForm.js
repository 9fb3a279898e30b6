import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { explain } from "./explain";
import useOneAtATime from "./useOneAtATime";

/**
 * A react-hook-form form checked by a schema from `rules/`. `submit` hands `save` the cleaned
 * values, once however fast it is pressed. If `save` rejects, what was typed stays, and the message
 * goes beside the field that it names, or else into `problem`. `showFailure(error)` does the
 * same for a save that goes on after a question.
 */
export default function useCheckedForm({ schema, values, save }) {
    "use no memo"; // react-hook-form's state is a mutable proxy.
    const form = useForm({ resolver: zodResolver(schema), defaultValues: values });

    function showFailure(error) {
        const name = error.field in values ? error.field : "root";
        form.setError(name, { message: explain(error) }, { shouldFocus: true });
    }

    async function saveOrExplain(checked) {
        try {
            await save(checked);
        } catch (error) {
            showFailure(error);
        }
    }

    const submit = useOneAtATime(() => form.handleSubmit(saveOrExplain)());
    const { errors, isDirty } = form.formState;
    const { control, setValue, setFocus } = form;
    return {
        control,
        setValue,
        setFocus,
        submit,
        showFailure,
        isDirty,
        problem: errors.root?.message,
    };
}
