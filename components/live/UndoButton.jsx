import { StyleSheet } from "react-native";

import Button from "@/components/base/Button";
import { useDialogs } from "@/components/dialogs/hooks";
import { lastPlayed } from "@/rules/game/order";

import UndoSheet from "./UndoSheet";
import useGameAfterPaint from "./useGameAfterPaint";

export default function UndoButton({ besideSnap }) {
    const { openSheet } = useDialogs();
    const number = useGameAfterPaint((state) => lastPlayed(state.latest.plays)?.number);
    return (
        <Button
            testID="undo"
            icon="undo-variant"
            label={number ? `Undo #${number}` : "Undo"}
            maxScale={1.15}
            disabled={!number}
            onPress={() => openSheet(UndoSheet, { number })}
            style={besideSnap ? styles.besideSnap : styles.aboveSnap}
        />
    );
}

const styles = StyleSheet.create({
    besideSnap: {
        flexDirection: "column",
        gap: 2,
        width: "28%",
        minWidth: 96,
        paddingHorizontal: 2,
    },
    aboveSnap: { paddingHorizontal: 2 },
});
