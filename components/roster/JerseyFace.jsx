import { StyleSheet, View } from "react-native";

import { RADIUS } from "@/assets/styles/measures";
import CornerCheck from "@/components/base/CornerCheck";
import Label from "@/components/base/Label";
import { schemeStyles, useLook } from "@/components/base/theme";

const clamp = (value, min, max) => Math.max(min, Math.min(max, value));

/** The size of a tile's corner marks. */
export const markSize = (width, height) =>
    Math.round(clamp(Math.min(width, height) * 0.25, 15, 28));

// In font sizes. The widest letters take about one, and a small one other than m or w under 0.6.
const widthAtMost = (name) => name.length - 0.4 * (name.match(/[a-ln-vx-z]/g)?.length ?? 0);

const NAME_MARGINS = 10;

function Lettering({ player: { jersey, firstName }, lit, width, height }) {
    const styles = useStyles();
    // The number gives way to the corner marks on a small tile.
    const numberSize = clamp(Math.min(height * 0.47, width * 0.48), 20, 76);
    const nameSize = clamp(Math.min(width, height) * 0.18, 11, 19);
    const maxScale = height < 60 ? 1 : 1.2;
    const nameWidth = widthAtMost(firstName) * nameSize * Math.min(useLook().textScale, maxScale);
    return (
        <>
            <Label
                kind="jersey"
                size={jersey.length > 2 ? numberSize * 0.85 : numberSize}
                maxScale={1}
                tone={lit ? "onPrimaryContainer" : "jersey"}
                style={styles.number}
            >
                {jersey}
            </Label>
            <Label
                size={nameSize}
                maxScale={maxScale}
                // Each clipped name slows every frame, so only one that may not fit is clipped.
                numberOfLines={nameWidth > width - NAME_MARGINS ? 1 : undefined}
                tone={lit ? "onPrimaryContainer" : "onSurface"}
                style={styles.name}
            >
                {firstName}
            </Label>
            {lit && <CornerCheck size={markSize(width, height)} />}
        </>
    );
}

/** A player's number as on a stadium board, filling its tile. A `lit` one has a check and an outline. */
export default function JerseyFace({ player, lit, width, height }) {
    const styles = useStyles();
    return (
        <View aria-hidden style={[styles.face, lit && styles.lit]}>
            <Lettering player={player} lit={lit} width={width} height={height} />
        </View>
    );
}

const useStyles = schemeStyles((colors) =>
    StyleSheet.create({
        face: {
            position: "absolute",
            inset: 0,
            alignItems: "center",
            justifyContent: "center",
            padding: 2,
            borderRadius: RADIUS,
            borderWidth: 1,
            borderColor: colors.outline,
            backgroundColor: colors.tile,
        },
        lit: {
            padding: 0,
            borderWidth: 3,
            borderColor: colors.onFieldOutline,
            backgroundColor: colors.primaryContainer,
        },
        number: { position: "static", marginTop: 3, marginBottom: -3 },
        name: { position: "static", maxWidth: "100%", paddingHorizontal: 2 },
    }),
);
