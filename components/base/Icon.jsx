import Glyphs from "@expo/vector-icons/MaterialCommunityIcons";

import Label from "./Label";

const CODE_POINTS = Glyphs.getRawGlyphMap();

/**
 * A decorative glyph: the words beside it, or its button's label, carry the meaning. It is plain
 * text in the icon font, since a lineup tap draws eleven at once.
 */
export default function Icon({ name, size = 22, tone, style }) {
    return (
        <Label
            aria-hidden
            selectable={false}
            kind="icon"
            size={size}
            maxScale={1}
            tone={tone}
            style={style}
        >
            {String.fromCodePoint(CODE_POINTS[name])}
        </Label>
    );
}
