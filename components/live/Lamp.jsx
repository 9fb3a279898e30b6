import { memo } from "react";
import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import Icon from "@/components/base/Icon";
import Label from "@/components/base/Label";

import LitDigits, { LampValue } from "./LitDigits";

// A digit of the segment font is this much of its size wide.
const DIGIT_WIDTH = 0.82;

const Face = memo(function Face({ places, name, icon, tone, width, height }) {
    const nameSize = Math.min(height * 0.22, width * 0.13, 22);
    const size = Math.min(height * 0.53, height - 26, (width - 12) / (places * DIGIT_WIDTH));
    return (
        <>
            <LitDigits places={places} size={size} tone={tone} />
            <View style={styles.name}>
                <Icon name={icon} size={nameSize} tone="onBoard" />
                <Label kind="section" size={nameSize} maxScale={1} tone="onBoard" numberOfLines={1}>
                    {name}
                </Label>
            </View>
        </>
    );
});

/** One value of the scoreboard: lit digits over unlit segments, with its icon and name. */
export default function Lamp({ value, spoken, testID, ...face }) {
    return (
        <View
            accessible
            role="img"
            aria-label={spoken}
            testID={testID}
            style={[layout.fill, layout.centred]}
        >
            <LampValue value={value}>
                <Face places={Math.max(2, String(value).length)} {...face} />
            </LampValue>
        </View>
    );
}

const styles = StyleSheet.create({
    name: { flexDirection: "row", alignItems: "center", gap: 4, marginTop: 1 },
});
