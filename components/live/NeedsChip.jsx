import { StyleSheet, useWindowDimensions, View } from "react-native";

import layout from "@/assets/styles/layout";
import { RADIUS } from "@/assets/styles/measures";
import Label from "@/components/base/Label";
import Tappable from "@/components/base/Tappable";
import { schemeStyles } from "@/components/base/theme";

import { useLiveShape } from "./liveShape";
import useNeedsEntry from "./useNeedsEntry";

const NARROW_PHONE = 360;
const SIZES = {
    narrow: { jersey: 22, name: 13, needs: 13 },
    usual: { jersey: 22, name: 13, needs: 15 },
    roomy: { jersey: 30, name: 17, needs: 19 },
};

/** One of the three neediest players, in the closed drawer. */
export default function NeedsChip({ side, player, disabled }) {
    const styles = useStyles();
    const { onField, needs, tappable } = useNeedsEntry(side, player);
    const isNarrow = useWindowDimensions().width < NARROW_PHONE;
    const { roomy } = useLiveShape();
    const sizes = roomy ? SIZES.roomy : SIZES[isNarrow ? "narrow" : "usual"];
    const tone = onField ? "onPrimaryContainer" : "onSurface";
    return (
        <Tappable
            {...tappable}
            disabled={disabled}
            style={[styles.chip, roomy && styles.oneLine, onField && styles.onField]}
        >
            <View style={[styles.who, roomy ? layout.shrink : styles.firstLine]}>
                <Label
                    kind="jersey"
                    size={sizes.jersey}
                    maxScale={1}
                    tone={onField ? tone : "jersey"}
                >
                    {player.jersey}
                </Label>
                <Label
                    size={sizes.name}
                    maxScale={1.1}
                    tone={tone}
                    numberOfLines={1}
                    style={layout.shrink}
                >
                    {player.firstName}
                </Label>
            </View>
            <Label
                kind="title"
                size={sizes.needs}
                style={styles.needs}
                maxScale={1}
                tone={tone}
                numberOfLines={1}
            >
                {`${onField ? "on · " : ""}needs ${needs}`}
            </Label>
        </Tappable>
    );
}

const useStyles = schemeStyles((colors) =>
    StyleSheet.create({
        chip: {
            flex: 1,
            alignItems: "center",
            justifyContent: "center",
            paddingHorizontal: 2,
            borderRadius: RADIUS,
            borderWidth: 1,
            borderColor: colors.outline,
            backgroundColor: colors.tile,
        },
        onField: { borderColor: colors.onFieldOutline, backgroundColor: colors.primaryContainer },
        oneLine: {
            flexDirection: "row",
            justifyContent: "space-between",
            gap: 6,
            paddingHorizontal: 12,
        },
        who: { flexDirection: "row", alignItems: "center", gap: 4, maxWidth: "100%" },
        needs: { flexShrink: 0 },
        firstLine: { marginBottom: -2 },
    }),
);
