import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import Button from "@/components/base/Button";
import { explain } from "@/components/base/explain";
import Note from "@/components/base/Note";
import Screen from "@/components/base/Screen";
import discardQuestion from "@/components/dialogs/discardQuestion";
import { useDialogs, useNotify } from "@/components/dialogs/hooks";
import useLeaveGuard from "@/components/dialogs/useLeaveGuard";
import { flagRows, includedRows, obstacleToSaving } from "@/rules/roster/review";
import { counted } from "@/rules/wording";
import { useTeams } from "@/stores/hooks";

import RowList from "./RowList";

const DISCARD = { ...discardQuestion, title: "Discard these players?" };

// A row stays in the part of the list where it began, so that it never jumps from under a thumb.
const numbered = (rows) => rows.map((row, id) => ({ ...row, id, wasIncluded: row.include }));

export default function RowsReview({ teamId, rows: given, typed, players: onTeam }) {
    const navigation = useNavigation();
    const { confirm } = useDialogs();
    const notify = useNotify();
    const addPlayers = useTeams((state) => state.addPlayers);
    // Held still, or every row would be flagged as its own duplicate the moment it is saved.
    const [players] = useState(onTeam);
    const [rows, setRows] = useState(() => numbered(given));
    const [edited, setEdited] = useState(false);
    const [failure, setFailure] = useState(null);
    const saving = useRef(false);
    const allowLeaving = useLeaveGuard(edited);

    const included = includedRows(rows);
    const flags = flagRows(rows, players);
    const obstacle = obstacleToSaving(rows, players, flags);

    /** `values` may be a function of the row. */
    function change(changed, values) {
        const valuesOf = typeof values === "function" ? values : () => values;
        const ids = new Set(changed.map(({ id }) => id));
        setRows((all) => all.map((row) => (ids.has(row.id) ? { ...row, ...valuesOf(row) } : row)));
        setEdited(true);
        setFailure(null);
    }

    function leave() {
        allowLeaving();
        navigation.popTo("Team", { teamId });
    }

    async function cancel() {
        if (!(typed || edited) || (await confirm(DISCARD))) leave();
    }

    async function save() {
        if (saving.current) return;
        saving.current = true;
        try {
            await addPlayers(teamId, included);
            notify(`${counted(included.length, "player")} added.`);
            leave();
        } catch (error) {
            saving.current = false;
            setFailure(explain(error));
        }
    }

    return (
        <Screen
            title="Review players"
            subtitle="Tap a row to change it. Only ticked rows are saved."
            scrolls={false}
            footer={
                <>
                    {obstacle || failure ? <Note problem>{obstacle ?? failure}</Note> : null}
                    <View style={layout.row}>
                        <Button label="Cancel" onPress={cancel} style={styles.cancel} />
                        <Button
                            label={`Save ${counted(included.length, "player")}`}
                            kind="go"
                            disabled={Boolean(obstacle) || included.length === 0}
                            onPress={save}
                            style={styles.save}
                        />
                    </View>
                </>
            }
        >
            <RowList rows={rows} players={players} flags={flags} onChange={change} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    cancel: { flex: 2, minHeight: 56 },
    save: { flex: 3, minHeight: 56 },
});
