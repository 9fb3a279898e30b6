import Glyph from "@expo/vector-icons/MaterialCommunityIcons";

import { useLook } from "./theme";

/** A decorative glyph: the words beside it, or its button's label, carry the meaning. */
export default function Icon({ name, size = 22, tone = "onSurface", style }) {
    const { colors } = useLook();
    return <Glyph aria-hidden name={name} size={size} color={colors[tone]} style={style} />;
}
