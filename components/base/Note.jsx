import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";

import Icon from "./Icon";
import Label from "./Label";
import { useLook } from "./theme";
import { useAnnouncement } from "./useAnnouncement";

const ICON_SIZE = 20;

/** A line with a glyph. A `problem` is red, carries a warning sign and is read out at once. */
export default function Note({ problem, icon, children, style }) {
    const firstLineHeight = ICON_SIZE * useLook().textScale;
    const tone = problem ? "error" : "onSurfaceVariant";
    // iOS has no live regions.
    useAnnouncement(problem && children);
    return (
        <View role={problem ? "alert" : undefined} style={[layout.row, styles.note, style]}>
            <Icon
                name={icon ?? (problem ? "alert-outline" : "information-outline")}
                size={ICON_SIZE}
                style={{ marginTop: (firstLineHeight - ICON_SIZE) / 2 }}
                tone={tone}
            />
            <Label kind={problem ? "strong" : "body"} size={15} tone={tone} style={layout.fill}>
                {children}
            </Label>
        </View>
    );
}

const styles = StyleSheet.create({
    note: { alignItems: "flex-start" },
});
