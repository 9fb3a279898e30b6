import Board from "@/components/base/Board";
import { useGame } from "@/stores/hooks";

import Lamp from "./Lamp";

function PlaysRun(box) {
    const count = useGame((state) => state.tally.playsRun);
    return (
        <Lamp
            testID="plays-run"
            name="Plays run"
            spoken={`Plays run: ${count}`}
            icon="football"
            tone="lampAmber"
            value={count}
            {...box}
        />
    );
}

function StillShort({ side, ...box }) {
    const count = useGame((state) => state.short[side].length);
    const look =
        count > 0
            ? {
                  name: side === "ours" ? "Still short" : "Theirs short",
                  spoken: `Still short: ${count}`,
                  icon: "alert-outline",
                  tone: "lampRed",
              }
            : {
                  name: "Nobody short",
                  spoken: "Still short: 0. Nobody is short.",
                  icon: "check-bold",
                  tone: "lampGreen",
              };
    return <Lamp testID="still-short" value={count} {...look} {...box} />;
}

function OnField({ side, ...box }) {
    const count = useGame((state) => state.field[side].length);
    return (
        <Lamp
            testID="on-field"
            name={side === "ours" ? "On field" : "Theirs on"}
            spoken={`On field: ${count}`}
            icon="account-group"
            tone="lampGreen"
            value={count}
            {...box}
        />
    );
}

export default function Scoreboard({ side, height }) {
    return (
        <Board testID="scoreboard" height={height}>
            {(box) => (
                <>
                    <PlaysRun {...box} />
                    <StillShort side={side} {...box} />
                    <OnField side={side} {...box} />
                </>
            )}
        </Board>
    );
}
