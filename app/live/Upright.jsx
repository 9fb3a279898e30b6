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

/** A phone or tablet held upright: what is tapped most sits lowest. */
export default function Upright({
    gameId,
    side,
    tabs,
    shape: { gap, boardHeight, snapHeight, roomy },
}) {
    return (
        <View style={[layout.fill, { gap }]}>
            <LiveHeader gameId={gameId} roomy={roomy} />
            <Scoreboard side={side} height={boardHeight} />
            <StatusRow gameId={gameId} side={side} />
            <NeedsDrawer side={side} gap={gap}>
                {tabs}
                <FieldGrids sides={[side]} gap={gap} />
            </NeedsDrawer>
            <PackageBar side={side} gap={gap}>
                <PackageChips sides={[side]} gap={gap} />
            </PackageBar>
            <View style={[styles.controls, { gap, height: snapHeight }]}>
                <UndoButton besideSnap />
                <SnapButton height={snapHeight} style={layout.fill} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    controls: { flexDirection: "row" },
});
