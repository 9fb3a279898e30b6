import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { PANEL_RADIUS } from "@/assets/styles/measures";
import { schemeStyles } from "@/components/base/theme";
import { useGame } from "@/stores/hooks";

import Lamp from "./Lamp";

function PlaysRun(box) {
    const count = useGame((state) => state.tally.playsRun);
    return (
        <Lamp
            testID="plays-run"
            name="Plays run"
            spoken={`Plays run: ${count}`}
            icon="football"
            tone="lampAmber"
            value={count}
            {...box}
        />
    );
}

function StillShort({ side, ...box }) {
    const count = useGame((state) => state.short[side].length);
    const look =
        count > 0
            ? {
                  name: "Still short",
                  spoken: `Still short: ${count}`,
                  icon: "alert-outline",
                  tone: "lampRed",
              }
            : {
                  name: "Nobody short",
                  spoken: "Still short: 0. Nobody is short.",
                  icon: "check-bold",
                  tone: "lampGreen",
              };
    return <Lamp testID="still-short" value={count} {...look} {...box} />;
}

function OnField({ side, ...box }) {
    const count = useGame((state) => state.field[side].length);
    return (
        <Lamp
            testID="on-field"
            name="On field"
            spoken={`On field: ${count}`}
            icon="account-group"
            tone="lampGreen"
            value={count}
            {...box}
        />
    );
}

export default function Scoreboard({ side, height }) {
    const styles = useStyles();
    const [width, setWidth] = useState(300);
    const box = { width: width / 3, height };
    return (
        <View
            testID="scoreboard"
            onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
            style={[styles.board, { height }]}
        >
            <PlaysRun {...box} />
            <View style={styles.divider} />
            <StillShort side={side} {...box} />
            <View style={styles.divider} />
            <OnField side={side} {...box} />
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
        divider: { width: 1, marginVertical: 8, backgroundColor: colors.boardEdge },
    }),
);
