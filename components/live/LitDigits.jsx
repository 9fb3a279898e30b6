import { createContext, use, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
    withSequence,
    withTiming,
} from "react-native-reanimated";

import Label from "@/components/base/Label";
import { schemeStyles } from "@/components/base/theme";

const PULSE_DELAY_MS = 40;
const GLOW = 10;

/** The value goes past the digits' animated view, which is costly to render again. */
export const LampValue = createContext(0);

function PulsingValue({ scale }) {
    const value = use(LampValue);
    const shown = useRef(value);
    const reducedMotion = useReducedMotion();
    useEffect(() => {
        if (shown.current === value || reducedMotion) return undefined;
        shown.current = value;
        // The new digits are painted first, and swell a moment later.
        const swell = () =>
            scale.set(
                withSequence(withTiming(1.14, { duration: 70 }), withTiming(1, { duration: 160 })),
            );
        const timer = setTimeout(swell, PULSE_DELAY_MS);
        return () => clearTimeout(timer);
    }, [value, reducedMotion, scale]);
    return value;
}

/** The nearest `LampValue`, lit over `places` unlit digits. It swells briefly when it changes. */
export default function LitDigits({ places, size, tone }) {
    const styles = useStyles();
    const scale = useSharedValue(1);
    const pulse = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
    const segments = { kind: "segments", size, maxScale: 1, tone };
    return (
        <View>
            <Label {...segments} style={styles.unlit}>
                {"8".repeat(places)}
            </Label>
            <Animated.View style={[StyleSheet.absoluteFill, pulse]}>
                <Label {...segments} style={styles[tone]}>
                    <PulsingValue scale={scale} />
                </Label>
            </Animated.View>
        </View>
    );
}

const glowing = (color) => ({
    textAlign: "right",
    textShadowColor: color,
    textShadowRadius: GLOW,
    textShadowOffset: { width: 0, height: 0 },
    // A phone clips a shadow at its text's edge, so the glow gets room of its own.
    padding: GLOW,
    margin: -GLOW,
});

const useStyles = schemeStyles((colors) =>
    StyleSheet.create({
        unlit: { opacity: 0.11 },
        lampAmber: glowing(colors.lampAmber),
        lampRed: glowing(colors.lampRed),
        lampGreen: glowing(colors.lampGreen),
    }),
);
