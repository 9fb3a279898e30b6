import { StyleSheet, View } from "react-native";

import { GAP } from "@/assets/styles/measures";
import Button from "@/components/base/Button";
import Label from "@/components/base/Label";
import { useDialogs } from "@/components/dialogs/hooks";
import CorrectPlaySheet from "@/components/record/CorrectPlaySheet";
import useReopen from "@/components/record/useReopen";
import { remedyFor } from "@/rules/comparison/settling";
import { useGame } from "@/stores/hooks";

import useKeepCount from "./useKeepCount";
import useSettle from "./useSettle";

const MAX_SCALE = 1.3;

/** The ways to settle one difference. Each changes only this phone, and asks first. */
export default function SettleButtons({ difference, onSettled }) {
    const game = useGame((state) => state.game);
    const { openSheet } = useDialogs();
    const settle = useSettle(onSettled);
    const keepCount = useKeepCount(onSettled);
    const askToReopen = useReopen();
    const remedy = remedyFor(difference, game);
    const live = game.state === "live";

    return (
        <>
            {!live && (
                <Label kind="small" tone="onSurfaceVariant" maxScale={MAX_SCALE}>
                    This game has ended. Reopen it to change your count.
                </Label>
            )}
            <Button
                kind="go"
                label={live ? remedy.label : "Reopen"}
                maxScale={MAX_SCALE}
                onPress={live ? () => settle([difference], remedy) : askToReopen}
            />
            <View style={styles.others}>
                {live && difference.kind === "marks" && (
                    <Button
                        label="Pick players"
                        maxScale={MAX_SCALE}
                        onPress={() =>
                            openSheet(CorrectPlaySheet, { number: difference.ours.number })
                        }
                        style={styles.other}
                    />
                )}
                {difference.standing !== "kept" && (
                    <Button
                        label="Keep my count"
                        maxScale={MAX_SCALE}
                        onPress={() => keepCount([difference])}
                        style={styles.other}
                    />
                )}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    others: { flexDirection: "row", gap: GAP },
    other: { flex: 1 },
});
