import { StyleSheet, useWindowDimensions, View } from "react-native";

import { MARGIN, PANEL_RADIUS, READING_WIDTH } from "@/assets/styles/measures";
import { schemeStyles } from "@/components/base/theme";
import Lamp from "@/components/live/Lamp";

const HEIGHT = 84;

/** The scoreboard as the game left it. */
export default function FinalBoard({ report: { totalPlays, teams } }) {
    const styles = useStyles();
    const width = Math.min(useWindowDimensions().width, READING_WIDTH) - 2 * MARGIN;
    const [{ minPlays, shortCount }] = teams;
    const lamp = (name, value) => ({
        name,
        value,
        spoken: `${name}: ${value}`,
        width: width / 3,
        height: HEIGHT,
    });

    return (
        <View style={styles.board}>
            <Lamp {...lamp("Total plays", totalPlays)} icon="football" tone="lampAmber" />
            <Lamp {...lamp("Minimum", minPlays)} icon="flag-outline" tone="lampAmber" />
            <Lamp
                {...lamp("Short", shortCount)}
                icon={shortCount > 0 ? "alert-outline" : "check-bold"}
                tone={shortCount > 0 ? "lampRed" : "lampGreen"}
            />
        </View>
    );
}

const useStyles = schemeStyles((colors) =>
    StyleSheet.create({
        board: {
            flexDirection: "row",
            height: HEIGHT,
            borderRadius: PANEL_RADIUS,
            borderWidth: 2,
            borderColor: colors.boardEdge,
            backgroundColor: colors.board,
        },
    }),
);
