import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import layout from "@/assets/styles/layout";
import Button from "@/components/base/Button";
import Label from "@/components/base/Label";
import Note from "@/components/base/Note";
import { useAnnouncement } from "@/components/base/useAnnouncement";

const READING = "Reading the roster…";

/** A source's main button. It gives way to progress while `reading`, and shows the last `problem`. */
export default function ReadButton({ reading, problem, ...rest }) {
    useAnnouncement(reading && READING);
    if (reading) {
        return (
            <View style={[layout.row, layout.centred, styles.progress]}>
                <ActivityIndicator aria-label="Reading" />
                <Label kind="strong" aria-live="polite" style={layout.shrink}>
                    {READING}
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
