import { memo } from "react";
import { StyleSheet } from "react-native";

import layout from "@/assets/styles/layout";
import Icon from "@/components/base/Icon";
import Label from "@/components/base/Label";
import Tappable from "@/components/base/Tappable";
import { schemeStyles } from "@/components/base/theme";
import { fullName } from "@/rules/players";

import useNeedsEntry from "./useNeedsEntry";

export const NEEDS_ROW_HEIGHT = 52;

function NeedsRow({ side, player }) {
    const styles = useStyles();
    const { onField, needs, tappable } = useNeedsEntry(side, player);
    return (
        <Tappable {...tappable} style={styles.row}>
            <Label kind="jersey" maxScale={1} tone="jersey" style={styles.jersey}>
                {player.jersey}
            </Label>
            <Label maxScale={1.3} numberOfLines={1} style={layout.fill}>
                {fullName(player)}
            </Label>
            {onField && (
                <Label kind="strong" size={14} maxScale={1.1} tone="primary">
                    on field
                </Label>
            )}
            <Label kind="strong" maxScale={1.3} tone="error">{`needs ${needs}`}</Label>
            <Icon
                name={onField ? "check-circle" : "plus-circle-outline"}
                size={26}
                tone={onField ? "primary" : "onSurface"}
            />
        </Tappable>
    );
}

// The list makes new elements for every row when its order changes; most rows have not changed.
export default memo(NeedsRow);

const useStyles = schemeStyles((colors) =>
    StyleSheet.create({
        row: {
            flexDirection: "row",
            alignItems: "center",
            gap: 8,
            height: NEEDS_ROW_HEIGHT,
            marginHorizontal: 12,
            borderTopWidth: 1,
            borderColor: colors.outlineVariant,
        },
        jersey: { minWidth: 42 },
    }),
);
