import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import Note from "@/components/base/Note";
import { FREE_GAMES } from "@/rules/allowance";
import { usePurchases } from "@/stores/hooks";

export default function FreeGamesLeft() {
    const { freeGames, owned, refresh } = usePurchases((state) => state);
    useFocusEffect(useCallback(() => void refresh(), [refresh]));

    if (owned.pro) return null;
    return (
        <Note icon="ticket-outline">
            {freeGames > 0
                ? `${freeGames} of ${FREE_GAMES} free games left`
                : "No free games left. A new game needs Pro."}
        </Note>
    );
}
