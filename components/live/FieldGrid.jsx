import { ScrollView, StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import { RADIUS } from "@/assets/styles/measures";
import Label from "@/components/base/Label";
import { useLook } from "@/components/base/theme";
import { isAvailable } from "@/rules/players";
import { useGame } from "@/stores/hooks";

import FieldTile from "./FieldTile";
import { placedPlayers } from "./fitTiles";

function EmptyPlace({ width, height }) {
    const borderColor = useLook().colors.outlineVariant;
    return (
        <View aria-hidden style={[layout.centred, styles.empty, { width, height, borderColor }]}>
            <Label size={13} maxScale={1} tone="onSurfaceVariant">
                Out
            </Label>
        </View>
    );
}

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
                    <EmptyPlace key={player.id} width={width} height={height} />
                ),
            )}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    tiles: { flexDirection: "row", flexWrap: "wrap" },
    empty: { borderRadius: RADIUS, borderWidth: 1, borderStyle: "dashed" },
});
