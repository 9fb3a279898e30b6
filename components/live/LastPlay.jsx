import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import Label from "@/components/base/Label";
import Tappable from "@/components/base/Tappable";
import { useLook } from "@/components/base/theme";
import { lastPlayLine, mayBeDoubleTap } from "@/rules/game/liveWording";
import { lastPlayed } from "@/rules/game/order";
import { counted } from "@/rules/wording";
import { useComparison } from "@/stores/hooks";

import useGameAfterPaint from "./useGameAfterPaint";

const WIDE = { size: 17, maxScale: 1.05, numberOfLines: 1 };
const ROOMY = { size: 14, maxScale: 1.2, numberOfLines: 1 };
const CRAMPED = { size: 12, maxScale: 1, numberOfLines: 2 };
const WIDE_FROM = 480;
const ROOMY_FROM = 190;

function lineFor(width, textScale) {
    if (width >= WIDE_FROM) return WIDE;
    return width >= ROOMY_FROM * Math.min(textScale, ROOMY.maxScale) ? ROOMY : CRAMPED;
}

function HowLongAgo({ line }) {
    const play = useGameAfterPaint((state) => lastPlayed(state.game.plays));
    const [now, setNow] = useState(() => Date.now());
    useEffect(() => {
        const timer = setInterval(() => setNow(Date.now()), 1000);
        return () => clearInterval(timer);
    }, []);
    return (
        <Label kind="strong" {...line}>
            {lastPlayLine(play, now)}
        </Label>
    );
}

function fieldNote({ game, field }, side) {
    const play = lastPlayed(game.plays);
    if (play) return `${counted(play.marks[side].length, "player")} on that play`;
    return field[side].length > 0 ? "Tap SNAP on each play" : "Tap who is on the field";
}

function Remark({ side, line }) {
    const twice = useGameAfterPaint(
        ({ game: { plays } }) => mayBeDoubleTap(plays, plays.at(-1)) && plays.length,
    );
    const note = useGameAfterPaint((state) => fieldNote(state, side));
    const progress = useComparison((state) => state.progress);
    if (twice)
        return <Label kind="strong" tone="error" {...line}>{`Tapped twice? Undo #${twice}`}</Label>;
    return (
        <Label tone="onSurfaceVariant" {...line}>
            {progress ?? note}
        </Label>
    );
}

/** Tells the counter whether the play that they just watched has been tapped. */
export default function LastPlay({ gameId, side }) {
    const navigation = useNavigation();
    const compared = useComparison((state) => state.progress !== null);
    const { textScale } = useLook();
    const [line, setLine] = useState(ROOMY);
    const Lines = compared ? Tappable : View;
    const opensReview = compared && {
        accessibilityHint: "Opens the review of the two counts.",
        onPress: () => navigation.navigate("Review", { gameId }),
    };
    return (
        <Lines
            {...opensReview}
            testID="last-play"
            onLayout={({ nativeEvent }) => setLine(lineFor(nativeEvent.layout.width, textScale))}
            style={styles.lines}
        >
            <HowLongAgo line={line} />
            <Remark side={side} line={line} />
        </Lines>
    );
}

const styles = StyleSheet.create({
    lines: { flex: 1, minWidth: 0, justifyContent: "center" },
});
