import { useState } from "react";
import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import Button from "@/components/base/Button";
import Heading from "@/components/base/Heading";
import Icon from "@/components/base/Icon";
import Label from "@/components/base/Label";
import Panel from "@/components/base/Panel";
import { useLook } from "@/components/base/theme";
import { totalsByTeam } from "@/rules/comparison/totals";
import { fullName, numberAndName } from "@/rules/players";
import { useComparison, useGame } from "@/stores/hooks";

const spokenTotal = ({ plays, needs }) => (needs > 0 ? `${plays}, needs ${needs}` : plays);

function Total({ total: { plays, needs } }) {
    const short = needs > 0;
    return (
        <View style={styles.total}>
            <Label kind="jersey" size={22} maxScale={1.3} tone={short ? "error" : "onSurface"}>
                {plays}
            </Label>
            {short && (
                <Label size={12} maxScale={1.1} tone="error">
                    {`needs ${needs}`}
                </Label>
            )}
        </View>
    );
}

function PlayerTotals({ row: { player, ours, theirs, differs } }) {
    const name = fullName(player);
    const { colors } = useLook();
    return (
        <View
            accessible
            role="img"
            aria-label={`${numberAndName(player)}: you ${spokenTotal(ours)}; they ${spokenTotal(theirs)}`}
            style={[styles.row, styles.player, { borderColor: colors.outlineVariant }]}
        >
            <Label kind="jersey" size={22} maxScale={1.2} tone="jersey" style={styles.jersey}>
                {player.jersey}
            </Label>
            <Label maxScale={1.5} numberOfLines={2} style={layout.fill}>
                {name}
            </Label>
            <Total total={ours} />
            <View style={styles.sign}>
                {differs && <Icon name="not-equal-variant" size={18} tone="error" />}
            </View>
            <Total total={theirs} />
        </View>
    );
}

function TeamTotals({ name, rows }) {
    const column = { kind: "strong", size: 14, maxScale: 1.2, tone: "onSurfaceVariant" };
    return (
        <Panel style={styles.team}>
            <View style={styles.row}>
                <Label kind="strong" maxScale={1.5} style={layout.fill}>
                    {name}
                </Label>
                <Label aria-hidden {...column} style={[styles.heading, layout.centredText]}>
                    You
                </Label>
                <View style={styles.sign} />
                <Label aria-hidden {...column} style={[styles.heading, layout.centredText]}>
                    They
                </Label>
            </View>
            {rows.map((row) => (
                <PlayerTotals key={row.player.id} row={row} />
            ))}
        </Panel>
    );
}

/** Each player's total on the two phones: at first only those that differ. */
export default function TwoTotals() {
    const rosters = useGame((state) => state.game.rosters);
    const tallies = useComparison((state) => state.tallies);
    const [everyone, setEveryone] = useState(false);
    if (!tallies) return null;

    const teams = totalsByTeam(rosters, tallies)
        .map((team) => ({ ...team, rows: team.rows.filter(({ differs }) => differs || everyone) }))
        .filter(({ rows }) => rows.length > 0);
    return (
        <>
            <Heading>Total plays</Heading>
            {teams.length === 0 && <Label>Every player has the same total on both phones.</Label>}
            {teams.map(({ side, name, rows }) => (
                <TeamTotals key={side} name={name} rows={rows} />
            ))}
            <Button
                label={everyone ? "Show only totals that differ" : "Show every player"}
                onPress={() => setEveryone(!everyone)}
            />
        </>
    );
}

const COLUMN = 56;

const styles = StyleSheet.create({
    team: { gap: 0, paddingVertical: 6 },
    player: { paddingVertical: 3, borderTopWidth: 1 },
    row: { flexDirection: "row", alignItems: "center", minHeight: 32 },
    jersey: { width: 42 },
    heading: { width: COLUMN },
    total: { width: COLUMN, alignItems: "center" },
    sign: { width: 18 },
});
