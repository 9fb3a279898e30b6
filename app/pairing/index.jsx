import { useEffect } from "react";

import Button from "@/components/base/Button";
import OpenGame from "@/components/base/OpenGame";
import { useGame, usePairing } from "@/stores/hooks";

import Choosing from "./Choosing";
import Denied from "./Denied";
import Hosting from "./Hosting";
import Joining from "./Joining";
import Linked from "./Linked";
import useWayOut from "./useWayOut";

function Steps({ gameId }) {
    const inSetup = useGame((state) => state.game.state === "setup");
    const isPaired = useGame((state) => state.game.rosters.theirs !== null);
    const task = usePairing((state) => state.task);
    const denied = usePairing((state) => state.denied);
    const leave = usePairing((state) => state.leave);
    const start = useWayOut(gameId, { inSetup, isPaired });
    useEffect(() => () => leave(gameId), [leave, gameId]);

    const startButton = inSetup && (
        <Button
            label={isPaired ? "Start" : "Start without pairing"}
            kind={isPaired ? "go" : "plain"}
            maxScale={1.4}
            onPress={start}
        />
    );

    if (denied) return <Denied startButton={startButton} />;
    if (isPaired) return <Linked startButton={startButton} />;
    if (task === "hosting") return <Hosting startButton={startButton} />;
    if (task) return <Joining startButton={startButton} />;
    return <Choosing startButton={startButton} />;
}

export default function Pairing({ route }) {
    const { gameId } = route.params;
    return (
        <OpenGame gameId={gameId}>
            <Steps gameId={gameId} />
        </OpenGame>
    );
}
