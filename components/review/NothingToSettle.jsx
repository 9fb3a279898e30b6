import { ActivityIndicator } from "react-native-paper";

import EmptyState from "@/components/base/EmptyState";
import { useComparison } from "@/stores/hooks";

export default function NothingToSettle() {
    const line = useComparison((state) => state.verdict?.line);
    if (!line) return <ActivityIndicator aria-label="Loading" />;
    return <EmptyState icon="compare-horizontal" title="Nothing to settle" message={line} />;
}
