import { useEffect } from "react";

import ListRow from "@/components/base/ListRow";
import OpenGame from "@/components/base/OpenGame";
import { keepAwake } from "@/device/keepAwake";
import { useGame, usePairing } from "@/stores/hooks";

import Choosing from "./Choosing";
import Denied from "./Denied";
import Hosting from "./Hosting";
import Joining from "./Joining";
import Linked from "./Linked";
import ReadyToStart from "./ReadyToStart";
import useWayOut from "./useWayOut";

function Steps({ gameId }) {
    const inSetup = useGame((state) => state.game.state === "setup");
    const isPaired = useGame((state) => state.game.rosters.theirs !== null);
    const task = usePairing((state) => state.task);
    const denied = usePairing((state) => state.denied);
    const leave = usePairing((state) => state.leave);
    const start = useWayOut(gameId, { inSetup, isPaired });
    // A host that locks its screen loses its socket.
    useEffect(() => keepAwake(), []);
    useEffect(() => () => leave(gameId), [leave, gameId]);

    const startAlone = inSetup && (
        <ListRow
            icon="whistle-outline"
            title="Start without pairing"
            detail="Count now, and pair later from the game"
            aria-label="Start without pairing"
            onPress={start}
        />
    );

    if (isPaired && inSetup) return <ReadyToStart onStart={start} />;
    if (denied) return <Denied startAlone={startAlone} />;
    if (isPaired) return <Linked />;
    if (task === "hosting") return <Hosting startAlone={startAlone} />;
    if (task) return <Joining startAlone={startAlone} />;
    return <Choosing startAlone={startAlone} />;
}

export default function Pairing({ route }) {
    const { gameId } = route.params;
    return (
        <OpenGame gameId={gameId}>
            <Steps gameId={gameId} />
        </OpenGame>
    );
}
