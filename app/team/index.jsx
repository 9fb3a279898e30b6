import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import Button from "@/components/base/Button";
import IconButton from "@/components/base/IconButton";
import Screen, { screenContent } from "@/components/base/Screen";
import GameRow from "@/components/teams/GameRow";
import LiveGameRow from "@/components/teams/LiveGameRow";
import OpenTeam from "@/components/teams/OpenTeam";
import SectionHeading from "@/components/teams/SectionHeading";
import TeamBoard from "@/components/teams/TeamBoard";
import { teamCaption } from "@/components/teams/teamCaption";
import TeamRoster from "@/components/teams/TeamRoster";
import { useTeams } from "@/stores/hooks";

const ADD_PLAYERS = { label: "Add players", icon: "account-plus-outline", screen: "AddPlayers" };
const NEW_GAME = { label: "New Game", icon: "football", screen: "NewGame" };

const GAMES_HEADING_HEIGHT = 48;

const gameRow = ({ item }) => <GameRow game={item} />;

function TeamDetail({ team, players }) {
    const navigation = useNavigation();
    const teamId = team.id;
    const games = useTeams((state) => state.games[teamId]);
    const liveGames = useTeams((state) => state.liveGames);
    const { screen, ...mainAction } = players.length > 0 ? NEW_GAME : ADD_PLAYERS;

    const list = useRef(null);
    const gamesTop = useRef(0);
    const showGames = () =>
        list.current.scrollToOffset({ offset: gamesTop.current - GAMES_HEADING_HEIGHT });

    const aboveGames = (
        <View
            onLayout={({ nativeEvent }) => (gamesTop.current = nativeEvent.layout.height)}
            style={styles.aboveGames}
        >
            {liveGames
                .filter((game) => game.teamId === teamId)
                .map((game) => (
                    <LiveGameRow
                        key={game.id}
                        game={game}
                        onPress={() => navigation.navigate("Live", { gameId: game.id })}
                    />
                ))}
            <TeamBoard team={team} />
            <TeamRoster
                teamId={teamId}
                players={players}
                onShowGames={team.gameCount > 0 && showGames}
            />
            {players.length + team.gameCount > 0 && (
                <SectionHeading
                    title="Games"
                    aside={
                        team.gameCount > 0 ? "Newest first" : "None yet. Tap New Game at kickoff."
                    }
                />
            )}
        </View>
    );

    return (
        <Screen
            title={team.name}
            subtitle={teamCaption(team)}
            scrolls={false}
            actions={
                <IconButton
                    icon="pencil-outline"
                    label="Edit team"
                    caption="Edit"
                    onPress={() => navigation.navigate("TeamForm", { teamId })}
                />
            }
            footer={
                <Button
                    kind="go"
                    {...mainAction}
                    onPress={() => navigation.navigate(screen, { teamId })}
                />
            }
        >
            <FlatList
                ref={list}
                tabIndex={0}
                data={games}
                renderItem={gameRow}
                windowSize={5}
                ListHeaderComponent={aboveGames}
                contentContainerStyle={screenContent}
            />
        </Screen>
    );
}

export default function Team({ route }) {
    return (
        <OpenTeam teamId={route.params.teamId} title="Team">
            {(opened) => <TeamDetail {...opened} />}
        </OpenTeam>
    );
}

const styles = StyleSheet.create({
    aboveGames: { gap: 12 },
});
