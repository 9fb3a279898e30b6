import { StyleSheet, View } from "react-native";
import { TextInput } from "react-native-paper";

import { RADIUS } from "@/assets/styles/measures";

import Label from "./Label";
import Note from "./Note";
import { schemeStyles, useLook } from "./theme";

/** A text input with its label above, and its hint or error below. */
export default function TextBox({ label, hint, error, style, inputStyle, ...rest }) {
    const styles = useStyles();
    const { scheme, textScale } = useLook();
    return (
        <View style={[styles.box, style]}>
            <Label kind="strong" size={15} aria-hidden>
                {label}
            </Label>
            <TextInput
                mode="outlined"
                aria-label={label}
                aria-invalid={Boolean(error)}
                accessibilityHint={error ?? hint}
                error={Boolean(error)}
                allowFontScaling={false}
                keyboardAppearance={scheme === "night" ? "dark" : "light"}
                outlineStyle={styles.outline}
                style={[
                    styles.input,
                    { fontSize: Math.round(17 * Math.min(textScale, 2)) },
                    inputStyle,
                ]}
                {...rest}
            />
            {error ? <Note problem>{error}</Note> : null}
            {hint && !error ? (
                <Label kind="small" tone="onSurfaceVariant">
                    {hint}
                </Label>
            ) : null}
        </View>
    );
}

const useStyles = schemeStyles((colors) =>
    StyleSheet.create({
        box: { gap: 4 },
        input: { backgroundColor: colors.tile },
        outline: { borderRadius: RADIUS },
    }),
);
