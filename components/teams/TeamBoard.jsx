import Board from "@/components/base/Board";
import Lamp from "@/components/live/Lamp";

const LAMPS = [
    { figure: "minPlays", name: "Minimum", icon: "target", tone: "lampAmber" },
    { figure: "playerCount", name: "Players", icon: "account-group", tone: "lampGreen" },
    { figure: "gameCount", name: "Games", icon: "football", tone: "lampAmber" },
];

/** A team's figures as on the stadium board. Without a team, the board is switched off. */
export default function TeamBoard({ team }) {
    return (
        <Board height={80} aria-hidden={!team}>
            {(pane) =>
                LAMPS.map(({ figure, ...lamp }) => {
                    const value = team?.[figure] ?? "";
                    const spoken = `${lamp.name}: ${value}`;
                    return <Lamp key={figure} value={value} spoken={spoken} {...lamp} {...pane} />;
                })
            }
        </Board>
    );
}
