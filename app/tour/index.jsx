import { useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import { GAP, MARGIN } from "@/assets/styles/measures";
import Button from "@/components/base/Button";
import Ground from "@/components/base/Ground";
import Label from "@/components/base/Label";
import { useAttempt } from "@/components/dialogs/hooks";
import { useSettings } from "@/stores/hooks";

import CARDS from "./cards";
import TourCard from "./TourCard";

export default function Tour({ navigation }) {
    const finishTour = useSettings((state) => state.finishTour);
    const attempt = useAttempt();
    const pager = useRef(null);
    const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
    const [shown, setShown] = useState(0);
    const isLast = shown === CARDS.length - 1;

    function finish() {
        attempt(finishTour());
        navigation.popTo("Tabs");
    }

    function turnTo(index) {
        setShown(index);
        pager.current.scrollTo({ x: index * width, animated: false });
    }

    function follow({ nativeEvent: { contentOffset, layoutMeasurement } }) {
        // While the device turns, the offset is still measured in cards of the old width.
        if (Math.abs(layoutMeasurement.width - width) > 1) return;
        setShown(Math.max(0, Math.min(CARDS.length - 1, Math.round(contentOffset.x / width))));
    }

    return (
        <Ground>
            <View style={[layout.row, styles.bar]}>
                <Label kind="section" tone="jersey" maxScale={1.3} style={layout.fill}>
                    {`Play Counter · ${shown + 1} of ${CARDS.length}`}
                </Label>
                <Button label="Skip" maxScale={1.3} onPress={finish} style={styles.skip} />
            </View>
            <ScrollView
                ref={pager}
                testID="tour-cards"
                horizontal
                pagingEnabled
                showsHorizontalScrollIndicator={false}
                scrollEventThrottle={32}
                onScroll={follow}
                onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
                onContentSizeChange={() => turnTo(shown)}
            >
                {width > 0 &&
                    CARDS.map((card, index) => (
                        <TourCard
                            key={card.title}
                            card={card}
                            width={width}
                            height={height}
                            shown={index === shown}
                        />
                    ))}
            </ScrollView>
            <View style={[styles.bar, styles.footer]}>
                <Button
                    kind="go"
                    label={isLast ? "Get started" : "Next"}
                    maxScale={1.5}
                    onPress={isLast ? finish : () => turnTo(shown + 1)}
                />
            </View>
        </Ground>
    );
}

const styles = StyleSheet.create({
    bar: { paddingHorizontal: MARGIN, paddingVertical: GAP },
    skip: { paddingHorizontal: MARGIN },
    footer: { width: "100%", maxWidth: 480, alignSelf: "center" },
});
