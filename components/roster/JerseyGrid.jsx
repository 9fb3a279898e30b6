import { useState } from "react";
import { StyleSheet, View } from "react-native";

import JerseyTile from "./JerseyTile";

const GAP = 6;
const NARROWEST = 62;
const FIRST_GUESS = 320;

/** Tiles that fill their width, inside something that scrolls. `checkedIds` makes them checkboxes. */
export default function JerseyGrid({ players, checkedIds, onPress, label, narrowest = NARROWEST }) {
    const [width, setWidth] = useState(FIRST_GUESS);
    const columns = Math.max(1, Math.floor((width + GAP) / (narrowest + GAP)));
    const side = Math.floor((width + GAP) / columns - GAP);
    return (
        <View
            role="group"
            aria-label={label}
            onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
            style={styles.grid}
        >
            {players.map((player) => (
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
