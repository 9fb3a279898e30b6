import { ScrollView, StyleSheet } from "react-native";

import { MARGIN } from "@/assets/styles/measures";
import Button from "@/components/base/Button";
import EmptyState from "@/components/base/EmptyState";
import Ground from "@/components/base/Ground";

/** Stands in for the whole app when it cannot go on. */
export default function Halted({ title, message, actionLabel, onAction }) {
    return (
        <Ground>
            <ScrollView contentContainerStyle={styles.middle}>
                <EmptyState icon="whistle-outline" title={title} message={message}>
                    <Button kind="go" label={actionLabel} onPress={onAction} />
                </EmptyState>
            </ScrollView>
        </Ground>
    );
}

const styles = StyleSheet.create({
    middle: { flexGrow: 1, justifyContent: "center", padding: MARGIN },
});
