import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";

import Button from "./Button";

/** One of a few `options`, each `{ value, label }`. The chosen one carries a check. */
export default function Choices({ label, options, value, onChange, style }) {
    return (
        <View role="radiogroup" aria-label={label} style={[layout.wrap, style]}>
            {options.map((option) => (
                <Button
                    key={option.label}
                    role="radio"
                    aria-checked={option.value === value}
                    label={option.label}
                    icon={option.value === value ? "check" : undefined}
                    kind={option.value === value ? "chosen" : "plain"}
                    onPress={() => onChange(option.value)}
                    style={styles.choice}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    choice: { flexGrow: 1, paddingHorizontal: 8, maxWidth: "100%" },
});
