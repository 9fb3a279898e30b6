import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import { RADIUS } from "@/assets/styles/measures";
import Label from "@/components/base/Label";
import Tappable from "@/components/base/Tappable";
import { schemeStyles } from "@/components/base/theme";

/**
 * A line of the record: a `number` on a plate, then `children`. A screen reader takes it in as one
 * item. With `onPress` it is a button.
 */
export default function RecordRow({ number, struck, onPress, children, ...rest }) {
    const styles = useStyles();
    const Row = onPress ? Tappable : View;
    return (
        <Row accessible onPress={onPress} style={styles.row} {...rest}>
            <View style={[styles.plate, struck && styles.emptyPlate]}>
                <Label
                    kind="jersey"
                    size={number.length > 3 ? 18 : 24}
                    maxScale={1}
                    tone={struck ? "onSurfaceVariant" : "jersey"}
                    style={struck && styles.struck}
                >
                    {number}
                </Label>
            </View>
            <View style={[layout.fill, styles.words]}>{children}</View>
        </Row>
    );
}

const useStyles = schemeStyles((colors) =>
    StyleSheet.create({
        row: {
            flexDirection: "row",
            gap: 12,
            paddingVertical: 8,
            borderBottomWidth: 1,
            borderColor: colors.outlineVariant,
        },
        plate: {
            width: 52,
            height: 44,
            alignItems: "center",
            justifyContent: "center",
            borderRadius: RADIUS - 4,
            borderWidth: 1,
            borderColor: colors.outline,
            backgroundColor: colors.tile,
        },
        emptyPlate: { borderStyle: "dashed", backgroundColor: "transparent" },
        struck: { textDecorationLine: "line-through" },
        words: { justifyContent: "center", gap: 2 },
    }),
);
