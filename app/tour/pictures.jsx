import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import { GAP } from "@/assets/styles/measures";
import Board from "@/components/base/Board";
import GoGradient from "@/components/base/GoGradient";
import Icon from "@/components/base/Icon";
import Label from "@/components/base/Label";
import Panel from "@/components/base/Panel";
import Lamp from "@/components/live/Lamp";
import JerseyTile from "@/components/roster/JerseyTile";

// The tour's pictures are the app's own parts, showing an invented team.
const TEAM = Object.entries({
    2: "Bo",
    7: "Lee",
    12: "Sam",
    21: "Kai",
    33: "Omar",
    54: "Eli",
    70: "Gus",
    88: "Zane",
}).map(([jersey, firstName]) => ({ jersey, firstName, lastName: null }));

const LAMPS = [
    { value: 24, name: "Plays run", icon: "football", tone: "lampAmber" },
    { value: 2, name: "Still short", icon: "alert-outline", tone: "lampRed" },
    { value: 11, name: "On field", icon: "account-group", tone: "lampGreen" },
];

function Tiles({ players, onField = [], width }) {
    const side = Math.floor((width - 3 * GAP) / 4);
    return (
        <View style={layout.wrap}>
            {players.map((player) => (
                <JerseyTile
                    key={player.jersey}
                    disabled
                    player={player}
                    checked={onField.includes(player.jersey)}
                    width={side}
                    height={side}
                />
            ))}
        </View>
    );
}

function Line({ player, words, icon, tone }) {
    return (
        <View style={layout.row}>
            <Label kind="jersey" maxScale={1} tone="jersey" style={styles.jersey}>
                {player.jersey}
            </Label>
            <Label maxScale={1} style={layout.fill}>
                {player.firstName}
            </Label>
            <Label kind="strong" maxScale={1} tone={tone}>
                {words}
            </Label>
            <Icon name={icon} tone={tone} />
        </View>
    );
}

export const RosterPicture = ({ width }) => <Tiles players={TEAM} width={width} />;

export const SnapPicture = ({ width }) => (
    <>
        <Tiles players={TEAM.slice(0, 4)} onField={["2", "7", "21"]} width={width} />
        <View style={[layout.centred, styles.snap]}>
            <GoGradient />
            <Label kind="jersey" size={width / 6} maxScale={1} tone="onGo">
                SNAP
            </Label>
        </View>
    </>
);

export const ShortPicture = ({ width }) => (
    <>
        <Board height={width / 4}>
            {(pane) => LAMPS.map((lamp) => <Lamp key={lamp.name} {...lamp} {...pane} />)}
        </Board>
        <Panel>
            <Line player={TEAM[5]} words="needs 3" icon="plus-circle-outline" tone="error" />
            <Line player={TEAM[2]} words="needs 1" icon="plus-circle-outline" tone="error" />
        </Panel>
    </>
);

export const RecordPicture = () => (
    <Panel>
        <View style={layout.row}>
            <Icon name="file-check-outline" size={28} tone="primary" />
            <Label kind="section" maxScale={1}>
                Everyone met the minimum
            </Label>
        </View>
        {[14, 22, 8].map((plays, index) => (
            <Line
                key={plays}
                player={TEAM[index]}
                words={`${plays} plays`}
                icon="check-bold"
                tone="primary"
            />
        ))}
    </Panel>
);

const styles = StyleSheet.create({
    jersey: { minWidth: 34 },
    snap: { aspectRatio: 3.6, borderRadius: 22, overflow: "hidden" },
});
