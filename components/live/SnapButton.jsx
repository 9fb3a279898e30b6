import { StyleSheet } from "react-native";

import GoGradient from "@/components/base/GoGradient";
import Label from "@/components/base/Label";
import Tappable from "@/components/base/Tappable";
import { schemeStyles } from "@/components/base/theme";
import { hasMarks, nextPlayNumber } from "@/rules/game/plays";
import { useGame } from "@/stores/hooks";

import useGameAfterPaint from "./useGameAfterPaint";

const NOBODY_ON = "Mark players on field.";

// Both head counts show in a paired game, so that an unmarked team is noticed.
function nextPlay({ latest, field }) {
    const heads = latest.rosters.theirs ? ` · ${field.ours.length} + ${field.theirs.length}` : "";
    return `play #${nextPlayNumber(latest)}${heads}`;
}

function NextPlay() {
    const words = useGameAfterPaint(nextPlay);
    return (
        <Label kind="strong" size={15} maxScale={1.3} tone="onGo">
            {words}
        </Label>
    );
}

export default function SnapButton({ height, style }) {
    const styles = useStyles();
    const snap = useGame((state) => state.snap);
    const ready = useGame((state) => hasMarks(state.field));

    return (
        <Tappable
            testID="snap"
            aria-label="SNAP"
            accessibilityHint={ready ? "Counts a play for everyone on the field." : NOBODY_ON}
            disabled={!ready}
            onPress={() => snap()}
            style={[styles.snap, ready ? styles.ready : styles.waiting, style]}
        >
            {ready && <GoGradient />}
            <Label
                kind="jersey"
                size={Math.min(88, height * 0.54)}
                maxScale={1}
                tone={ready ? "onGo" : "onSurfaceVariant"}
                style={styles.word}
            >
                SNAP
            </Label>
            {ready ? (
                <NextPlay />
            ) : (
                <Label kind="strong" size={15} maxScale={1.15}>
                    {NOBODY_ON}
                </Label>
            )}
        </Tappable>
    );
}

const useStyles = schemeStyles((colors) =>
    StyleSheet.create({
        snap: {
            minHeight: 88,
            alignItems: "center",
            justifyContent: "center",
            overflow: "hidden",
            borderRadius: 22,
            borderWidth: 1,
        },
        ready: { borderColor: colors.onFieldOutline, backgroundColor: colors.goBottom },
        waiting: {
            borderColor: colors.outline,
            borderStyle: "dashed",
            backgroundColor: colors.panel,
        },
        word: { letterSpacing: 4, marginBottom: -4 },
    }),
);
