import { StyleSheet } from "react-native";

import { RADIUS } from "@/assets/styles/measures";
import { boxOf } from "@/components/base/boxOf";
import CornerCheck from "@/components/base/CornerCheck";
import Label from "@/components/base/Label";
import Tappable from "@/components/base/Tappable";
import { schemeStyles } from "@/components/base/theme";
import { fullName } from "@/rules/players";

const clamp = (value, min, max) => Math.max(min, Math.min(max, value));

/** The sizes of a tile's parts. The number gives way to the corner marks on a small tile. */
export function tileMeasures(width, height) {
    const side = Math.min(width, height);
    return {
        number: clamp(Math.min(height * 0.47, width * 0.48), 20, 76),
        name: clamp(side * 0.18, 11, 19),
        mark: Math.round(clamp(side * 0.25, 15, 28)),
    };
}

/**
 * A player's number as on a stadium board. With `checked` true or false it is a checkbox, and a
 * checked one shows a check and an outline. `children` go over it.
 */
export default function JerseyTile({ player, checked, width, height, children, ...rest }) {
    const styles = useStyles();
    const sizes = tileMeasures(width, height);
    return (
        <Tappable
            role={checked === undefined ? "button" : "checkbox"}
            aria-checked={checked}
            aria-label={`${player.jersey} ${fullName(player)}`}
            style={[styles.tile, checked && styles.checked, boxOf(width, height)]}
            {...rest}
        >
            <Label
                kind="jersey"
                size={player.jersey.length > 2 ? sizes.number * 0.85 : sizes.number}
                maxScale={1}
                tone={checked ? "onPrimaryContainer" : "jersey"}
                style={styles.number}
            >
                {player.jersey}
            </Label>
            <Label
                size={sizes.name}
                maxScale={height < 60 ? 1 : 1.2}
                numberOfLines={1}
                tone={checked ? "onPrimaryContainer" : "onSurface"}
                style={styles.name}
            >
                {player.firstName}
            </Label>
            {checked && <CornerCheck size={sizes.mark} />}
            {children}
        </Tappable>
    );
}

const useStyles = schemeStyles((colors) =>
    StyleSheet.create({
        tile: {
            alignItems: "center",
            justifyContent: "center",
            padding: 2,
            borderRadius: RADIUS,
            borderWidth: 1,
            borderColor: colors.outline,
            backgroundColor: colors.tile,
        },
        checked: {
            padding: 0,
            borderWidth: 3,
            borderColor: colors.onFieldOutline,
            backgroundColor: colors.primaryContainer,
        },
        number: { marginTop: 3, marginBottom: -3 },
        name: { maxWidth: "100%", paddingHorizontal: 2 },
    }),
);
