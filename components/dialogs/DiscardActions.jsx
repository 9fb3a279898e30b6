import { View } from "react-native";

import layout from "@/assets/styles/layout";
import Note from "@/components/base/Note";

import discardQuestion from "./discardQuestion";
import SheetButton from "./SheetButton";

/** Asks in the place of a Sheet's actions, since a second sheet would replace the typing. */
export default function DiscardActions({ onKeep, onDiscard }) {
    const { title, cancelLabel, confirmLabel } = discardQuestion;
    return (
        <View style={[layout.fill, layout.stack]}>
            <Note problem>{title}</Note>
            <View style={layout.row}>
                <SheetButton label={cancelLabel} onPress={onKeep} />
                <SheetButton kind="danger" label={confirmLabel} onPress={onDiscard} />
            </View>
        </View>
    );
}
