import { SectionList } from "react-native";

import layout from "@/assets/styles/layout";
import Button from "@/components/base/Button";
import Heading from "@/components/base/Heading";
import ListRow from "@/components/base/ListRow";
import OpenGame from "@/components/base/OpenGame";
import Screen, { screenContent } from "@/components/base/Screen";
import UnsavedTap from "@/components/live/UnsavedTap";
import { playsOf } from "@/rules/game/tally";
import { isAvailable } from "@/rules/players";
import { counted, STATUS_NAMES } from "@/rules/wording";
import { useGame, useTeams } from "@/stores/hooks";

import PlayerRow from "./PlayerRow";
import useRosterSheets from "./useRosterSheets";

function Roster() {
    const { changeMinimum, changeStatus, addPlayer } = useRosterSheets();
    const teamId = useGame((state) => state.game.teamId);
    const { players, minPlays } = useGame((state) => state.game.rosters.ours);
    const counts = useGame((state) => state.tally.counts.ours);
    const teamPlayers = useTeams((state) => state.squads[teamId].players);

    function progress({ id }) {
        const plays = playsOf(counts, id);
        return plays < minPlays
            ? `${plays} of ${counted(minPlays, "play")}`
            : `${counted(plays, "play")} · Minimum met`;
    }

    const sections = [
        {
            key: "Out",
            data: players.filter((player) => !isAvailable(player)),
            detailOf: (player) =>
                `${STATUS_NAMES[player.status]}: ${player.reason} · ${progress(player)}`,
            icon: "account-off-outline",
            choose: changeStatus,
        },
        {
            key: "Playing",
            data: players.filter(isAvailable),
            detailOf: progress,
            choose: changeStatus,
        },
        {
            key: "Joined the team after kickoff",
            data: teamPlayers.filter(({ id }) => !players.some((player) => player.id === id)),
            detailOf: () => "Add to this game",
            icon: "plus",
            choose: addPlayer,
        },
    ];

    return (
        <Screen
            title="Players"
            subtitle="Tap a player who is hurt, has left or is back."
            scrolls={false}
            footer={
                <>
                    <UnsavedTap />
                    <Button
                        icon="account-plus-outline"
                        label="Add late arrival"
                        onPress={() => addPlayer()}
                    />
                </>
            }
        >
            <SectionList
                tabIndex={0}
                sections={sections.filter(({ data }) => data.length > 0)}
                initialNumToRender={30}
                stickySectionHeadersEnabled={false}
                contentContainerStyle={[screenContent, layout.stack]}
                ListHeaderComponent={
                    <ListRow
                        icon="target"
                        title={`Minimum: ${counted(minPlays, "play")}`}
                        trailingIcon="pencil-outline"
                        onPress={() => changeMinimum(minPlays)}
                    />
                }
                renderSectionHeader={({ section }) => <Heading>{section.key}</Heading>}
                renderItem={({ item, section: { detailOf, icon, choose } }) => (
                    <PlayerRow
                        player={item}
                        detail={detailOf(item)}
                        trailingIcon={icon}
                        onPress={() => choose(item)}
                    />
                )}
            />
        </Screen>
    );
}

export default function GamePlayers({ route }) {
    return (
        <OpenGame gameId={route.params.gameId}>
            <Roster />
        </OpenGame>
    );
}
