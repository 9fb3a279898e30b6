import { ScrollView, StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import { TARGET } from "@/assets/styles/measures";
import Label from "@/components/base/Label";

import PackageChip from "./PackageChip";
import { usePackages } from "./usePackages";

/** One-tap lineups for the rosters in view, in a fixed order. */
export default function PackageChips({ sides, gap }) {
    const packages = usePackages(sides);
    if (packages.length === 0) {
        return (
            <View style={[styles.row, layout.centred]}>
                <Label
                    kind="small"
                    size={13}
                    maxScale={1.1}
                    tone="onSurfaceVariant"
                    style={layout.centredText}
                >
                    Tap Package to save a lineup.
                </Label>
            </View>
        );
    }
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.row}
            contentContainerStyle={[styles.chips, { gap }]}
        >
            {packages.map((saved) => (
                <PackageChip key={saved.id} saved={saved} />
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    row: { flexGrow: 0, height: TARGET },
    chips: { flexGrow: 1 },
});
