import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import Heading from "@/components/base/Heading";
import Panel from "@/components/base/Panel";

import NeedsList from "./NeedsList";
import NeedsSummary from "./NeedsSummary";
import TeamColors from "./TeamColors";

/** Needs Plays in the tablet's column, where the whole list has room. */
export default function NeedsPanel({ side }) {
    return (
        <Panel testID="needs-plays" style={styles.panel}>
            <View style={[layout.row, styles.head]}>
                <Heading tone="onSurface" maxScale={1}>
                    Needs Plays
                </Heading>
                <NeedsSummary side={side} />
            </View>
            <TeamColors side={side}>
                <NeedsList side={side} />
            </TeamColors>
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { flex: 1, gap: 0, padding: 0, overflow: "hidden" },
    head: { height: 56, paddingLeft: 12, paddingRight: 4 },
});
