import { StyleSheet, Text } from "react-native";

import typography from "@/assets/styles/typography";

import { useLook } from "./theme";

const built = new Map();

// Registered styles become classes in the browser, which is far cheaper than inline styles.
function textStyle(kind, fontSize, color) {
    const key = `${kind} ${fontSize} ${color}`;
    if (!built.has(key)) {
        const { fontFamily, leading, capitals } = typography[kind];
        const text = {
            fontFamily,
            fontSize,
            color,
            lineHeight: Math.round(fontSize * leading),
            includeFontPadding: false,
            ...(capitals && { textTransform: "uppercase", letterSpacing: 0.6 }),
        };
        built.set(key, StyleSheet.create({ text }).text);
    }
    return built.get(key);
}

/**
 * All of the app's text. `kind` is a key of the typography and `tone` a colour's name. It follows
 * the system's text size up to `maxScale`, which only text in a box of fixed size should lower.
 */
export default function Label({
    kind = "body",
    tone = "onSurface",
    size,
    maxScale = 3,
    style,
    ...rest
}) {
    const { colors, textScale } = useLook();
    const fontSize = Math.round((size ?? typography[kind].size) * Math.min(textScale, maxScale));
    return (
        <Text
            allowFontScaling={false}
            style={[textStyle(kind, fontSize, colors[tone]), style]}
            {...rest}
        />
    );
}
