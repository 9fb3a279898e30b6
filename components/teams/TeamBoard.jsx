import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import { RADIUS } from "@/assets/styles/measures";
import Label from "@/components/base/Label";
import { schemeStyles } from "@/components/base/theme";

const LAMPS = [
    { key: "minPlays", label: "Minimum", tone: "lampAmber" },
    { key: "playerCount", label: "Players", tone: "lampGreen" },
    { key: "gameCount", label: "Games", tone: "onBoard" },
];

/** A team's figures as on the stadium board. Without a team, the board is switched off. */
export default function TeamBoard({ team, style }) {
    const styles = useStyles();
    return (
        <View aria-hidden={!team} style={[styles.board, style]}>
            {LAMPS.map(({ key, label, tone }, index) => {
                const value = String(team?.[key] ?? "");
                const digits = { kind: "segments", size: 30, maxScale: 1, tone };
                return (
                    <View
                        key={key}
                        accessible
                        role="img"
                        aria-label={`${label}: ${value}`}
                        style={[layout.fill, styles.lamp, index > 0 && styles.divided]}
                    >
                        <View>
                            <Label {...digits} style={styles.unlit}>
                                {"8".repeat(Math.max(2, value.length))}
                            </Label>
                            <Label {...digits} style={styles.lit}>
                                {value}
                            </Label>
                        </View>
                        <Label kind="section" size={15} maxScale={1.3} tone="onBoard">
                            {label}
                        </Label>
                    </View>
                );
            })}
        </View>
    );
}

const useStyles = schemeStyles((colors) =>
    StyleSheet.create({
        board: {
            flexDirection: "row",
            paddingVertical: 10,
            borderRadius: RADIUS,
            borderWidth: 2,
            borderColor: colors.boardEdge,
            backgroundColor: colors.board,
        },
        lamp: { alignItems: "center", gap: 4 },
        divided: { borderLeftWidth: 1, borderColor: colors.boardEdge },
        unlit: { opacity: 0.12 },
        lit: { position: "absolute", right: 0 },
    }),
);
