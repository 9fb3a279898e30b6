import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import { RADIUS, TARGET } from "@/assets/styles/measures";
import IconButton from "@/components/base/IconButton";
import { schemeStyles } from "@/components/base/theme";
import { useDialogs } from "@/components/dialogs/hooks";
import { useGame } from "@/stores/hooks";

import PackageSheet from "./PackageSheet";

function PreviousField() {
    const styles = useStyles();
    const restore = useGame((state) => state.restorePreviousField);
    const none = useGame((state) => state.previousField === null);
    return (
        <IconButton
            icon="swap-horizontal"
            label="Previous field"
            caption="Previous"
            tone={none ? "onSurfaceVariant" : "onSurface"}
            disabled={none}
            onPress={() => restore()}
            style={[styles.end, none && styles.disabled]}
        />
    );
}

/** Package and Previous field, either side of `children`. */
export default function PackageBar({ side, gap, children }) {
    const styles = useStyles();
    const { openSheet } = useDialogs();

    return (
        <View testID="package-bar" style={[styles.bar, { gap }]}>
            <IconButton
                icon="view-grid-outline"
                label="Package"
                caption="Package"
                onPress={() => openSheet(PackageSheet, { side })}
                style={styles.end}
            />
            <View style={layout.fill}>{children}</View>
            <PreviousField />
        </View>
    );
}

const useStyles = schemeStyles((colors) =>
    StyleSheet.create({
        bar: { flexDirection: "row", alignItems: "center", height: TARGET },
        end: { width: 62, borderRadius: RADIUS, borderWidth: 1, borderColor: colors.outline },
        disabled: { borderStyle: "dashed" },
    }),
);
