import { StyleSheet, useWindowDimensions, View } from "react-native";

import layout from "@/assets/styles/layout";
import { RADIUS } from "@/assets/styles/measures";
import Label from "@/components/base/Label";
import Tappable from "@/components/base/Tappable";
import { schemeStyles } from "@/components/base/theme";

import useNeedsEntry from "./useNeedsEntry";

const NARROW_PHONE = 360;

/** One of the three neediest players, in the closed drawer. */
export default function NeedsChip({ side, player, disabled }) {
    const styles = useStyles();
    const { onField, needs, tappable } = useNeedsEntry(side, player);
    const isNarrow = useWindowDimensions().width < NARROW_PHONE;
    const tone = onField ? "onPrimaryContainer" : "onSurface";
    return (
        <Tappable
            {...tappable}
            disabled={disabled}
            style={[styles.chip, onField && styles.onField]}
        >
            <View style={styles.who}>
                <Label kind="jersey" size={22} maxScale={1} tone={onField ? tone : "jersey"}>
                    {player.jersey}
                </Label>
                <Label size={13} maxScale={1.1} tone={tone} numberOfLines={1} style={layout.shrink}>
                    {player.firstName}
                </Label>
            </View>
            <Label
                kind="title"
                size={isNarrow ? 13 : 15}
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
        who: {
            flexDirection: "row",
            alignItems: "center",
            gap: 3,
            maxWidth: "100%",
            marginBottom: -2,
        },
    }),
);
