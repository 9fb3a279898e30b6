import { ScrollView, StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import { GAP, MARGIN } from "@/assets/styles/measures";
import Label from "@/components/base/Label";
import { useLook } from "@/components/base/theme";

const LEAST_HEIGHT_FOR_PICTURE = 400;

export default function TourCard({ card, width, height, shown }) {
    const { textScale } = useLook();
    const pictureWidth = Math.min(width - 2 * MARGIN, height * 0.6, 480);
    return (
        <View aria-hidden={!shown} style={{ width, height }}>
            <ScrollView tabIndex={shown ? 0 : -1} contentContainerStyle={styles.card}>
                {height >= LEAST_HEIGHT_FOR_PICTURE * Math.min(textScale, 1.5) && (
                    <View aria-hidden style={[styles.picture, { width: pictureWidth }]}>
                        <card.Picture width={pictureWidth} />
                    </View>
                )}
                <Label
                    kind="title"
                    size={34}
                    maxScale={1.3}
                    role="heading"
                    aria-level={1}
                    style={layout.centredText}
                >
                    {card.title}
                </Label>
                <Label size={18} tone="onSurfaceVariant" style={[layout.centredText, styles.text]}>
                    {card.text}
                </Label>
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    card: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: 12,
        padding: MARGIN,
    },
    picture: { gap: GAP, marginBottom: 12, pointerEvents: "none" },
    text: { maxWidth: 440 },
});
