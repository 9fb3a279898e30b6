import { useState } from "react";
import { StyleSheet } from "react-native";

import Button from "@/components/base/Button";
import { explain } from "@/components/base/explain";
import Note from "@/components/base/Note";
import Screen from "@/components/base/Screen";
import TextBox from "@/components/base/TextBox";
import useLeaveGuard from "@/components/dialogs/useLeaveGuard";
import { rowsToReview } from "@/rules/roster/review";

export default function PastePlayers({ navigation, route }) {
    const { teamId } = route.params;
    const [text, setText] = useState("");
    const [problem, setProblem] = useState(null);
    useLeaveGuard(text.trim() !== "");

    function review() {
        try {
            const rows = rowsToReview(text);
            if (rows.length > 0) navigation.navigate("ImportReview", { teamId, rows });
            else setProblem("Paste or type at least one player, such as 12 Sam Jones.");
        } catch (error) {
            setProblem(explain(error, "That could not be read"));
        }
    }

    function change(typed) {
        setText(typed);
        setProblem(null);
    }

    return (
        <Screen
            title="Paste a roster"
            footer={
                <>
                    {problem ? <Note problem>{problem}</Note> : null}
                    <Button label="Review" kind="go" onPress={review} />
                </>
            }
        >
            <TextBox
                label="Roster text"
                hint="A jersey number and a name for each player. Headings, positions and other columns can stay."
                placeholder={"For example:\n12 Sam Jones\n7 Lee Park"}
                multiline
                autoFocus
                autoCorrect={false}
                autoCapitalize="words"
                value={text}
                onChangeText={change}
                contentStyle={styles.text}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    text: { height: 220, paddingTop: 12, paddingBottom: 12 },
});
