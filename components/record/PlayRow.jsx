import Label from "@/components/base/Label";
import { describePlay } from "@/rules/report/plays";
import { isCorrected } from "@/rules/report/trail";

import RecordRow from "./RecordRow";

/** One play of the log. `onPress` gets its number. */
export default function PlayRow({ game, play, onPress, testID = `play-${play.number}` }) {
    const { number, time, quarter, jerseys, added, recall } = describePlay(game, play);
    const facts = [quarter, time, added, isCorrected(game, number) && "Corrected"];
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
            {jerseys.map((line, side) => (
                <Label key={side} tone={recall ? "onSurfaceVariant" : "onSurface"}>
                    {line}
                </Label>
            ))}
            <Label kind="small" tone="onSurfaceVariant">
                {[...facts, recall && `Recalled at ${recall.time}`].filter(Boolean).join(" · ")}
            </Label>
        </RecordRow>
    );
}
