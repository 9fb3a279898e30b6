import { useNavigation } from "@react-navigation/native";

import { useAttempt } from "@/components/dialogs/hooks";
import useLiveGameCheck from "@/components/teams/useLiveGameCheck";
import { useGame } from "@/stores/hooks";

/** Returns a function that reopens the open game, and asks first if another game is live. */
export default function useReopen() {
    const navigation = useNavigation();
    const reopen = useGame((state) => state.reopen);
    const attempt = useAttempt();
    const checkLiveGames = useLiveGameCheck();

    return () =>
        attempt(
            checkLiveGames({
                goOnLabel: "Reopen anyway",
                onGoOn: () => attempt(reopen()),
                onResume: (gameId) => navigation.replace("Live", { gameId }),
            }),
        );
}
