import { fullName } from "@/rules/players";
import { useStores } from "@/stores/hooks";

import { isOnField, needsOf } from "./playerState";
import useGameAfterPaint from "./useGameAfterPaint";

/** What an entry of Needs Plays shares in any shape. Tapping it never takes the player off. */
export default function useNeedsEntry(side, player) {
    const stores = useStores();
    const onField = useGameAfterPaint((state) => isOnField(state, side, player));
    const needs = useGameAfterPaint((state) => needsOf(state, side, player));
    const state = onField ? "on field" : "put on field";
    return {
        onField,
        needs,
        tappable: {
            testID: `needs-${player.jersey}`,
            "aria-label": `${player.jersey} ${fullName(player)}, needs ${needs}, ${state}`,
            onPress: () => stores.game.getState().putOn({ side, playerIds: [player.id] }),
        },
    };
}
