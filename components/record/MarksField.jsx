import { useController } from "react-hook-form";
import { View } from "react-native";

import layout from "@/assets/styles/layout";
import Heading from "@/components/base/Heading";
import Note from "@/components/base/Note";
import JerseyGrid from "@/components/roster/JerseyGrid";
import { sidesOf } from "@/rules/game/setup";
import { useGame } from "@/stores/hooks";

const NARROWEST_TILE = 52;

/** The `marks` of a form: who was in a play, for each team that this phone counts. */
export default function MarksField({ control }) {
    const game = useGame((state) => state.game);
    const { field, fieldState } = useController({ control, name: "marks" });
    const { value: marks, onChange } = field;

    function toggle(side, { id }) {
        const others = marks[side].filter((marked) => marked !== id);
        onChange({ ...marks, [side]: marks[side].includes(id) ? others : [...others, id] });
    }

    return sidesOf(game).map((side) => {
        const { name, players } = game.rosters[side];
        return (
            <View key={side} style={layout.stack}>
                <Heading>{`${name} · ${marks[side].length} marked`}</Heading>
                {fieldState.error && <Note problem>{fieldState.error.message}</Note>}
                <JerseyGrid
                    label={name}
                    players={players.filter(
                        ({ id, hasTile }) => hasTile || marks[side].includes(id),
                    )}
                    checkedIds={marks[side]}
                    narrowest={NARROWEST_TILE}
                    onPress={(player) => toggle(side, player)}
                />
            </View>
        );
    });
}
