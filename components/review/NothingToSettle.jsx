import { ActivityIndicator } from "react-native-paper";

import EmptyState from "@/components/base/EmptyState";
import { WAIT_MS } from "@/rules/comparison/timeline";
import { useComparison } from "@/stores/hooks";

const AFTER_THE_WAIT = `If the phones still differ after ${WAIT_MS / 1000} connected seconds, you can settle it here.`;

export default function NothingToSettle({ locked }) {
    const verdict = useComparison((state) => state.verdict);
    const progress = useComparison((state) => state.progress);
    if (!verdict) return <ActivityIndicator aria-label="Loading" />;
    if (verdict.unsettled && !locked) {
        return (
            <EmptyState
                icon="timer-sand"
                title="Still checking"
                message={`${progress}. ${AFTER_THE_WAIT}`}
            />
        );
    }
    return (
        <EmptyState icon="compare-horizontal" title="Nothing to settle" message={verdict.line} />
    );
}
