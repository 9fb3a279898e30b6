import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import { GAP } from "@/assets/styles/measures";
import Heading from "@/components/base/Heading";
import Label from "@/components/base/Label";
import Panel from "@/components/base/Panel";

// A phone that is the hotspot can't read its own address, so the other one hosts.
const STEPS = [
    "One phone turns on its hotspot in Settings.",
    "The other phone connects to that hotspot, and taps Host.",
    "The phone with the hotspot taps Join.",
];

export default function HotspotSteps() {
    return (
        <Panel>
            <Heading>No Wi-Fi at the field?</Heading>
            {STEPS.map((step, index) => (
                <View key={step} style={styles.step}>
                    <Label kind="strong" tone="primary" style={styles.number}>
                        {`${index + 1}.`}
                    </Label>
                    <Label style={layout.fill}>{step}</Label>
                </View>
            ))}
        </Panel>
    );
}

const styles = StyleSheet.create({
    step: { flexDirection: "row", alignItems: "baseline", gap: GAP },
    number: { minWidth: 16 },
});
