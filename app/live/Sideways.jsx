import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import FieldGrids from "@/components/live/FieldGrids";
import LiveHeader from "@/components/live/LiveHeader";
import NeedsDrawer from "@/components/live/NeedsDrawer";
import PackageBar from "@/components/live/PackageBar";
import PackageChips from "@/components/live/PackageChips";
import Scoreboard from "@/components/live/Scoreboard";
import SnapButton from "@/components/live/SnapButton";
import StatusRow from "@/components/live/StatusRow";
import UndoButton from "@/components/live/UndoButton";

/** A phone on its side: the roster, and a narrow column with the scoreboard, Undo and SNAP. */
export default function Sideways({ gameId, side, tabs, shape: { gap, boardHeight, columnWidth } }) {
    return (
        <View style={styles.halves}>
            <View style={[layout.fill, { gap }]}>
                <LiveHeader gameId={gameId} />
                <StatusRow gameId={gameId} side={side} />
                <NeedsDrawer side={side} gap={gap}>
                    <FieldGrids sides={[side]} gap={gap} />
                </NeedsDrawer>
            </View>
            <View style={[styles.column, { gap, width: columnWidth }]}>
                {tabs}
                <Scoreboard side={side} height={boardHeight} />
                <PackageChips sides={[side]} gap={gap} />
                <PackageBar side={side} gap={gap}>
                    <UndoButton />
                </PackageBar>
                <SnapButton height={100} style={layout.fill} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    halves: { flex: 1, flexDirection: "row", gap: 8 },
    column: { paddingTop: 4 },
});
