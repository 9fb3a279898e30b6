import { useWindowDimensions } from "react-native";

import Board from "@/components/base/Board";
import Lamp from "@/components/live/Lamp";

const TALLEST = 170;

/** The host's code, lit large enough to read at arm's length in the sun. */
export default function CodeBoard({ code }) {
    const screen = useWindowDimensions();
    const height = Math.min(screen.height / 4, TALLEST);

    return (
        <Board panes={1} height={height}>
            {(box) => (
                <Lamp
                    testID="pairing-code"
                    name="Pairing code"
                    spoken={`Code: ${[...code].join(" ")}`}
                    icon="key-variant"
                    tone="lampAmber"
                    value={code}
                    {...box}
                />
            )}
        </Board>
    );
}
