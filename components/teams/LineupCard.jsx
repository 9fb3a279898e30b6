import { View } from "react-native";

import layout from "@/assets/styles/layout";
import Icon from "@/components/base/Icon";
import Label from "@/components/base/Label";
import Panel from "@/components/base/Panel";
import Tappable from "@/components/base/Tappable";
import { jerseysOf } from "@/rules/players";
import { counted } from "@/rules/wording";

export default function LineupCard({ lineup, players, onPress }) {
    const jerseys = jerseysOf(players, lineup.playerIds);
    const size = counted(jerseys.length, "player");
    return (
        <Tappable aria-label={`${lineup.name}, ${size}`} onPress={onPress}>
            <Panel>
                <View style={layout.row}>
                    <View style={layout.fill}>
                        <Label kind="strong" size={18}>
                            {lineup.name}
                        </Label>
                        <Label kind="small" tone="onSurfaceVariant">
                            {size}
                        </Label>
                    </View>
                    <Icon name="chevron-right" size={26} tone="onSurfaceVariant" />
                </View>
                <Label kind="jersey" size={22} maxScale={1.5} tone="jersey">
                    {jerseys.join("   ")}
                </Label>
            </Panel>
        </Tappable>
    );
}
