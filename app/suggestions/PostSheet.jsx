import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import FormField from "@/components/base/FormField";
import Note from "@/components/base/Note";
import useCheckedForm from "@/components/base/useCheckedForm";
import { useAttempt } from "@/components/dialogs/hooks";
import Sheet from "@/components/dialogs/Sheet";
import SheetButton from "@/components/dialogs/SheetButton";
import { MAX_BODY_LENGTH, TITLE_LENGTH } from "@/rules/suggestionInputs";
import { draftInput } from "@/rules/suggestions";
import { useSuggestions } from "@/stores/hooks";

import PostProblem from "./PostProblem";

export default function PostSheet({ onPosted, onClose }) {
    const { draft, posting, postProblem, editDraft, post } = useSuggestions((state) => state);
    const attempt = useAttempt();
    const form = useCheckedForm({
        schema: draftInput,
        values: draft,
        async save() {
            if (!(await post())) return;
            onClose();
            onPosted();
        },
    });

    const field = (name) => ({
        control: form.control,
        name,
        readOnly: posting,
        onChange: ({ nativeEvent }) =>
            attempt(editDraft({ [name]: nativeEvent.text }), "Your draft was not saved"),
    });
    const postLabel = postProblem ? "Try again" : "Post";

    return (
        <Sheet
            title="Suggest an idea"
            onClose={onClose}
            actions={
                <View style={[layout.fill, layout.stack]}>
                    <PostProblem />
                    <View style={layout.row}>
                        <SheetButton label="Close" onPress={onClose} />
                        <SheetButton
                            kind="go"
                            label={posting ? "Posting…" : postLabel}
                            disabled={posting}
                            onPress={form.submit}
                        />
                    </View>
                </View>
            }
        >
            <FormField
                {...field("title")}
                label="Title"
                hint={`${TITLE_LENGTH.min} to ${TITLE_LENGTH.max} characters`}
            />
            <FormField
                {...field("body")}
                label="Details (optional)"
                hint={`${draft.body.length} of ${MAX_BODY_LENGTH} characters`}
                multiline
                inputStyle={styles.details}
            />
            <Note icon="earth">Everyone can read what you post, so leave out players’ names.</Note>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    details: { minHeight: 110 },
});
