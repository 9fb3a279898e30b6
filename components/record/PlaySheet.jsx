import ListRow from "@/components/base/ListRow";
import { useDialogs } from "@/components/dialogs/hooks";
import Sheet from "@/components/dialogs/Sheet";
import SheetButton from "@/components/dialogs/SheetButton";
import UndoSheet from "@/components/live/UndoSheet";
import { playNumbered } from "@/rules/game/plays";
import { isCounted } from "@/rules/game/tally";
import { describeChanges } from "@/rules/report/trail";
import { useGame } from "@/stores/hooks";

import AddPlaySheet from "./AddPlaySheet";
import ChangeRow from "./ChangeRow";
import CorrectPlaySheet from "./CorrectPlaySheet";
import PlayRow from "./PlayRow";
import RecountSheet from "./RecountSheet";

/** One play of a live game: what has been done to it, and what can be. */
export default function PlaySheet({ number, onClose }) {
    const { openSheet } = useDialogs();
    const game = useGame((state) => state.latest);
    const play = playNumbered(game, number);
    const history = game.changes.filter(({ playNumber }) => playNumber === number);

    return (
        <Sheet
            title={`Play #${number}`}
            onClose={onClose}
            actions={<SheetButton label="Close" onPress={onClose} />}
        >
            <PlayRow game={game} play={play} testID="chosen-play" />
            {describeChanges(game, history).map((change, index) => (
                <ChangeRow key={index} change={change} />
            ))}
            {isCounted(play) ? (
                <>
                    <ListRow
                        title="Correct players"
                        icon="account-edit-outline"
                        onPress={() => openSheet(CorrectPlaySheet, { number })}
                    />
                    <ListRow
                        title="Recall play"
                        icon="undo-variant"
                        onPress={() => openSheet(UndoSheet, { number })}
                    />
                </>
            ) : (
                <ListRow
                    title="Count again"
                    icon="redo-variant"
                    onPress={() => openSheet(RecountSheet, { number })}
                />
            )}
            <ListRow
                title="Add a missed play after it"
                icon="playlist-plus"
                onPress={() => openSheet(AddPlaySheet, { addedAfter: number })}
            />
        </Sheet>
    );
}
