import { StyleSheet } from "react-native";

import { GAP } from "@/assets/styles/measures";
import Button from "@/components/base/Button";
import EmptyState from "@/components/base/EmptyState";
import Note from "@/components/base/Note";
import OpenGame from "@/components/base/OpenGame";
import Screen from "@/components/base/Screen";
import { useDialogs } from "@/components/dialogs/hooks";
import UnsavedTap from "@/components/live/UnsavedTap";
import AddPlaySheet from "@/components/record/AddPlaySheet";
import PlayRow from "@/components/record/PlayRow";
import PlaySheet from "@/components/record/PlaySheet";
import RecordList from "@/components/record/RecordList";
import { inOrderPlayed } from "@/rules/game/order";
import { counted } from "@/rules/wording";
import { useGame } from "@/stores/hooks";

const HINTS = {
    live: "Tap a play to correct it, recall it or count it again.",
    ended: "To change a play, reopen the game from its summary.",
    locked: "This game is locked, so its plays are final.",
};

function PlayLog() {
    const { openSheet } = useDialogs();
    const game = useGame((state) => state.game);
    const playsRun = useGame((state) => state.tally.playsRun);
    const { plays, state } = game;
    const live = state === "live";
    const openPlay = live ? (number) => openSheet(PlaySheet, { number }) : undefined;
    const addMissedPlay = () =>
        openSheet(AddPlaySheet, { addedAfter: inOrderPlayed(plays).at(-1)?.number ?? 0 });

    return (
        <Screen
            title="Play Log"
            subtitle={`${counted(playsRun, "play")} counted · ${plays.length - playsRun} recalled`}
            scrolls={false}
            footer={
                live && (
                    <>
                        <UnsavedTap />
                        <Button
                            label="Add missed play"
                            icon="playlist-plus"
                            onPress={addMissedPlay}
                        />
                    </>
                )
            }
        >
            <RecordList
                testID="play-log"
                data={[...plays].reverse()}
                keyExtractor={({ number }) => String(number)}
                renderItem={({ item }) => <PlayRow game={game} play={item} onPress={openPlay} />}
                ListHeaderComponent={
                    plays.length > 0 ? <Note style={styles.hint}>{HINTS[state]}</Note> : null
                }
                ListEmptyComponent={
                    <EmptyState
                        icon="football"
                        title="No plays"
                        message={
                            live ? "Go back and tap SNAP. Each play is listed here." : HINTS[state]
                        }
                    />
                }
            />
        </Screen>
    );
}

export default function PlayLogScreen({ route }) {
    return (
        <OpenGame gameId={route.params.gameId}>
            <PlayLog />
        </OpenGame>
    );
}

const styles = StyleSheet.create({
    hint: { paddingBottom: GAP },
});
