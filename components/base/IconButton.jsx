import layout from "@/assets/styles/layout";

import Icon from "./Icon";
import Label from "./Label";
import Tappable from "./Tappable";

/** `label` is what a screen reader says; `caption` is an optional word under the glyph. */
export default function IconButton({ icon, label, caption, tone, style, ...rest }) {
    return (
        <Tappable aria-label={label} style={[layout.centred, style]} {...rest}>
            <Icon name={icon} size={caption ? 22 : 26} tone={tone} />
            {caption && (
                <Label kind="strong" size={12} maxScale={1.1} tone={tone}>
                    {caption}
                </Label>
            )}
        </Tappable>
    );
}
