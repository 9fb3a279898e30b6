import { useDeferredValue } from "react";
import { StyleSheet } from "react-native";

import Label from "@/components/base/Label";
import { schemeStyles } from "@/components/base/theme";
import JerseyTile, { tileMeasures } from "@/components/roster/JerseyTile";
import { playsNeeded } from "@/rules/game/tally";
import { fullName } from "@/rules/players";
import { useGame, useStores } from "@/stores/hooks";

const useNeeds = (side, player) =>
    useGame(({ game, tally }) =>
        playsNeeded(player, game.rosters[side].minPlays, tally.counts[side]),
    );

function NeedsBadge({ player, side, size }) {
    const styles = useStyles();
    const needs = useNeeds(side, player);
    if (needs === 0) return null;
    return (
        <Label kind="strong" size={size} maxScale={1} tone="onErrorContainer" style={styles.needs}>
            {needs}
        </Label>
    );
}

/** Each tile watches only its own player, so a toggle renders one tile and not the grid. */
export default function FieldTile({ player, side, width, height }) {
    const stores = useStores();
    const onField = useGame((state) => state.field[side].includes(player.id));
    // A snap paints the badges first; the words for a screen reader follow straight after.
    const needs = useDeferredValue(useNeeds(side, player));
    const state = `${onField ? "on field" : "off field"}, ${needs > 0 ? `needs ${needs}` : "minimum met"}`;

    return (
        <JerseyTile
            testID={`${side === "theirs" ? "their-" : ""}tile-${player.jersey}`}
            aria-label={`${player.jersey} ${fullName(player)}, ${state}`}
            player={player}
            checked={onField}
            width={width}
            height={height}
            onPress={() => stores.game.getState().toggle({ side, playerId: player.id })}
        >
            <NeedsBadge
                player={player}
                side={side}
                size={tileMeasures(width, height).mark * 0.75}
            />
        </JerseyTile>
    );
}

const useStyles = schemeStyles((colors) =>
    StyleSheet.create({
        needs: {
            position: "absolute",
            top: 0,
            right: 0,
            minWidth: 17,
            paddingHorizontal: 4,
            textAlign: "center",
            overflow: "hidden",
            borderTopRightRadius: 11,
            borderBottomLeftRadius: 8,
            backgroundColor: colors.errorContainer,
        },
    }),
);
