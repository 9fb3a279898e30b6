import { boxOf } from "@/components/base/boxOf";
import Tappable from "@/components/base/Tappable";
import { fullName } from "@/rules/players";

import JerseyFace from "./JerseyFace";

/** A player to tap. With `checked` true or false it is a checkbox. */
export default function JerseyTile({ player, checked, width, height, ...rest }) {
    return (
        <Tappable
            role={checked === undefined ? "button" : "checkbox"}
            aria-checked={checked}
            aria-label={`${player.jersey} ${fullName(player)}`}
            style={boxOf(width, height)}
            {...rest}
        >
            <JerseyFace player={player} lit={checked} width={width} height={height} />
        </Tappable>
    );
}
