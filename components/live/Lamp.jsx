import { createContext, memo, use, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
    withSequence,
    withTiming,
} from "react-native-reanimated";

import layout from "@/assets/styles/layout";
import Icon from "@/components/base/Icon";
import Label from "@/components/base/Label";
import { schemeStyles } from "@/components/base/theme";

// A digit of the segment font is this much of its size wide.
const DIGIT_WIDTH = 0.82;
const PULSE_DELAY_MS = 40;

function usePulseOnChange(value) {
    const scale = useSharedValue(1);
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
    return useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
}

// The value goes past the animated view, which is costly to render again.
const ValueContext = createContext(0);

const Value = () => use(ValueContext);

function LitDigits({ size, tone }) {
    const styles = useStyles();
    return (
        <Label kind="segments" size={size} maxScale={1} tone={tone} style={styles[tone]}>
            <Value />
        </Label>
    );
}

const Swelling = memo(function Swelling({ pulse, ...digits }) {
    return (
        <Animated.View style={[StyleSheet.absoluteFill, pulse]}>
            <LitDigits {...digits} />
        </Animated.View>
    );
});

/** One value of the scoreboard: lit digits over unlit segments, with its icon and name. */
export default function Lamp({ value, name, spoken, icon, tone, width, height, testID }) {
    const styles = useStyles();
    const pulse = usePulseOnChange(value);
    const places = Math.max(2, String(value).length);
    const nameSize = Math.min(height * 0.22, width * 0.13, 22);
    const size = Math.min(height * 0.53, (width - 12) / (places * DIGIT_WIDTH));

    return (
        <View
            accessible
            role="img"
            aria-label={spoken}
            testID={testID}
            style={[layout.fill, layout.centred]}
        >
            <View>
                <Label kind="segments" size={size} maxScale={1} tone={tone} style={styles.unlit}>
                    {"8".repeat(places)}
                </Label>
                <ValueContext value={value}>
                    <Swelling pulse={pulse} size={size} tone={tone} />
                </ValueContext>
            </View>
            <View style={styles.name}>
                <Icon name={icon} size={nameSize} tone="onBoard" />
                <Label kind="section" size={nameSize} maxScale={1} tone="onBoard" numberOfLines={1}>
                    {name}
                </Label>
            </View>
        </View>
    );
}

const GLOW = 10;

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
        name: { flexDirection: "row", alignItems: "center", gap: 4, marginTop: 1 },
    }),
);
