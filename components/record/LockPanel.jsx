import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import Button from "@/components/base/Button";
import Note from "@/components/base/Note";
import { useAttempt, useDialogs } from "@/components/dialogs/hooks";
import { useGame } from "@/stores/hooks";

import useReopen from "./useReopen";

/** Says whether the record can still change, and offers Reopen and Lock while it can. */
export default function LockPanel({ report: { locked, teams, comparison } }) {
    const lock = useGame((state) => state.lock);
    const { confirm } = useDialogs();
    const attempt = useAttempt();
    const askToReopen = useReopen();

    async function askToLock() {
        const standing = [teams[0].verdict, comparison?.line].filter(Boolean).join("\n");
        const agreed = await confirm({
            title: "Lock this game for good?",
            message: `${standing}\n\nA locked game can still be exported, but never reopened or corrected.`,
            confirmLabel: "Lock game",
            danger: true,
        });
        if (agreed) await attempt(lock());
    }

    if (locked) return <Note icon="lock">Locked. This record is final.</Note>;
    return (
        <>
            <Note icon="lock-open-variant-outline">
                Not locked. Reopen to correct a play, or lock to make the record final.
            </Note>
            <View style={layout.wrap}>
                <Button
                    label="Reopen"
                    icon="pencil-outline"
                    onPress={askToReopen}
                    style={styles.button}
                />
                <Button
                    label="Lock"
                    icon="lock-outline"
                    onPress={askToLock}
                    style={styles.button}
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    button: { flexGrow: 1, minWidth: 110 },
});
