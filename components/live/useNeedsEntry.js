import { fullName } from "@/rules/players";
import { useGame, useStores } from "@/stores/hooks";

/** What an entry of Needs Plays shares in any shape. Tapping it never takes the player off. */
export default function useNeedsEntry(side, player, needs) {
    const stores = useStores();
    const onField = useGame((state) => state.field[side].includes(player.id));
    const state = onField ? "on field" : "put on field";
    return {
        onField,
        tappable: {
            testID: `needs-${player.jersey}`,
            "aria-label": `${player.jersey} ${fullName(player)}, needs ${needs}, ${state}`,
            onPress: () => stores.game.getState().putOn({ side, playerIds: [player.id] }),
        },
    };
}
