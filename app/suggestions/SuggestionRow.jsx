import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import { explain } from "@/components/base/explain";
import Label from "@/components/base/Label";
import Panel from "@/components/base/Panel";
import { useNotify } from "@/components/dialogs/hooks";
import { withVote } from "@/rules/suggestions";
import { dateName } from "@/rules/wording";
import { useSuggestions } from "@/stores/hooks";

import VoteButton from "./VoteButton";

export default function SuggestionRow({ suggestion }) {
    const { id, title, body, createdAt } = suggestion;
    const voted = useSuggestions((state) => state.wantedVotes[id] ?? suggestion.voted);
    const toggleVote = useSuggestions((state) => state.toggleVote);
    const notify = useNotify();

    const vote = () =>
        toggleVote(id).catch((error) => notify(`Your vote was not saved. ${explain(error)}`));

    return (
        <Panel style={styles.row}>
            <View style={[layout.fill, styles.text]}>
                <Label kind="strong" size={17}>
                    {title}
                </Label>
                {body ? <Label>{body}</Label> : null}
                <Label kind="small" tone="onSurfaceVariant">
                    {`No. ${id} · ${dateName(createdAt)}`}
                </Label>
            </View>
            <VoteButton suggestion={withVote(suggestion, voted)} onPress={vote} />
        </Panel>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "flex-start", gap: 12 },
    text: { gap: 4 },
});
