import Button from "@/components/base/Button";
import Note from "@/components/base/Note";

/** A form screen's main button, with the reason for a failed save where it can't be scrolled away. */
export default function FormFooter({ form, label, icon }) {
    return (
        <>
            {form.problem ? <Note problem>{form.problem}</Note> : null}
            <Button kind="go" icon={icon} label={label} onPress={form.submit} />
        </>
    );
}
