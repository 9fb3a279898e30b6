import { ScrollView, StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import { RADIUS, TARGET } from "@/assets/styles/measures";
import IconButton from "@/components/base/IconButton";
import Label from "@/components/base/Label";
import { schemeStyles } from "@/components/base/theme";
import { useDialogs } from "@/components/dialogs/hooks";
import { useGame } from "@/stores/hooks";

import PackageChip from "./PackageChip";
import PackageSheet from "./PackageSheet";
import { usePackages } from "./usePackages";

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

/** `sides` are the rosters in view, and `side` is the one that the scoreboard shows. */
export default function PackageBar({ side, sides, gap }) {
    const styles = useStyles();
    const { openSheet } = useDialogs();
    const packages = usePackages(sides);

    return (
        <View testID="package-bar" style={[styles.bar, { gap }]}>
            <IconButton
                icon="view-grid-outline"
                label="Package"
                caption="Package"
                onPress={() => openSheet(PackageSheet, { side })}
                style={styles.end}
            />
            {packages.length > 0 ? (
                <ScrollView
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    style={layout.fill}
                    contentContainerStyle={[styles.chips, { gap }]}
                >
                    {packages.map((saved) => (
                        <PackageChip key={saved.id} saved={saved} />
                    ))}
                </ScrollView>
            ) : (
                <Label
                    kind="small"
                    size={13}
                    maxScale={1.1}
                    numberOfLines={2}
                    tone="onSurfaceVariant"
                    style={styles.hint}
                >
                    Save a field in Package to set it in one tap.
                </Label>
            )}
            <PreviousField />
        </View>
    );
}

const useStyles = schemeStyles((colors) =>
    StyleSheet.create({
        bar: { flexDirection: "row", alignItems: "center", height: TARGET },
        chips: { flexGrow: 1 },
        hint: { flex: 1, textAlign: "center" },
        end: { width: 62, borderRadius: RADIUS, borderWidth: 1, borderColor: colors.outline },
        disabled: { borderStyle: "dashed" },
    }),
);
