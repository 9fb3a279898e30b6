import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import { GAP } from "@/assets/styles/measures";

import Icon from "./Icon";
import Label from "./Label";

/** Says what is missing or wrong, and what to do next. Buttons go in `children`. */
export default function EmptyState({ icon, title, message, children, style }) {
    return (
        <View style={[styles.empty, style]}>
            <Icon name={icon} size={48} tone="primary" />
            <Label kind="lead" style={layout.centredText}>
                {title}
            </Label>
            {message ? (
                <Label tone="onSurfaceVariant" style={layout.centredText}>
                    {message}
                </Label>
            ) : null}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    empty: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        alignSelf: "center",
        gap: 12,
        paddingHorizontal: GAP,
        paddingVertical: 32,
        maxWidth: 420,
    },
});
