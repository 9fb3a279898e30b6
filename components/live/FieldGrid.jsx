import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import { isAvailable } from "@/rules/players";
import { useGame } from "@/stores/hooks";

import FieldTile from "./FieldTile";
import { fitTiles } from "./fitTiles";

/** One side's tiles, in fixed places. A player who goes out leaves the place empty. */
export default function FieldGrid({ side, gap }) {
    const players = useGame((state) => state.game.rosters[side].players);
    const [box, setBox] = useState(null);
    const placed = players.filter(({ hasTile }) => hasTile);
    const size = box && fitTiles(box, placed.length, gap);

    return (
        <ScrollView
            testID={`grid-${side}`}
            persistentScrollbar
            alwaysBounceVertical={false}
            onLayout={({ nativeEvent }) =>
                nativeEvent.layout.width > 0 && setBox(nativeEvent.layout)
            }
            style={layout.fill}
            contentContainerStyle={[styles.tiles, { gap }]}
        >
            {size &&
                placed.map((player) =>
                    isAvailable(player) ? (
                        <FieldTile key={player.id} player={player} side={side} {...size} />
                    ) : (
                        <View key={player.id} style={size} />
                    ),
                )}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    tiles: { flexDirection: "row", flexWrap: "wrap" },
});
