import { StyleSheet, View } from "react-native";

import { RADIUS } from "@/assets/styles/measures";
import Label from "@/components/base/Label";
import { schemeStyles } from "@/components/base/theme";

/** A passing message. It takes room of its own and covers nothing. `compact` fits a 48-point row. */
export default function Notice({ message, compact, style }) {
    const styles = useStyles();
    return (
        <View testID="notice" style={[styles.notice, compact && styles.compact, style]}>
            <Label
                kind="strong"
                size={compact ? 14 : 15}
                maxScale={compact ? 1.1 : 1.4}
                numberOfLines={compact ? 2 : undefined}
                tone="inverseOnSurface"
            >
                {message}
            </Label>
        </View>
    );
}

const useStyles = schemeStyles((colors) =>
    StyleSheet.create({
        notice: {
            paddingHorizontal: 14,
            paddingVertical: 10,
            borderRadius: RADIUS,
            backgroundColor: colors.inverseSurface,
        },
        compact: { alignSelf: "stretch", justifyContent: "center", paddingVertical: 0 },
    }),
);
