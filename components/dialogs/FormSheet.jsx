import Note from "@/components/base/Note";

import Sheet from "./Sheet";
import SheetButton from "./SheetButton";

/** A Sheet around a form from `useCheckedForm`. */
export default function FormSheet({ title, form, saveLabel = "Save", onClose, children }) {
    return (
        <Sheet
            title={title}
            holdsTyping={form.isDirty}
            onClose={onClose}
            actions={
                <>
                    <SheetButton label="Cancel" onPress={onClose} />
                    <SheetButton label={saveLabel} kind="go" onPress={form.submit} />
                </>
            }
        >
            {children}
            {form.problem ? <Note problem>{form.problem}</Note> : null}
        </Sheet>
    );
}
