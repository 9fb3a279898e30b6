import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

import { useLook } from "./theme";

/** The green of a screen's main action. It fills its parent, which must clip it. */
export default function GoGradient() {
    const { colors } = useLook();
    return (
        <LinearGradient colors={[colors.goTop, colors.goBottom]} style={StyleSheet.absoluteFill} />
    );
}
