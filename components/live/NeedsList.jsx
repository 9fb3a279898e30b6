import { FlatList } from "react-native";

import layout from "@/assets/styles/layout";
import { useGame } from "@/stores/hooks";

import NeedsRow, { NEEDS_ROW_HEIGHT } from "./NeedsRow";

const idOf = ({ player }) => player.id;
const placeOf = (_, index) => ({
    index,
    length: NEEDS_ROW_HEIGHT,
    offset: index * NEEDS_ROW_HEIGHT,
});

/** Every short player. The order changes on a snap or a recall, never on a toggle. */
export default function NeedsList({ side }) {
    const short = useGame((state) => state.short[side]);
    return (
        <FlatList
            testID="needs-list"
            data={short}
            keyExtractor={idOf}
            getItemLayout={placeOf}
            initialNumToRender={8}
            windowSize={3}
            renderItem={({ item }) => <NeedsRow side={side} {...item} />}
            style={layout.fill}
        />
    );
}
