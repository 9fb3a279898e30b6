import { StyleSheet, View } from "react-native";

import { GAP, PANEL_RADIUS } from "@/assets/styles/measures";

import { schemeStyles } from "./theme";

export default function Panel({ style, ...rest }) {
    const styles = useStyles();
    return <View style={[styles.panel, style]} {...rest} />;
}

const useStyles = schemeStyles((colors) =>
    StyleSheet.create({
        panel: {
            gap: GAP,
            padding: 12,
            borderRadius: PANEL_RADIUS,
            borderWidth: 1,
            borderColor: colors.outlineVariant,
            backgroundColor: colors.panel,
        },
    }),
);
