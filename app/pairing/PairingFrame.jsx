import Note from "@/components/base/Note";
import Screen from "@/components/base/Screen";
import { PROBLEMS } from "@/pairing/problems";
import { useGame, usePairing } from "@/stores/hooks";

/** Every step's screen. The link's problem leads it, unless the step shows that `problemInline`. */
export default function PairingFrame({ footer, problemInline, children }) {
    const matchup = useGame(({ game }) => `${game.rosters.ours.name} vs ${game.opponent}`);
    const problem = usePairing((state) => state.problem);
    return (
        <Screen title="Pairing" subtitle={matchup} footer={footer}>
            {problem && !problemInline ? <Note problem>{PROBLEMS[problem]}</Note> : null}
            {children}
        </Screen>
    );
}
