import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import Label from "@/components/base/Label";
import { schemeStyles } from "@/components/base/theme";
import { jerseysOf } from "@/rules/players";

function Jersey({ jersey, onlyHere }) {
    const styles = useStyles();
    return (
        <View style={[styles.jersey, onlyHere && styles.onlyHere]}>
            <Label
                kind="jersey"
                size={19}
                maxScale={1.3}
                tone={onlyHere ? "onErrorContainer" : "jersey"}
            >
                {onlyHere ? `+${jersey}` : jersey}
            </Label>
        </View>
    );
}

/** One team's jerseys on a play. Those that the other phone lacks come first, with a plus sign. */
export default function MarkedTeam({ roster, ids, onlyHere }) {
    const styles = useStyles();
    const extra = jerseysOf(roster.players, onlyHere);
    const shared = jerseysOf(roster.players, ids).filter((jersey) => !extra.includes(jersey));
    const spoken = [
        `${roster.name}: ${ids.length || "not counted"}`,
        extra.length > 0 && `Only here: ${extra.join(", ")}`,
        shared.join(", "),
    ];
    return (
        <View
            accessible
            role="img"
            aria-label={spoken.filter(Boolean).join(". ")}
            style={styles.team}
        >
            <View style={layout.row}>
                <Label kind="strong" size={15} maxScale={1.3} numberOfLines={1} style={layout.fill}>
                    {roster.name}
                </Label>
                <Label kind="jersey" size={22} maxScale={1.3}>
                    {ids.length || "–"}
                </Label>
            </View>
            <View style={styles.jerseys}>
                {[...extra, ...shared].map((jersey, index) => (
                    <Jersey key={index} jersey={jersey} onlyHere={index < extra.length} />
                ))}
                {ids.length === 0 && (
                    <Label kind="small" tone="onSurfaceVariant" maxScale={1.5}>
                        Not counted
                    </Label>
                )}
            </View>
        </View>
    );
}

const useStyles = schemeStyles((colors) =>
    StyleSheet.create({
        team: { gap: 2 },
        jerseys: { flexDirection: "row", flexWrap: "wrap", gap: 4 },
        jersey: {
            alignItems: "center",
            minWidth: 34,
            paddingHorizontal: 2,
            paddingVertical: 3,
            borderRadius: 8,
            borderWidth: 1,
            borderColor: colors.outlineVariant,
            backgroundColor: colors.tile,
        },
        onlyHere: { borderColor: colors.error, backgroundColor: colors.errorContainer },
    }),
);
