import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import IconButton from "@/components/base/IconButton";
import OpenGame from "@/components/base/OpenGame";
import Panel from "@/components/base/Panel";
import Screen from "@/components/base/Screen";
import UnsavedTap from "@/components/live/UnsavedTap";
import ExportButtons from "@/components/record/ExportButtons";
import FinalBoard from "@/components/record/FinalBoard";
import LockPanel from "@/components/record/LockPanel";
import PairedPanel from "@/components/record/PairedPanel";
import SummaryList from "@/components/record/SummaryList";
import Verdict from "@/components/record/Verdict";
import { buildReport } from "@/rules/report/report";
import { dateName } from "@/rules/wording";
import { useComparison, useGame } from "@/stores/hooks";

function Summary() {
    const navigation = useNavigation();
    const focused = useIsFocused();
    const game = useGame((state) => state.game);
    const comparison = useComparison((state) => state.verdict);
    const report = buildReport(game, comparison);
    const gameId = game.id;

    // Follows the stored state, so that a Reopen saved by a retry leads on too.
    const reopened = focused && game.state === "live";
    useEffect(() => {
        if (reopened) navigation.replace("Live", { gameId });
    }, [reopened, navigation, gameId]);

    return (
        <Screen
            title="Game Summary"
            subtitle={`${report.team} vs ${report.opponent} · ${dateName(report.date)}`}
            scrolls={false}
            actions={
                <IconButton
                    icon="format-list-numbered"
                    label="Play log"
                    caption="Log"
                    onPress={() => navigation.navigate("PlayLog", { gameId })}
                />
            }
            footer={
                <>
                    <UnsavedTap />
                    <ExportButtons report={report} />
                </>
            }
        >
            <SummaryList game={game} report={report}>
                <FinalBoard report={report} />
                <Panel>
                    <Verdict team={report.teams[0]} />
                    <LockPanel report={report} />
                </Panel>
                {game.paired && <PairedPanel gameId={gameId} report={report} />}
            </SummaryList>
        </Screen>
    );
}

export default function SummaryScreen({ route }) {
    return (
        <OpenGame gameId={route.params.gameId}>
            <Summary />
        </OpenGame>
    );
}
