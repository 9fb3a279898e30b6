import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import Label from "@/components/base/Label";
import Panel from "@/components/base/Panel";
import { sidesInQuestionFirst } from "@/rules/comparison/compare";
import { isCounted, wasAdded } from "@/rules/game/tally";
import { timeOfDay } from "@/rules/wording";
import { useGame } from "@/stores/hooks";

import MarkedTeam from "./MarkedTeam";

const SMALL = { kind: "small", maxScale: 1.5 };

function Marks({ phone, difference }) {
    const rosters = useGame((state) => state.game.rosters);
    const play = difference[phone];
    const time = phone === "ours" ? play.at : difference.theirTime;
    const only = phone === "ours" ? "onlyOurs" : "onlyTheirs";
    return (
        <>
            <Label {...SMALL} tone="onSurfaceVariant">
                {`#${play.number} · ${wasAdded(play) ? "added later" : timeOfDay(time)}`}
            </Label>
            {isCounted(play) ? (
                sidesInQuestionFirst(difference).map((side) => (
                    <MarkedTeam
                        key={side}
                        roster={rosters[side]}
                        ids={play.marks[side]}
                        onlyHere={difference.teams.find((team) => team.side === side)?.[only] ?? []}
                    />
                ))
            ) : (
                <View>
                    <Label kind="strong" tone="error" maxScale={1.5}>
                        Recalled
                    </Label>
                    <Label {...SMALL}>{play.recallReason ?? "No reason given"}</Label>
                </View>
            )}
        </>
    );
}

function NoPlay({ difference: { kind, countedBy, after } }) {
    return (
        <View>
            <Label kind="strong" tone="error" maxScale={1.5}>
                {kind === "early" ? "Not started yet" : "No play tapped"}
            </Label>
            {countedBy === "theirs" && after > 0 && (
                <Label {...SMALL}>{`It came after your #${after}.`}</Label>
            )}
        </View>
    );
}

/** What one `phone`, "ours" or "theirs", holds for the play in a difference. */
export default function PlayRecord({ phone, difference }) {
    return (
        <Panel testID={`record-${phone}`} style={[layout.fill, styles.record]}>
            <Label kind="section" role="heading" aria-level={3} maxScale={1.3}>
                {phone === "ours" ? "Your count" : "Their count"}
            </Label>
            {difference[phone] ? (
                <Marks phone={phone} difference={difference} />
            ) : (
                <NoPlay difference={difference} />
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({
    record: { padding: 10, gap: 6 },
});
