import { FlatList } from "react-native";
import { useShallow } from "zustand/react/shallow";

import layout from "@/assets/styles/layout";

import NeedsRow, { NEEDS_ROW_HEIGHT } from "./NeedsRow";
import { neediestFirst } from "./playerState";
import useGameAfterPaint from "./useGameAfterPaint";

const idOf = (player) => player.id;
const placeOf = (_, index) => ({
    index,
    length: NEEDS_ROW_HEIGHT,
    offset: index * NEEDS_ROW_HEIGHT,
});

/** Every short player. The order changes on a snap or a recall, never on a toggle. */
export default function NeedsList({ side }) {
    const players = useGameAfterPaint(useShallow((state) => neediestFirst(state, side)));
    return (
        <FlatList
            testID="needs-list"
            data={players}
            keyExtractor={idOf}
            getItemLayout={placeOf}
            initialNumToRender={8}
            windowSize={3}
            renderItem={({ item }) => <NeedsRow side={side} player={item} />}
            style={layout.fill}
        />
    );
}
