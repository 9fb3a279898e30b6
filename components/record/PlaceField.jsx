import { useController } from "react-hook-form";
import { View } from "react-native";

import layout from "@/assets/styles/layout";
import Button from "@/components/base/Button";
import IconButton from "@/components/base/IconButton";
import Label from "@/components/base/Label";
import { useAnnouncement } from "@/components/base/useAnnouncement";
import { playNumbered } from "@/rules/game/plays";
import { placeName } from "@/rules/report/plays";
import { useGame } from "@/stores/hooks";

/** The `addedAfter` of a form: which play a missed one followed. It offers that play's marks. */
export default function PlaceField({ control, onCopyMarks }) {
    const game = useGame((state) => state.latest);
    const { value: addedAfter, onChange } = useController({ control, name: "addedAfter" }).field;
    const neighbour = playNumbered(game, Math.max(addedAfter, 1));
    const placeWords = `It came ${placeName(addedAfter)}`;
    useAnnouncement(placeWords);

    function stepTo(place) {
        const disabled = place < 0 || place > game.plays.length;
        return { disabled, tone: disabled ? "outline" : undefined, onPress: () => onChange(place) };
    }

    return (
        <View style={layout.stack}>
            <View style={layout.row}>
                <IconButton
                    icon="minus-circle-outline"
                    label="Earlier"
                    {...stepTo(addedAfter - 1)}
                />
                <Label kind="strong" aria-live="polite" style={[layout.fill, layout.centredText]}>
                    {placeWords}
                </Label>
                <IconButton icon="plus-circle-outline" label="Later" {...stepTo(addedAfter + 1)} />
            </View>
            {neighbour && (
                <Button
                    label={`Same players as #${neighbour.number}`}
                    icon="content-copy"
                    onPress={() => onCopyMarks(neighbour.marks)}
                />
            )}
        </View>
    );
}
