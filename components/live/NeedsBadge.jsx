import { StyleSheet } from "react-native";

import { RADIUS } from "@/assets/styles/measures";
import Label from "@/components/base/Label";
import { schemeStyles } from "@/components/base/theme";
import { useGame } from "@/stores/hooks";

import { needsOf } from "./playerState";

// On its own, so that a snap renders eleven numbers and not their labels.
function Needs({ player, side }) {
    return useGame((state) => needsOf(state, side, player));
}

/** The plays that a player still needs, in the corner of their tile. */
export default function NeedsBadge({ player, side, size }) {
    const styles = useStyles();
    const isShort = useGame((state) => needsOf(state, side, player) > 0);
    if (!isShort) return null;
    return (
        <Label kind="strong" size={size} maxScale={1} tone="onErrorContainer" style={styles.needs}>
            <Needs player={player} side={side} />
        </Label>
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
