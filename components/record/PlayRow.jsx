import { View } from "react-native";

import layout from "@/assets/styles/layout";
import Icon from "@/components/base/Icon";
import Label from "@/components/base/Label";
import { mayBeDoubleTap, tooManyOnField } from "@/rules/game/liveWording";
import { describePlay } from "@/rules/report/plays";
import { isCorrected } from "@/rules/report/trail";

import RecordRow from "./RecordRow";

/** One play of the log. `onPress` gets its number. */
export default function PlayRow({ game, play, onPress, testID = `play-${play.number}` }) {
    const { number, time, quarter, jerseys, added, recall } = describePlay(game, play);
    const facts = [quarter, time, added, isCorrected(game, number) && "Corrected"];
    const tooMany = !recall && tooManyOnField(game.rosters, play.marks);
    return (
        <RecordRow
            number={`#${number}`}
            struck={Boolean(recall)}
            testID={testID}
            onPress={onPress && (() => onPress(number))}
        >
            {recall && (
                <Label kind="strong" tone="error">
                    {recall.reason ? `Recalled: ${recall.reason}` : "Recalled"}
                </Label>
            )}
            {tooMany && (
                <Label kind="strong" tone="error">
                    {tooMany}
                </Label>
            )}
            {jerseys.map((line, side) => (
                <Label key={side} size={15} tone={recall ? "onSurfaceVariant" : "onSurface"}>
                    {line}
                </Label>
            ))}
            {game.state === "live" && mayBeDoubleTap(game.plays, play) && (
                <Label kind="strong" size={14} tone="error">
                    Tapped twice?
                </Label>
            )}
            <View style={layout.row}>
                <Label kind="small" tone="onSurfaceVariant" style={layout.fill}>
                    {[...facts, recall && `Recalled at ${recall.time}`].filter(Boolean).join(" · ")}
                </Label>
                {onPress && <Icon name="pencil-outline" size={18} tone="onSurfaceVariant" />}
            </View>
        </RecordRow>
    );
}
