import { StyleSheet, useWindowDimensions, View } from "react-native";

import { MARGIN, PANEL_RADIUS } from "@/assets/styles/measures";
import { schemeStyles } from "@/components/base/theme";
import Lamp from "@/components/live/Lamp";

const TALLEST = 170;

/** The host's code, lit large enough to read at arm's length in the sun. */
export default function CodeBoard({ code }) {
    const styles = useStyles();
    const screen = useWindowDimensions();
    const height = Math.min(screen.height / 4, TALLEST);

    return (
        <View style={[styles.board, { height }]}>
            <Lamp
                testID="pairing-code"
                name="Pairing code"
                spoken={`Code: ${[...code].join(" ")}`}
                icon="key-variant"
                tone="lampAmber"
                value={code}
                width={screen.width - 4 * MARGIN}
                height={height}
            />
        </View>
    );
}

const useStyles = schemeStyles((colors) =>
    StyleSheet.create({
        board: {
            borderRadius: PANEL_RADIUS,
            borderWidth: 2,
            borderColor: colors.boardEdge,
            backgroundColor: colors.board,
        },
    }),
);
