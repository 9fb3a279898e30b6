import { StyleSheet } from "react-native";

import Button from "@/components/base/Button";
import Choices from "@/components/base/Choices";
import Label from "@/components/base/Label";
import { useAttempt, useDialogs } from "@/components/dialogs/hooks";
import Sheet from "@/components/dialogs/Sheet";
import SheetButton from "@/components/dialogs/SheetButton";
import { quarterName } from "@/rules/wording";
import { useGame } from "@/stores/hooks";

const QUARTERS = [
    ...[1, 2, 3, 4, 5].map((value) => ({ value, label: quarterName(value) })),
    { value: null, label: "None" },
];

function QuarterSheet({ onClose }) {
    const attempt = useAttempt();
    const quarter = useGame((state) => state.game.quarter);
    const setQuarter = useGame((state) => state.setQuarter);

    function choose(chosen) {
        attempt(setQuarter({ quarter: chosen }));
        onClose();
    }

    return (
        <Sheet
            title="Quarter"
            onClose={onClose}
            actions={<SheetButton label="Close" onPress={onClose} />}
        >
            <Label>
                It is stamped on each play. The third and fourth show you who is still short.
            </Label>
            <Choices label="Quarter" options={QUARTERS} value={quarter} onChange={choose} />
        </Sheet>
    );
}

export default function QuarterChip() {
    const { openSheet } = useDialogs();
    const quarter = useGame((state) => state.game.quarter);
    return (
        <Button
            testID="quarter"
            label={quarter ? quarterName(quarter) : "Qtr"}
            aria-label={`Quarter: ${quarter ? quarterName(quarter) : "not set"}`}
            maxScale={1.2}
            onPress={() => openSheet(QuarterSheet)}
            style={styles.chip}
        />
    );
}

const styles = StyleSheet.create({
    chip: { width: 48, paddingHorizontal: 0 },
});
