import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import FieldGrids from "@/components/live/FieldGrids";
import LiveHeader from "@/components/live/LiveHeader";
import NeedsPanel from "@/components/live/NeedsPanel";
import PackageBar from "@/components/live/PackageBar";
import PackageChips from "@/components/live/PackageChips";
import Scoreboard from "@/components/live/Scoreboard";
import SnapButton from "@/components/live/SnapButton";
import StatusRow from "@/components/live/StatusRow";
import UndoButton from "@/components/live/UndoButton";
import { SIDES } from "@/rules/game/setup";

/** A tablet on its side. With both rosters in view, the tabs choose whose figures the column shows. */
export default function WithColumn({ gameId, side, tabs, shape }) {
    const { gap, boardHeight, snapHeight, columnWidth, fitsBothRosters } = shape;
    const sides = tabs && fitsBothRosters ? SIDES : [side];
    return (
        <View style={styles.halves}>
            <View style={[layout.fill, { gap }]}>
                <LiveHeader gameId={gameId} roomy />
                <StatusRow gameId={gameId} side={side} />
                {tabs}
                <FieldGrids sides={sides} gap={gap} />
            </View>
            <View style={[styles.column, { gap, width: columnWidth }]}>
                <Scoreboard side={side} height={boardHeight} />
                <NeedsPanel side={side} />
                <PackageBar side={side} gap={gap}>
                    <PackageChips sides={sides} gap={gap} />
                </PackageBar>
                <UndoButton />
                <SnapButton height={snapHeight} style={{ height: snapHeight }} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    halves: { flex: 1, flexDirection: "row", gap: 20 },
    column: { paddingTop: 4 },
});
