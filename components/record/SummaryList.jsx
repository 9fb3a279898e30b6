import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import Heading from "@/components/base/Heading";

import ChangeRow from "./ChangeRow";
import PlayerTotalRow from "./PlayerTotalRow";
import PlayRow from "./PlayRow";
import RecordList from "./RecordList";
import Verdict from "./Verdict";

function PartHeading({ title, team }) {
    return (
        <View style={[layout.stack, styles.heading]}>
            <Heading>{title}</Heading>
            {team && <Verdict team={team} />}
        </View>
    );
}

const section = (key, heading, Row, rows) =>
    rows.length === 0
        ? []
        : [
              { key, Row: PartHeading, props: heading },
              ...rows.map((props, index) => ({ key: `${key} ${index}`, Row, props })),
          ];

const teamSection = (team) =>
    section(
        team.side,
        team.side === "ours"
            ? { title: `${team.name} players` }
            : { title: `${team.name} players, as counted here`, team },
        PlayerTotalRow,
        team.players.map((player) => ({ player, side: team.side })),
    );

const renderItem = ({ item: { Row, props } }) => <Row {...props} />;

/** Each team's totals, the trail of changes and every play, under `children`. */
export default function SummaryList({ game, report, children }) {
    const items = [
        ...report.teams.flatMap(teamSection),
        ...section(
            "changes",
            { title: "Corrections and changes" },
            ChangeRow,
            report.changes.map((change) => ({ change })),
        ),
        ...section(
            "plays",
            { title: "Play by play" },
            PlayRow,
            game.plays.map((play) => ({ game, play })),
        ),
    ];
    return (
        <RecordList
            testID="summary"
            data={items}
            renderItem={renderItem}
            ListHeaderComponent={<View style={styles.top}>{children}</View>}
        />
    );
}

const styles = StyleSheet.create({
    top: { gap: 12 },
    heading: { paddingTop: 20, paddingBottom: 2 },
});
