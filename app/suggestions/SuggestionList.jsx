import { FlatList, StyleSheet } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { MARGIN } from "@/assets/styles/measures";
import Button from "@/components/base/Button";
import EmptyState from "@/components/base/EmptyState";
import { screenContent } from "@/components/base/Screen";
import { useSuggestions } from "@/stores/hooks";

import SuggestionRow from "./SuggestionRow";

const renderRow = ({ item }) => <SuggestionRow suggestion={item} />;

function Ending() {
    const { suggestions, loading, loadProblem, retryLoad } = useSuggestions((state) => state);
    if (loading) return <ActivityIndicator aria-label="Loading" style={styles.spinner} />;
    if (loadProblem) {
        return (
            <EmptyState icon="alert-outline" title={loadProblem.message}>
                <Button label="Try again" onPress={retryLoad} />
            </EmptyState>
        );
    }
    if (suggestions.length > 0) return null;
    return (
        <EmptyState
            icon="lightbulb-on-outline"
            title="No suggestions yet"
            message="What would make game day easier? Post the first idea."
        />
    );
}

export default function SuggestionList({ ref }) {
    const suggestions = useSuggestions((state) => state.suggestions);
    const loadMore = useSuggestions((state) => state.loadMore);
    return (
        <FlatList
            ref={ref}
            tabIndex={0}
            data={suggestions}
            renderItem={renderRow}
            onEndReached={loadMore}
            contentContainerStyle={screenContent}
            ListFooterComponent={Ending}
            ListFooterComponentStyle={styles.ending}
        />
    );
}

const styles = StyleSheet.create({
    ending: { flexGrow: 1 },
    spinner: { padding: MARGIN },
});
