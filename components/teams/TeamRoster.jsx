import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import Button from "@/components/base/Button";
import EmptyState from "@/components/base/EmptyState";
import { useDialogs } from "@/components/dialogs/hooks";
import JerseyGrid from "@/components/roster/JerseyGrid";

import SectionHeading from "./SectionHeading";
import TeamPlayerSheet from "./TeamPlayerSheet";

export default function TeamRoster({ teamId, players, onShowGames }) {
    const navigation = useNavigation();
    const { openSheet } = useDialogs();

    if (players.length === 0) {
        return (
            <EmptyState
                icon="tshirt-crew-outline"
                title="No players yet"
                message="Type them in, paste a list, scan a printed roster, or take them from a screenshot or your league's website."
            />
        );
    }
    return (
        <>
            <View style={layout.wrap}>
                <Button
                    icon="account-plus-outline"
                    label="Add players"
                    onPress={() => navigation.navigate("AddPlayers", { teamId })}
                    style={styles.link}
                />
                <Button
                    icon="view-grid-outline"
                    label="Lineups"
                    onPress={() => navigation.navigate("Lineups", { teamId })}
                    style={styles.link}
                />
                {onShowGames && (
                    <Button
                        icon="flag-checkered"
                        label="Games"
                        onPress={onShowGames}
                        style={styles.link}
                    />
                )}
            </View>
            <SectionHeading title="Roster" aside="Tap a player to edit" />
            <JerseyGrid
                label="Roster"
                players={players}
                onPress={(player) => openSheet(TeamPlayerSheet, { teamId, player })}
            />
        </>
    );
}

const styles = StyleSheet.create({
    link: { flexGrow: 1, paddingHorizontal: 8 },
});
