import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import Icon from "@/components/base/Icon";
import Label from "@/components/base/Label";
import Tappable from "@/components/base/Tappable";
import { schemeStyles } from "@/components/base/theme";
import { useAnnouncement } from "@/components/base/useAnnouncement";
import { tooFewOnField, tooManyOnField } from "@/rules/game/liveWording";
import { useComparison, useGame, usePairing } from "@/stores/hooks";

import useGameAfterPaint from "./useGameAfterPaint";

const LINK_TROUBLE = { unpaired: "Not paired", disconnected: "Disconnected" };

function Chip({ icon, words }) {
    const styles = useStyles();
    useAnnouncement(words);
    return (
        <View style={styles.chip}>
            <Icon name={icon} size={14} tone="onGo" />
            <Label kind="strong" size={13} maxScale={1} tone="onGo">
                {words}
            </Label>
        </View>
    );
}

function TooFew({ side }) {
    const styles = useStyles();
    const words = useGameAfterPaint(({ game, field }) =>
        tooFewOnField(game.rosters[side], field[side]),
    );
    const unsaved = useGame((state) => state.unsaved !== null);
    const mismatch = useComparison((state) => state.banner !== null);
    if (!words || unsaved || mismatch) return null;
    return (
        <View style={[styles.chip, styles.quiet]}>
            <Label kind="strong" size={13} maxScale={1}>
                {words}
            </Label>
        </View>
    );
}

/** The warnings that stay in view beside whatever else holds the status row. */
export default function StatusChips({ gameId, side }) {
    const styles = useStyles();
    const navigation = useNavigation();
    const tooMany = useGameAfterPaint(({ game, field }) => tooManyOnField(game.rosters, field));
    const paired = useGame((state) => state.game.paired);
    const link = usePairing((state) => state.link);
    const linkTrouble = paired && LINK_TROUBLE[link];
    const crowding = tooMany ? <Chip icon="alert" words={tooMany} /> : <TooFew side={side} />;

    if (!linkTrouble) return crowding;
    return (
        <Tappable
            aria-label={`${tooMany ? `${tooMany}. ` : ""}${linkTrouble}. Open pairing`}
            onPress={() => navigation.navigate("Pairing", { gameId })}
            style={styles.chips}
        >
            {crowding}
            <Chip icon="wifi-off" words={linkTrouble} />
        </Tappable>
    );
}

const useStyles = schemeStyles((colors) =>
    StyleSheet.create({
        chips: { justifyContent: "center", gap: 2 },
        chip: {
            flexDirection: "row",
            alignItems: "center",
            justifyContent: "center",
            gap: 3,
            height: 23,
            paddingHorizontal: 6,
            borderRadius: 12,
            backgroundColor: colors.lampAmber,
        },
        quiet: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.panel },
    }),
);
