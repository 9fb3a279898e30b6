import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { sidesOf } from "@/rules/game/setup";
import { useGame } from "@/stores/hooks";

import FieldGrid from "./FieldGrid";
import { fitTiles, placedPlayers } from "./fitTiles";
import TeamColors from "./TeamColors";

const BETWEEN_ROSTERS = 36;

/** The grids of `sides`. A roster out of view stays mounted, so that its tab opens at once. */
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
            onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setBox(layout)}
            style={styles.grids}
        >
            {box &&
                sidesOf({ rosters }).map((side) => (
                    <TeamColors key={side} side={side}>
                        <FieldGrid
                            side={side}
                            hidden={!sides.includes(side)}
                            gap={gap}
                            {...tileSize(side)}
                        />
                    </TeamColors>
                ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grids: { flex: 1, flexDirection: "row", gap: BETWEEN_ROSTERS },
});
