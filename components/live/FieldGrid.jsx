import { ScrollView, StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import { isAvailable } from "@/rules/players";
import { useGame } from "@/stores/hooks";

import FieldTile from "./FieldTile";
import { placedPlayers } from "./fitTiles";

/** One side's tiles, in fixed places. A player who goes out leaves the place empty. */
export default function FieldGrid({ side, gap, width, height }) {
    const roster = useGame((state) => state.game.rosters[side]);
    return (
        <ScrollView
            testID={`grid-${side}`}
            persistentScrollbar
            alwaysBounceVertical={false}
            style={layout.fill}
            contentContainerStyle={[styles.tiles, { gap }]}
        >
            {placedPlayers(roster).map((player) =>
                isAvailable(player) ? (
                    <FieldTile
                        key={player.id}
                        player={player}
                        side={side}
                        width={width}
                        height={height}
                    />
                ) : (
                    <View key={player.id} style={{ width, height }} />
                ),
            )}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    tiles: { flexDirection: "row", flexWrap: "wrap" },
});
