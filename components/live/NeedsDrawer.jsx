import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
    clamp,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import layout from "@/assets/styles/layout";
import { RADIUS } from "@/assets/styles/measures";
import Icon from "@/components/base/Icon";
import Label from "@/components/base/Label";
import Tappable from "@/components/base/Tappable";
import { schemeStyles } from "@/components/base/theme";
import { onBackButton } from "@/device/backButton";
import { useStores } from "@/stores/hooks";

import NeediestThree from "./NeediestThree";
import NeedsList from "./NeedsList";
import NeedsSummary from "./NeedsSummary";
import TeamColors from "./TeamColors";

const CLOSED_HEIGHT = 60;
const SLIDE = { duration: 180 };
const FLICK_SECONDS = 0.15;

/** Opens the drawer when the game moves into the third quarter or later with anyone short. */
function useLateQuarterReminder(side, setOpen) {
    const stores = useStores();
    useEffect(
        () =>
            stores.game.subscribe(({ game, short }, earlier) => {
                const movedOn = game.quarter >= 3 && game.quarter !== earlier.game.quarter;
                if (movedOn && short[side].length > 0) setOpen(true);
            }),
        [stores, side, setOpen],
    );
}

/** Needs Plays as a drawer that slides up over `children`, and never over SNAP or Undo. */
export default function NeedsDrawer({ side, gap, children }) {
    const styles = useStyles();
    const isFocused = useIsFocused();
    const [open, setOpen] = useState(false);
    const [dragging, setDragging] = useState(false);
    const [fullHeight, setFullHeight] = useState(CLOSED_HEIGHT);
    const height = useSharedValue(CLOSED_HEIGHT);
    const restingHeight = open ? fullHeight : CLOSED_HEIGHT;

    useLateQuarterReminder(side, setOpen);
    useEffect(() => {
        if (!dragging) height.set(withTiming(restingHeight, SLIDE));
    }, [dragging, restingHeight, height]);
    useEffect(
        () => (open && isFocused ? onBackButton(() => setOpen(false)) : undefined),
        [open, isFocused],
    );

    function letGo(endsOpen) {
        setOpen(endsOpen);
        // A browser ends a drag with a click, which must not count as a tap on what was dragged.
        setTimeout(() => setDragging(false));
    }

    const drag = Gesture.Pan()
        .activeOffsetY([-12, 12])
        .onStart(() => scheduleOnRN(setDragging, true))
        .onUpdate(({ translationY }) =>
            height.set(clamp(restingHeight - translationY, CLOSED_HEIGHT, fullHeight)),
        )
        .onEnd(({ velocityY }) => {
            const heading = height.get() - velocityY * FLICK_SECONDS;
            scheduleOnRN(letGo, heading > (CLOSED_HEIGHT + fullHeight) / 2);
        });
    const slide = useAnimatedStyle(() => ({ height: height.get() }));

    return (
        <View
            onLayout={({ nativeEvent }) =>
                setFullHeight(Math.max(CLOSED_HEIGHT, nativeEvent.layout.height))
            }
            style={layout.fill}
        >
            <View
                collapsable={false}
                aria-hidden={open}
                inert={open}
                style={[layout.fill, { gap, marginBottom: CLOSED_HEIGHT + gap }]}
            >
                {children}
            </View>
            <Animated.View testID="needs-plays" style={[styles.drawer, slide]}>
                <TeamColors side={side}>
                    <GestureDetector gesture={drag}>
                        <View collapsable={false} style={styles.head}>
                            <Tappable
                                aria-label="Needs Plays"
                                aria-expanded={open}
                                disabled={dragging}
                                onPress={() => setOpen(!open)}
                                style={styles.handle}
                            >
                                <Label kind="section" size={15} maxScale={1}>
                                    {"Needs\nPlays"}
                                </Label>
                                <Icon name={open ? "chevron-down" : "chevron-up"} size={20} />
                            </Tappable>
                            {open ? (
                                // Others may have to come off, so their tiles come back into view.
                                <NeedsSummary
                                    side={side}
                                    disabled={dragging}
                                    onPutOn={() => setOpen(false)}
                                />
                            ) : (
                                <NeediestThree side={side} disabled={dragging} />
                            )}
                        </View>
                    </GestureDetector>
                    {(open || dragging) && <NeedsList side={side} />}
                </TeamColors>
            </Animated.View>
        </View>
    );
}

const useStyles = schemeStyles((colors) =>
    StyleSheet.create({
        drawer: {
            position: "absolute",
            left: 0,
            right: 0,
            bottom: 0,
            overflow: "hidden",
            borderRadius: RADIUS,
            borderWidth: 1,
            borderColor: colors.outline,
            backgroundColor: colors.surface,
        },
        head: {
            flexDirection: "row",
            alignItems: "center",
            gap: 4,
            height: CLOSED_HEIGHT - 2,
            paddingRight: 5,
        },
        handle: {
            flexDirection: "row",
            alignItems: "center",
            alignSelf: "stretch",
            paddingLeft: 10,
        },
    }),
);
