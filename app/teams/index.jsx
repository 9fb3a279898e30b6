import { FlatList } from "react-native";

import Button from "@/components/base/Button";
import EmptyState from "@/components/base/EmptyState";
import Loaded from "@/components/base/Loaded";
import SchemeButton from "@/components/base/SchemeButton";
import Screen, { screenContent } from "@/components/base/Screen";
import LiveGameRow from "@/components/teams/LiveGameRow";
import TeamBoard from "@/components/teams/TeamBoard";
import TeamCard from "@/components/teams/TeamCard";
import { useTeams } from "@/stores/hooks";

function NoTeams() {
    return (
        <>
            <TeamBoard />
            <EmptyState
                icon="football-helmet"
                title="Add your first team."
                message="All it takes is a name and your league's minimum plays. The roster comes next, and it all stays on this device."
            />
        </>
    );
}

export default function Teams({ navigation }) {
    const teams = useTeams((state) => state.teams);
    const liveGames = useTeams((state) => state.liveGames);
    const load = useTeams((state) => state.load);
    const isEmpty = teams.length === 0;

    const renderRow = ({ item, index }) =>
        index < liveGames.length ? (
            <LiveGameRow
                game={item}
                onPress={() => navigation.navigate("Live", { gameId: item.id })}
            />
        ) : (
            <TeamCard
                team={item}
                onPress={() => navigation.navigate("Team", { teamId: item.id })}
            />
        );

    return (
        <Loaded load={load} ready>
            <Screen
                isTab
                scrolls={false}
                title="Teams"
                actions={<SchemeButton />}
                footer={
                    <Button
                        kind={isEmpty ? "go" : "plain"}
                        icon="plus"
                        label="Add team"
                        onPress={() => navigation.navigate("TeamForm")}
                    />
                }
            >
                <FlatList
                    tabIndex={0}
                    data={[...liveGames, ...teams]}
                    renderItem={renderRow}
                    initialNumToRender={4}
                    windowSize={3}
                    ListEmptyComponent={NoTeams}
                    contentContainerStyle={screenContent}
                />
            </Screen>
        </Loaded>
    );
}
