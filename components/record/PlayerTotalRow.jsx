import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import Icon from "@/components/base/Icon";
import Label from "@/components/base/Label";
import { counted } from "@/rules/wording";

import RecordRow from "./RecordRow";

const MARKS = {
    met: { icon: "check-bold", tone: "primary" },
    short: { icon: "alert-outline", tone: "error" },
    excused: { icon: "minus-circle-outline", tone: "onSurfaceVariant" },
};

/** One player of a report's team. */
export default function PlayerTotalRow({ player, side }) {
    const { jersey, name, total, outcome, result, absence, playNumbers } = player;
    const { icon, tone } = MARKS[outcome];
    return (
        <RecordRow number={jersey} testID={`${side === "ours" ? "" : "their-"}total-${jersey}`}>
            <View style={styles.top}>
                <Label kind="strong" style={layout.shrink}>
                    {name}
                </Label>
                <View style={styles.result}>
                    <Icon name={icon} size={16} tone={tone} />
                    <Label kind="strong" size={15} tone={tone} style={layout.shrink}>
                        {result}
                    </Label>
                </View>
            </View>
            {absence && <Label kind="small">{absence}</Label>}
            <Label kind="small" tone="onSurfaceVariant">
                <Label kind="strong" size={14}>
                    {counted(total, "play")}
                </Label>
                {total > 0 && `: ${playNumbers.join(", ")}`}
            </Label>
        </RecordRow>
    );
}

const styles = StyleSheet.create({
    top: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: 8 },
    result: { flexDirection: "row", alignItems: "center", flexShrink: 1, gap: 4 },
});
