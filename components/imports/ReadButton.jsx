import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import layout from "@/assets/styles/layout";
import Button from "@/components/base/Button";
import Label from "@/components/base/Label";
import Note from "@/components/base/Note";

/** A source's main button. It gives way to progress while `reading`, and shows the last `problem`. */
export default function ReadButton({ reading, problem, ...rest }) {
    if (reading) {
        return (
            <View style={[layout.row, layout.centred, styles.progress]}>
                <ActivityIndicator aria-label="Reading" />
                <Label kind="strong" aria-live="polite" style={layout.shrink}>
                    Reading the roster…
                </Label>
            </View>
        );
    }
    return (
        <>
            {problem ? <Note problem>{problem}</Note> : null}
            <Button kind="go" {...rest} />
        </>
    );
}

const styles = StyleSheet.create({
    progress: { minHeight: 56 },
});
