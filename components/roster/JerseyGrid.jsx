import { useDeferredValue, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { MARGIN, READING_WIDTH } from "@/assets/styles/measures";
import { useLook } from "@/components/base/theme";

import JerseyTile from "./JerseyTile";

const GAP = 6;
const NARROWEST = 62;
const LARGEST_SCALE = 1.3;
// About a phone's screenful. The tiles past these are drawn a moment later.
const FIRST_TILES = 50;

/** Tiles that fill their width, inside something that scrolls. `checkedIds` makes them checkboxes. */
export default function JerseyGrid({ players, checkedIds, onPress, label, narrowest = NARROWEST }) {
    const { textScale } = useLook();
    const window = useWindowDimensions();
    // A right guess at the width saves drawing every tile twice.
    const [width, setWidth] = useState(Math.min(window.width, READING_WIDTH) - 2 * MARGIN);
    const most = useDeferredValue(Infinity, FIRST_TILES);

    // A point is kept spare, since the measured width is rounded and a tile must not wrap early.
    const room = width + GAP - 1;
    const smallest = narrowest * Math.min(Math.max(textScale, 1), LARGEST_SCALE);
    const side = room / Math.max(1, Math.floor(room / (smallest + GAP))) - GAP;

    function measure({ nativeEvent: { layout } }) {
        if (layout.width > 0) setWidth(layout.width);
    }

    return (
        <View role="group" aria-label={label} onLayout={measure} style={styles.grid}>
            {players.slice(0, most).map((player) => (
                <JerseyTile
                    key={player.id}
                    player={player}
                    checked={checkedIds?.includes(player.id)}
                    width={side}
                    height={side}
                    onPress={() => onPress(player)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", gap: GAP },
});
