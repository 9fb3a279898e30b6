import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { PANEL_RADIUS } from "@/assets/styles/measures";

import { schemeStyles } from "./theme";

/** The stadium's black glass, in one pane or three. `children({ width, height })` fills them with Lamps. */
export default function Board({ height, panes = 3, children, ...rest }) {
    const styles = useStyles();
    const [width, setWidth] = useState(300);
    return (
        <View
            onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
            style={[styles.board, { height }]}
            {...rest}
        >
            {panes === 3 && <View style={styles.dividers} />}
            {children({ width: width / panes, height })}
        </View>
    );
}

const useStyles = schemeStyles((colors) =>
    StyleSheet.create({
        board: {
            flexDirection: "row",
            borderRadius: PANEL_RADIUS,
            borderWidth: 2,
            borderColor: colors.boardEdge,
            backgroundColor: colors.board,
        },
        dividers: {
            position: "absolute",
            top: 8,
            bottom: 8,
            left: "33.3%",
            right: "33.3%",
            borderLeftWidth: 1,
            borderRightWidth: 1,
            borderColor: colors.boardEdge,
        },
    }),
);
