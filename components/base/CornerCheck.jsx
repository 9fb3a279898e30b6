import { StyleSheet } from "react-native";

import { RADIUS } from "@/assets/styles/measures";

import Icon from "./Icon";
import { schemeStyles } from "./theme";

/** The "on field" check in the corner of a tile or chip. It takes no room. */
export default function CornerCheck({ size }) {
    const styles = useStyles();
    return <Icon name="check-bold" size={size - 3} tone="onGo" style={styles.corner} />;
}

const useStyles = schemeStyles((colors) =>
    StyleSheet.create({
        corner: {
            position: "absolute",
            top: -1,
            left: -1,
            padding: 1.5,
            borderTopLeftRadius: RADIUS - 3,
            borderBottomRightRadius: 8,
            backgroundColor: colors.lampGreen,
        },
    }),
);
