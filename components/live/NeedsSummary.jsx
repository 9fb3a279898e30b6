import { View } from "react-native";

import layout from "@/assets/styles/layout";
import Button from "@/components/base/Button";
import Icon from "@/components/base/Icon";
import Label from "@/components/base/Label";
import { quarterName } from "@/rules/wording";
import { useGame, useStores } from "@/stores/hooks";

import useGameAfterPaint from "./useGameAfterPaint";

/** Beside the list's title: how many are short and, in the second half, the offer to put them on. */
export default function NeedsSummary({ side, disabled, onPutOn }) {
    const stores = useStores();
    const count = useGameAfterPaint((state) => state.short[side].length);
    const quarter = useGame((state) => state.game.quarter);
    const fullSide = useGame((state) => state.game.rosters[side].playersPerSide);

    function putThemOn() {
        const { short, field, setField } = stores.game.getState();
        const neediest = short[side].slice(0, fullSide).map(({ player }) => player.id);
        setField({
            marks: { [side]: count >= fullSide ? neediest : [...field[side], ...neediest] },
        });
        onPutOn?.();
    }

    if (count === 0) {
        return (
            <View style={[layout.fill, layout.row]}>
                <Icon name="check-circle" tone="primary" />
                <Label kind="strong" size={15} maxScale={1.15} style={layout.fill}>
                    Everyone has the minimum.
                </Label>
            </View>
        );
    }
    const late = quarter >= 3;
    return (
        <>
            <Label
                kind="strong"
                size={15}
                maxScale={1.15}
                tone="error"
                numberOfLines={2}
                style={layout.fill}
            >
                {`${late ? `${quarterName(quarter)}: ` : ""}${count} still short`}
            </Label>
            {late && (
                <Button
                    label={count > fullSide ? `Put top ${fullSide} on` : "Put them on"}
                    maxScale={1}
                    disabled={disabled}
                    onPress={putThemOn}
                />
            )}
        </>
    );
}
