import { useState } from "react";
import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import { sidesOf } from "@/rules/game/setup";
import { useGame } from "@/stores/hooks";

import FieldGrid from "./FieldGrid";
import { fitTiles, placedPlayers } from "./fitTiles";
import TeamColors from "./TeamColors";

const BETWEEN_ROSTERS = 36;

function Pane({ hidden, children }) {
    return (
        <View
            collapsable={false}
            aria-hidden={hidden}
            inert={hidden}
            style={hidden ? styles.hidden : layout.fill}
        >
            {children}
        </View>
    );
}

/** The grids of `sides`. A roster out of view stays laid out, so that its tab opens at once. */
export default function FieldGrids({ sides, gap }) {
    const rosters = useGame((state) => state.game.rosters);
    const [box, setBox] = useState(null);

    // Rosters side by side share a tile size, so that their rows line up.
    function tileSize(side) {
        const inView = sides.includes(side) ? sides : [side];
        const count = Math.max(...inView.map((each) => placedPlayers(rosters[each]).length));
        const width = (box.width + BETWEEN_ROSTERS) / inView.length - BETWEEN_ROSTERS;
        return fitTiles({ width, height: box.height }, count, gap);
    }

    return (
        <View
            testID="grids"
            onLayout={({ nativeEvent: { layout: next } }) => next.width > 0 && setBox(next)}
            style={styles.grids}
        >
            {box &&
                sidesOf({ rosters }).map((side) => (
                    <Pane key={side} hidden={!sides.includes(side)}>
                        <TeamColors side={side}>
                            <FieldGrid side={side} gap={gap} {...tileSize(side)} />
                        </TeamColors>
                    </Pane>
                ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grids: { flex: 1, flexDirection: "row", gap: BETWEEN_ROSTERS },
    hidden: { position: "absolute", inset: 0, opacity: 0, pointerEvents: "none" },
});
