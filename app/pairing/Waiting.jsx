import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import layout from "@/assets/styles/layout";
import Button from "@/components/base/Button";
import Label from "@/components/base/Label";
import { useAnnouncement } from "@/components/base/useAnnouncement";
import { useAttempt } from "@/components/dialogs/hooks";
import { usePairing } from "@/stores/hooks";

/** A wait for the other phone, in words, and the way out of it. */
export default function Waiting({ words }) {
    const cancel = usePairing((state) => state.cancel);
    const attempt = useAttempt();
    useAnnouncement(words);
    return (
        <View style={[layout.row, styles.row]}>
            <ActivityIndicator aria-label="Waiting" size={22} />
            <Label kind="strong" maxScale={1.5} style={layout.fill}>
                {words}
            </Label>
            <Button
                label="Cancel"
                maxScale={1.4}
                onPress={() => attempt(cancel(), "That could not be cancelled")}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { gap: 12 },
});
