import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import Button from "@/components/base/Button";
import Heading from "@/components/base/Heading";
import Label from "@/components/base/Label";
import Panel from "@/components/base/Panel";
import { usePairing } from "@/stores/hooks";

// Review lists them all; here they must not push the players off the screen.
const MOST_NOTES = 3;

/** How this phone's count compares with the paired phone's. */
export default function PairedPanel({ gameId, report: { comparison, locked } }) {
    const navigation = useNavigation();
    const link = usePairing((state) => state.link);
    const notes = comparison?.notes ?? [];

    return (
        <Panel>
            <Heading>Paired check</Heading>
            {comparison && <Label kind="strong">{comparison.line}</Label>}
            {notes.slice(0, MOST_NOTES).map((note, index) => (
                <Label key={index} kind="small" tone="onSurfaceVariant">
                    {note}
                </Label>
            ))}
            {notes.length > MOST_NOTES && (
                <Label kind="small" tone="onSurfaceVariant">
                    {`And ${notes.length - MOST_NOTES} more, in Review and the exports.`}
                </Label>
            )}
            <View style={layout.wrap}>
                <Button
                    label="Review"
                    icon="compare-horizontal"
                    onPress={() => navigation.navigate("Review", { gameId })}
                    style={styles.button}
                />
                {link !== "connected" && !locked && (
                    <Button
                        label={link === "unpaired" ? "Pair phones" : "Reconnect"}
                        icon="wifi"
                        onPress={() => navigation.navigate("Pairing", { gameId })}
                        style={styles.button}
                    />
                )}
            </View>
        </Panel>
    );
}

const styles = StyleSheet.create({
    button: { flexGrow: 1, maxWidth: "100%" },
});
