import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import Label from "@/components/base/Label";
import Note from "@/components/base/Note";
import { schemeStyles } from "@/components/base/theme";
import { useAttempt } from "@/components/dialogs/hooks";
import Sheet from "@/components/dialogs/Sheet";
import SheetButton from "@/components/dialogs/SheetButton";
import { stillShortLine } from "@/rules/game/liveWording";
import { SIDES } from "@/rules/game/setup";
import { fullName } from "@/rules/players";
import { useComparison, useGame } from "@/stores/hooks";

import TeamColors from "./TeamColors";

function ShortPlayer({ player, needs }) {
    const styles = useStyles();
    return (
        <View accessible role="listitem" style={[layout.row, styles.player]}>
            <Label kind="jersey" size={24} maxScale={1.2} tone="jersey" style={styles.jersey}>
                {player.jersey}
            </Label>
            <Label style={layout.fill}>{fullName(player)}</Label>
            <Label kind="strong" maxScale={1.5} tone="error">{`needs ${needs}`}</Label>
        </View>
    );
}

/** The last look before a game ends: who is still short, and what the other phone says. */
export default function EndGameSheet({ onClose }) {
    const attempt = useAttempt();
    const { game, short, end } = useGame((state) => state);
    const { theirEnd, verdict } = useComparison((state) => state);
    const shortSides = SIDES.filter((side) => short[side].length > 0);

    function endGame() {
        onClose();
        attempt(end());
    }

    return (
        <Sheet
            title="End the game?"
            onClose={onClose}
            actions={
                <>
                    <SheetButton label="Keep counting" onPress={onClose} />
                    <SheetButton
                        label="End game"
                        kind={shortSides.length > 0 ? "danger" : "go"}
                        onPress={endGame}
                    />
                </>
            }
        >
            {theirEnd && <Note icon="flag-checkered">{theirEnd}</Note>}
            {verdict && <Note icon="compare-horizontal">{verdict.line}</Note>}
            {shortSides.length === 0 && <Note icon="check-circle">Everyone has the minimum.</Note>}
            {shortSides.map((side) => (
                <TeamColors key={side} side={side}>
                    <Note problem>{stillShortLine(game, side, short[side].length)}</Note>
                    <View role="list">
                        {short[side].map((entry) => (
                            <ShortPlayer key={entry.player.id} {...entry} />
                        ))}
                    </View>
                </TeamColors>
            ))}
        </Sheet>
    );
}

const useStyles = schemeStyles((colors) =>
    StyleSheet.create({
        player: { paddingVertical: 4, borderTopWidth: 1, borderColor: colors.outlineVariant },
        jersey: { minWidth: 40 },
    }),
);
