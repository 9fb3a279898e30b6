import { ScrollView, StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import { MARGIN } from "@/assets/styles/measures";
import Icon from "@/components/base/Icon";
import Label from "@/components/base/Label";

export default function TourCard({ card, width, shown }) {
    return (
        <View aria-hidden={!shown} style={{ width }}>
            <ScrollView tabIndex={shown ? 0 : -1} contentContainerStyle={styles.card}>
                <Icon name={card.icon} size={96} tone="primary" />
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
    text: { maxWidth: 440 },
});
