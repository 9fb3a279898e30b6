import EmptyState from "@/components/base/EmptyState";
import Loaded from "@/components/base/Loaded";
import Screen from "@/components/base/Screen";
import { useSuggestions } from "@/stores/hooks";

import SuggestionBox from "./SuggestionBox";

export default function Suggestions() {
    const hasServer = useSuggestions((state) => state.hasServer);
    const open = useSuggestions((state) => state.open);
    const ready = useSuggestions((state) => state.draft !== null);

    if (!hasServer) {
        return (
            <Screen title="Suggestions">
                <EmptyState
                    icon="lightbulb-off-outline"
                    title="This version has no suggestion box."
                    message="It was built without a server address. The rest of the app works as usual."
                />
            </Screen>
        );
    }
    return (
        <Loaded title="Suggestions" load={open} ready={ready}>
            <SuggestionBox />
        </Loaded>
    );
}
