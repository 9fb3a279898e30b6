import { useEffect } from "react";

import { announce } from "@/device/announce";
import { isCounted } from "@/rules/game/tally";
import { counted } from "@/rules/wording";
import { useStores } from "@/stores/hooks";

function resultOf({ game, tally, short }, earlier) {
    if (game.id !== earlier.game.id || tally.playsRun === earlier.tally.playsRun) return null;
    const play = game.plays.findLast((each, index) => each !== earlier.game.plays[index]);
    const forWhom = isCounted(play) ? ` for ${counted(play.marks.ours.length, "player")}` : "";
    return `Play #${play.number} ${play.status}${forWhom}. ${short.ours.length} still short.`;
}

/** Has a screen reader say the result of each snap or recall, once it is saved. */
export default function useSpokenCount() {
    const stores = useStores();
    useEffect(
        () =>
            stores.game.subscribe((state, earlier) => {
                const result = resultOf(state, earlier);
                if (result) announce(result);
            }),
        [stores],
    );
}
