import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import Button from "@/components/base/Button";
import Heading from "@/components/base/Heading";
import IconButton from "@/components/base/IconButton";
import Panel from "@/components/base/Panel";
import Screen from "@/components/base/Screen";
import useLeaveGuard from "@/components/dialogs/useLeaveGuard";
import NumberAndName from "@/components/imports/NumberAndName";
import PlayerFields from "@/components/roster/PlayerFields";
import { fullName } from "@/rules/players";
import { counted } from "@/rules/wording";

import useTypedPlayers from "./useTypedPlayers";

export default function TypePlayers({ navigation, route }) {
    const { teamId } = route.params;
    const { players, form, remove, finish } = useTypedPlayers();
    useLeaveGuard(players.length > 0 || form.isDirty);

    async function review() {
        const rows = await finish();
        if (rows) navigation.navigate("ImportReview", { teamId, rows, typed: true });
    }

    return (
        <Screen
            title="Type players"
            footer={
                <View style={layout.row}>
                    <Button label="Next player" onPress={form.submit} style={styles.action} />
                    <Button label="Review" kind="go" onPress={review} style={styles.action} />
                </View>
            }
        >
            <PlayerFields form={form} autoFocus />
            {players.length > 0 && <Heading>{counted(players.length, "player")} so far</Heading>}
            {[...players].reverse().map((player, index) => (
                <Panel key={players.length - index} style={[layout.row, styles.typed]}>
                    <NumberAndName player={player} />
                    <IconButton
                        icon="close"
                        label={`Remove ${player.jersey} ${fullName(player)}`}
                        onPress={() => remove(player)}
                    />
                </Panel>
            ))}
        </Screen>
    );
}

const styles = StyleSheet.create({
    action: { flex: 1, minHeight: 56 },
    typed: { paddingVertical: 2, paddingRight: 2 },
});
