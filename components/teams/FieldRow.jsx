import { StyleSheet, View } from "react-native";

import { useLook } from "@/components/base/theme";

const NARROWEST = 156;

/** Short fields side by side, or one under another when the text is too large for that. */
export default function FieldRow({ children }) {
    const { textScale } = useLook();
    return (
        <View style={styles.row}>
            {children.map((field, place) => (
                <View
                    key={place}
                    style={{ flexGrow: 1, flexShrink: 1, flexBasis: NARROWEST * textScale }}
                >
                    {field}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
});
