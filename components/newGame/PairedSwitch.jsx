import { useController } from "react-hook-form";
import { View } from "react-native";

import layout from "@/assets/styles/layout";
import Icon from "@/components/base/Icon";
import Label from "@/components/base/Label";
import Panel from "@/components/base/Panel";
import Tappable from "@/components/base/Tappable";

const EXPLANATION = "Check your count against the other team's phone over Wi-Fi.";

/** The `paired` field of a game's form. The whole row is the switch. */
export default function PairedSwitch({ control }) {
    const { value: isOn, onChange } = useController({ control, name: "paired" }).field;
    return (
        <Tappable
            role="switch"
            aria-checked={isOn}
            aria-label="Paired game"
            accessibilityHint={EXPLANATION}
            onPress={() => onChange(!isOn)}
        >
            <Panel style={layout.row}>
                <View style={layout.fill}>
                    <Label kind="strong" size={17}>
                        Paired game
                    </Label>
                    <Label kind="small" tone="onSurfaceVariant">
                        {EXPLANATION}
                    </Label>
                </View>
                <Icon
                    name={isOn ? "toggle-switch" : "toggle-switch-off-outline"}
                    size={56}
                    tone={isOn ? "primary" : "onSurfaceVariant"}
                />
            </Panel>
        </Tappable>
    );
}
