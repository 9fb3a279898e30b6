import { View } from "react-native";

import layout from "@/assets/styles/layout";
import Icon from "@/components/base/Icon";
import Label from "@/components/base/Label";
import Note from "@/components/base/Note";
import Panel from "@/components/base/Panel";
import Tappable from "@/components/base/Tappable";
import { counted } from "@/rules/wording";

import TeamBoard from "./TeamBoard";
import { teamCaption } from "./teamCaption";

const NO_PLAYERS = "No players yet. Tap to add your roster.";

export default function TeamCard({ team, onPress }) {
    const { name, minPlays, playerCount } = team;
    const roster = playerCount > 0 ? counted(playerCount, "player") : NO_PLAYERS;
    const spoken = [name, teamCaption(team), `minimum ${counted(minPlays, "play")}`, roster];
    return (
        <Tappable aria-label={spoken.join(", ")} onPress={onPress}>
            <Panel>
                <View style={layout.row}>
                    <View style={layout.fill}>
                        <Label kind="title" size={26} maxScale={1.5}>
                            {name}
                        </Label>
                        <Label kind="small" tone="onSurfaceVariant">
                            {teamCaption(team)}
                        </Label>
                    </View>
                    <Icon name="chevron-right" size={26} tone="onSurfaceVariant" />
                </View>
                <TeamBoard team={team} />
                {playerCount === 0 && <Note icon="account-plus-outline">{NO_PLAYERS}</Note>}
            </Panel>
        </Tappable>
    );
}
