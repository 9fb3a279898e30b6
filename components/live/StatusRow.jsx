import { StyleSheet, useWindowDimensions, View } from "react-native";

import layout from "@/assets/styles/layout";
import { TARGET } from "@/assets/styles/measures";
import { useNoticeMessage } from "@/components/dialogs/hooks";
import Notice from "@/components/dialogs/Notice";
import MismatchBanner from "@/components/pairing/MismatchBanner";
import { useComparison, useGame, usePairing } from "@/stores/hooks";

import LastPlay from "./LastPlay";
import QuarterChip from "./QuarterChip";
import StatusChips from "./StatusChips";
import UnsavedTap from "./UnsavedTap";

// Narrower than this, the quarter chip gives its room to the banner.
const ROOM_BESIDE_BANNER = { alone: 390, withLinkChip: 500 };

function MostUrgent({ gameId, side }) {
    const unsaved = useGame((state) => state.unsaved !== null);
    const mismatch = useComparison((state) => state.banner !== null);
    const notice = useNoticeMessage();
    const linked = usePairing((state) => state.link === "connected");
    const { width } = useWindowDimensions();
    if (unsaved) return <UnsavedTap style={layout.fill} />;
    if (notice && !mismatch) return <Notice compact message={notice} style={layout.fill} />;
    const roomy = width >= ROOM_BESIDE_BANNER[linked ? "alone" : "withLinkChip"];
    return (
        <>
            {(!mismatch || roomy) && <QuarterChip />}
            {mismatch ? (
                <MismatchBanner gameId={gameId} style={layout.fill} />
            ) : (
                <LastPlay gameId={gameId} side={side} />
            )}
        </>
    );
}

/** Its height never changes, so nothing that appears here moves a tile. */
export default function StatusRow({ gameId, side }) {
    return (
        <View testID="status-row" style={styles.row}>
            <MostUrgent gameId={gameId} side={side} />
            <StatusChips gameId={gameId} side={side} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: 6, height: TARGET },
});
