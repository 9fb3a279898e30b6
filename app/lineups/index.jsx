import Button from "@/components/base/Button";
import EmptyState from "@/components/base/EmptyState";
import Screen from "@/components/base/Screen";
import LineupCard from "@/components/teams/LineupCard";
import OpenTeam from "@/components/teams/OpenTeam";

export default function Lineups({ navigation, route }) {
    const { teamId } = route.params;
    const edit = (lineupId) => navigation.navigate("LineupForm", { teamId, lineupId });

    return (
        <OpenTeam teamId={teamId} title="Lineups">
            {({ team, players, lineups }) => (
                <Screen
                    title="Lineups"
                    subtitle={team.name}
                    footer={
                        <Button
                            kind="go"
                            icon="plus"
                            label="New lineup"
                            onPress={() => edit(null)}
                        />
                    }
                >
                    {lineups.map((lineup) => (
                        <LineupCard
                            key={lineup.id}
                            lineup={lineup}
                            players={players}
                            onPress={() => edit(lineup.id)}
                        />
                    ))}
                    {lineups.length === 0 && (
                        <EmptyState
                            icon="view-grid-outline"
                            title="No lineups yet"
                            message="Save the groups that go on together, such as Offense, Defense or Punt. In a game, one tap puts a whole lineup on the field."
                        />
                    )}
                </Screen>
            )}
        </OpenTeam>
    );
}
