import { StyleSheet } from "react-native";

import Button from "@/components/base/Button";
import Heading from "@/components/base/Heading";
import Label from "@/components/base/Label";
import ListRow from "@/components/base/ListRow";
import OpenGame from "@/components/base/OpenGame";
import Screen from "@/components/base/Screen";
import { useDialogs } from "@/components/dialogs/hooks";
import UnsavedTap from "@/components/live/UnsavedTap";
import AttendanceSheet from "@/components/roster/AttendanceSheet";
import PlayerSheet from "@/components/roster/PlayerSheet";
import { playsOf } from "@/rules/game/tally";
import { fullName, isAvailable } from "@/rules/players";
import { counted, STATUS_NAMES } from "@/rules/wording";
import { useGame, useStores, useTeams } from "@/stores/hooks";

import MinimumSheet from "./MinimumSheet";

function PlayerRow({ player, detail, ...rest }) {
    return (
        <ListRow
            leading={
                <Label kind="jersey" tone="jersey" maxScale={1.3} style={styles.jersey}>
                    {player.jersey}
                </Label>
            }
            title={fullName(player)}
            detail={detail}
            aria-label={`${player.jersey} ${fullName(player)}, ${detail}`}
            {...rest}
        />
    );
}

function Roster() {
    const stores = useStores();
    const { openSheet } = useDialogs();
    const teamId = useGame((state) => state.game.teamId);
    const { players, minPlays } = useGame((state) => state.game.rosters.ours);
    const counts = useGame((state) => state.tally.counts.ours);
    const teamPlayers = useTeams((state) => state.squads[teamId].players);
    const { setStatus, rename, addLateArrival, setMinimum } = stores.game.getState();
    const notInGame = teamPlayers.filter(({ id }) => !players.some((player) => player.id === id));

    const fixPlayer = (player) =>
        openSheet(PlayerSheet, {
            title: "Fix number or name",
            note: "This changes only this game, and is listed in its record.",
            player,
            onSave: (edits) => rename({ playerId: player.id, ...edits }),
        });

    const changeStatus = (player) =>
        openSheet(AttendanceSheet, {
            player,
            onSave: (attendance) => setStatus({ playerId: player.id, ...attendance }),
            children: (
                <Button
                    icon="pencil-outline"
                    label="Fix number or name"
                    onPress={() => fixPlayer(player)}
                />
            ),
        });

    const addPlayer = (teamPlayer) =>
        openSheet(PlayerSheet, {
            title: "Add late arrival",
            note: teamPlayer
                ? "They join this game from now on."
                : "They join this game and the team.",
            player: teamPlayer,
            onSave: (arrival) =>
                addLateArrival({ ...(teamPlayer && { playerId: teamPlayer.id }), ...arrival }),
        });

    function standing(player) {
        const plays = `${playsOf(counts, player.id)} of ${counted(minPlays, "play")}`;
        return isAvailable(player)
            ? plays
            : `${STATUS_NAMES[player.status]}: ${player.reason} · ${plays}`;
    }

    const rowsOf = (title, group, trailingIcon) =>
        group.length > 0 && (
            <>
                <Heading>{title}</Heading>
                {group.map((player) => (
                    <PlayerRow
                        key={player.id}
                        player={player}
                        detail={standing(player)}
                        trailingIcon={trailingIcon}
                        onPress={() => changeStatus(player)}
                    />
                ))}
            </>
        );

    return (
        <Screen
            title="Players"
            subtitle="Tap a player who is hurt, has left or is back."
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
            <ListRow
                icon="counter"
                title={`Minimum: ${counted(minPlays, "play")}`}
                trailingIcon="pencil-outline"
                onPress={() => openSheet(MinimumSheet, { minPlays, onSave: setMinimum })}
            />
            {rowsOf(
                "Out",
                players.filter((player) => !isAvailable(player)),
                "account-off-outline",
            )}
            {rowsOf("Playing", players.filter(isAvailable))}
            {notInGame.length > 0 && <Heading>Joined the team after kickoff</Heading>}
            {notInGame.map((player) => (
                <PlayerRow
                    key={player.id}
                    player={player}
                    detail="Add to this game"
                    trailingIcon="plus"
                    onPress={() => addPlayer(player)}
                />
            ))}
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

const styles = StyleSheet.create({
    jersey: { minWidth: 42, textAlign: "center" },
});
