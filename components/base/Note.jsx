import { View } from "react-native";

import layout from "@/assets/styles/layout";

import Icon from "./Icon";
import Label from "./Label";

/** A line with a glyph. A `problem` is red, carries a warning sign and is read out at once. */
export default function Note({ problem, icon, children, style }) {
    const tone = problem ? "error" : "onSurfaceVariant";
    return (
        <View
            role={problem ? "alert" : undefined}
            aria-live={problem ? "polite" : undefined}
            style={[layout.row, style]}
        >
            <Icon
                name={icon ?? (problem ? "alert-outline" : "information-outline")}
                size={20}
                tone={tone}
            />
            <Label kind={problem ? "strong" : "body"} size={15} tone={tone} style={layout.fill}>
                {children}
            </Label>
        </View>
    );
}
