import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import layout from "@/assets/styles/layout";
import Button from "@/components/base/Button";
import Label from "@/components/base/Label";
import { useAttempt } from "@/components/dialogs/hooks";

/** A wait, in words, and the way out of it. `onCancel` returns a promise. */
export default function Waiting({ words, onCancel }) {
    const attempt = useAttempt();
    return (
        <View style={[layout.row, styles.row]}>
            <ActivityIndicator aria-label="Waiting" size={22} />
            <Label kind="strong" maxScale={1.5} aria-live="polite" style={layout.fill}>
                {words}
            </Label>
            <Button
                label="Cancel"
                maxScale={1.4}
                onPress={() => attempt(onCancel(), "That could not be cancelled")}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { gap: 12 },
});
