import { StyleSheet } from "react-native";

import Button from "@/components/base/Button";
import EmptyState from "@/components/base/EmptyState";
import IconButton from "@/components/base/IconButton";
import Loaded from "@/components/base/Loaded";
import Screen from "@/components/base/Screen";
import { useAttempt } from "@/components/dialogs/hooks";
import LiveGameRow from "@/components/teams/LiveGameRow";
import TeamBoard from "@/components/teams/TeamBoard";
import TeamCard from "@/components/teams/TeamCard";
import { useSettings, useTeams } from "@/stores/hooks";

function SchemeSwitch() {
    const isNight = useSettings((state) => state.scheme === "night");
    const switchScheme = useSettings((state) => state.switchScheme);
    const attempt = useAttempt();
    const other = isNight ? "Daylight" : "Night";
    return (
        <IconButton
            icon={isNight ? "white-balance-sunny" : "weather-night"}
            label={other}
            caption={other}
            onPress={() => attempt(switchScheme())}
            style={styles.switch}
        />
    );
}

export default function Teams({ navigation }) {
    const teams = useTeams((state) => state.teams);
    const liveGames = useTeams((state) => state.liveGames);
    const load = useTeams((state) => state.load);
    const isEmpty = teams.length === 0;

    return (
        <Loaded load={load} ready>
            <Screen
                isTab
                title="Teams"
                actions={<SchemeSwitch />}
                footer={
                    <Button
                        kind={isEmpty ? "go" : "plain"}
                        icon="plus"
                        label="Add team"
                        onPress={() => navigation.navigate("TeamForm")}
                    />
                }
            >
                {liveGames.map((game) => (
                    <LiveGameRow
                        key={game.id}
                        game={game}
                        onPress={() => navigation.navigate("Live", { gameId: game.id })}
                    />
                ))}
                {teams.map((team) => (
                    <TeamCard
                        key={team.id}
                        team={team}
                        onPress={() => navigation.navigate("Team", { teamId: team.id })}
                    />
                ))}
                {isEmpty && (
                    <>
                        <TeamBoard />
                        <EmptyState
                            icon="football-helmet"
                            title="Add your first team."
                            message="All it takes is a name and your league's minimum plays. The roster comes next, and it all stays on this device."
                        />
                    </>
                )}
            </Screen>
        </Loaded>
    );
}

const styles = StyleSheet.create({
    switch: { minWidth: 64 },
});
