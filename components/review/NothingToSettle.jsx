import { ActivityIndicator } from "react-native-paper";

import EmptyState from "@/components/base/EmptyState";
import { useComparison } from "@/stores/hooks";

export default function NothingToSettle() {
    const line = useComparison((state) => state.verdict?.line);
    const unsettled = useComparison((state) => state.verdict?.unsettled);
    if (!line) return <ActivityIndicator aria-label="Loading" />;
    return (
        <EmptyState
            icon="compare-horizontal"
            title={unsettled ? "Still checking" : "Nothing to settle"}
            message={line}
        />
    );
}
