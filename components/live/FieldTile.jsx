import { useReducer } from "react";
import { StyleSheet } from "react-native";

import { RADIUS } from "@/assets/styles/measures";
import { boxOf } from "@/components/base/boxOf";
import Label from "@/components/base/Label";
import Tappable from "@/components/base/Tappable";
import { schemeStyles } from "@/components/base/theme";
import JerseyFace, { markSize } from "@/components/roster/JerseyFace";
import { fullName } from "@/rules/players";
import { useGame, useStores } from "@/stores/hooks";

import Light from "./Light";
import { isOnField, needsOf } from "./playerState";
import useGameAfterPaint from "./useGameAfterPaint";

function WhileOnField({ player, side, children }) {
    const onField = useGame((state) => isOnField(state, side, player));
    return <Light on={onField}>{children}</Light>;
}

function NeedsBadge({ needs, size }) {
    const styles = useStyles();
    const width = size + (needs > 9 ? 5 : 2);
    return (
        <Label
            kind="strong"
            size={size * 0.75}
            maxScale={1}
            tone="onErrorContainer"
            style={[styles.needs, boxOf(width)]}
        >
            {needs}
        </Label>
    );
}

export default function FieldTile({ player, side, width, height }) {
    const stores = useStores();
    const onField = useGameAfterPaint((state) => isOnField(state, side, player));
    const needs = useGameAfterPaint((state) => needsOf(state, side, player));
    const state = `${onField ? "on field" : "off field"}, ${needs > 0 ? `needs ${needs}` : "minimum met"}`;
    const [, renderNow] = useReducer((count) => count + 1, 0);

    function toggle() {
        stores.game.getState().toggle({ side, playerId: player.id });
        // A screen reader is on this tile, and reads its new state straight away.
        renderNow();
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
            <WhileOnField player={player} side={side}>
                <JerseyFace lit player={player} width={width} height={height} />
            </WhileOnField>
            {needs > 0 && <NeedsBadge needs={needs} size={markSize(width, height)} />}
        </Tappable>
    );
}

const useStyles = schemeStyles((colors) =>
    StyleSheet.create({
        needs: {
            position: "absolute",
            top: 2,
            right: 2,
            textAlign: "center",
            borderTopRightRadius: RADIUS - 2,
            borderBottomLeftRadius: 8,
            backgroundColor: colors.errorContainer,
        },
    }),
);
