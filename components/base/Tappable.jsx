import { Pressable, StyleSheet } from "react-native";

import { TARGET } from "@/assets/styles/measures";

// A phone dims a control at once and keeps it dim for a moment. Only the browser reads these.
const AS_ON_A_PHONE = { delayPressIn: 0, delayPressOut: 70 };

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export default function Tappable({ role = "button", style, ...rest }) {
    return (
        <Pressable
            role={role}
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
            {...AS_ON_A_PHONE}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({
    target: { minWidth: TARGET, minHeight: TARGET },
    pressed: { opacity: 0.6 },
});
