import Board from "@/components/base/Board";
import Lamp from "@/components/live/Lamp";

/** The scoreboard as the game left it. */
export default function FinalBoard({ report: { totalPlays, teams } }) {
    const [{ minPlays, shortCount }] = teams;
    const lamps = [
        { name: "Total plays", value: totalPlays, icon: "football", tone: "lampAmber" },
        { name: "Minimum", value: minPlays, icon: "target", tone: "lampAmber" },
        shortCount > 0
            ? { name: "Short", value: shortCount, icon: "alert-outline", tone: "lampRed" }
            : { name: "Short", value: 0, icon: "check-bold", tone: "lampGreen" },
    ];
    return (
        <Board height={84}>
            {(pane) =>
                lamps.map((lamp) => (
                    <Lamp
                        key={lamp.name}
                        spoken={`${lamp.name}: ${lamp.value}`}
                        {...lamp}
                        {...pane}
                    />
                ))
            }
        </Board>
    );
}
