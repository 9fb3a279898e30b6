import { Pressable, StyleSheet } from "react-native";

import { TARGET } from "@/assets/styles/measures";

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export default function Tappable({ role = "button", style, ...rest }) {
    return (
        <Pressable
            role={role}
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({
    target: { minWidth: TARGET, minHeight: TARGET },
    pressed: { opacity: 0.6 },
});
