import { StyleSheet } from "react-native";

import { RADIUS } from "@/assets/styles/measures";
import { boxOf } from "@/components/base/boxOf";
import Label from "@/components/base/Label";
import Tappable from "@/components/base/Tappable";
import { schemeStyles } from "@/components/base/theme";
import JerseyFace, { markSize } from "@/components/roster/JerseyFace";
import { fullName } from "@/rules/players";
import { useGame, useStores } from "@/stores/hooks";

import { isOnField, needsOf } from "./playerState";
import { catchUp, useGameAfterPaint } from "./useGameAfterPaint";

/** Always laid out, over the unlit face, so that a lineup only has to change opacities. */
function LitFace({ player, side, width, height }) {
    const onField = useGame((state) => isOnField(state, side, player));
    return <JerseyFace lit unseen={!onField} player={player} width={width} height={height} />;
}

function NeedsBadge({ player, side, size }) {
    const styles = useStyles();
    const needs = useGame((state) => needsOf(state, side, player));
    if (needs === 0) return null;
    return (
        <Label kind="strong" size={size} maxScale={1} tone="onErrorContainer" style={styles.needs}>
            {needs}
        </Label>
    );
}

export default function FieldTile({ player, side, width, height }) {
    const stores = useStores();
    const onField = useGameAfterPaint((state) => isOnField(state, side, player));
    const needs = useGameAfterPaint((state) => needsOf(state, side, player));
    const state = `${onField ? "on field" : "off field"}, ${needs > 0 ? `needs ${needs}` : "minimum met"}`;

    function toggle() {
        stores.game.getState().toggle({ side, playerId: player.id });
        // A screen reader is on this tile, and reads its new state straight away.
        catchUp();
    }

    return (
        <Tappable
            testID={`${side === "theirs" ? "their-" : ""}tile-${player.jersey}`}
            role="checkbox"
            aria-checked={onField}
            aria-label={`${player.jersey} ${fullName(player)}, ${state}`}
            onPress={toggle}
            style={boxOf(width, height)}
        >
            <JerseyFace player={player} width={width} height={height} />
            <LitFace player={player} side={side} width={width} height={height} />
            <NeedsBadge player={player} side={side} size={markSize(width, height) * 0.75} />
        </Tappable>
    );
}

const useStyles = schemeStyles((colors) =>
    StyleSheet.create({
        needs: {
            position: "absolute",
            top: 2,
            right: 2,
            minWidth: 17,
            paddingHorizontal: 4,
            textAlign: "center",
            borderTopRightRadius: RADIUS - 2,
            borderBottomLeftRadius: 8,
            backgroundColor: colors.errorContainer,
        },
    }),
);
