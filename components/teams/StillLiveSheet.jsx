import Label from "@/components/base/Label";
import Sheet from "@/components/dialogs/Sheet";
import SheetButton from "@/components/dialogs/SheetButton";

import LiveGameRow from "./LiveGameRow";

export default function StillLiveSheet({ games, goOnLabel, onResume, onGoOn, onClose }) {
    function answer(action) {
        onClose();
        action();
    }

    return (
        <Sheet
            title={
                games.length > 1 ? `${games.length} games are still live` : "A game is still live"
            }
            onClose={onClose}
            actions={
                <>
                    <SheetButton label="Cancel" onPress={onClose} />
                    <SheetButton kind="plain" label={goOnLabel} onPress={() => answer(onGoOn)} />
                </>
            }
        >
            <Label>
                Resume to keep counting, or to end it. With two games live, a play can land in the
                wrong one.
            </Label>
            {games.map((game) => (
                <LiveGameRow
                    key={game.id}
                    game={game}
                    onPress={() => answer(() => onResume(game.id))}
                />
            ))}
        </Sheet>
    );
}
