import { View } from "react-native";

import layout from "@/assets/styles/layout";
import Icon from "@/components/base/Icon";
import Label from "@/components/base/Label";

/** Whether a report's team met its minimum. */
export default function Verdict({ team: { side, shortCount, verdict } }) {
    const anyShort = shortCount > 0;
    return (
        <View style={layout.row}>
            <Icon
                name={anyShort ? "alert-outline" : "check-circle-outline"}
                size={30}
                tone={anyShort ? "error" : "primary"}
            />
            <Label
                kind="strong"
                size={17}
                maxScale={2}
                testID={`verdict-${side}`}
                style={layout.fill}
            >
                {verdict}
            </Label>
        </View>
    );
}
