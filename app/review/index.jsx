import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import Button from "@/components/base/Button";
import Note from "@/components/base/Note";
import OpenGame from "@/components/base/OpenGame";
import Screen from "@/components/base/Screen";
import UnsavedTap from "@/components/live/UnsavedTap";
import NothingToSettle from "@/components/review/NothingToSettle";
import OtherDifferences from "@/components/review/OtherDifferences";
import RecordNotes from "@/components/review/RecordNotes";
import SettleAlike from "@/components/review/SettleAlike";
import SettleButtons from "@/components/review/SettleButtons";
import SideBySide from "@/components/review/SideBySide";
import TwoTotals from "@/components/review/TwoTotals";
import { withStanding } from "@/rules/comparison/standing";
import { useComparison, useGame, usePairing } from "@/stores/hooks";

const MOST_URGENT_FIRST = ["open", "note", "kept"];

function Review() {
    const navigation = useNavigation();
    const game = useGame((state) => state.game);
    const disconnected = usePairing((state) => state.link === "disconnected");
    const differences = useComparison((state) => state.differences);
    const theirEnd = useComparison((state) => state.theirEnd);
    const [chosenKey, setChosenKey] = useState(null);

    const listed = MOST_URGENT_FIRST.flatMap((standing) => withStanding(differences, standing));
    const shown = listed.find(({ key }) => key === chosenKey) ?? listed[0];
    const others = listed.filter((difference) => difference !== shown);
    const unsettled = withStanding(listed, "open", "note");
    const locked = game.state === "locked";

    // The next play may be seconds away, so the last settlement leads straight back.
    function onSettled(keys) {
        setChosenKey(null);
        const isLast = unsettled.every(({ key }) => keys.includes(key));
        if (isLast && navigation.isFocused()) navigation.goBack();
    }

    return (
        <Screen
            // Another difference starts at the top.
            key={shown?.key}
            title="Review"
            subtitle={`${game.rosters.ours.name} vs ${game.opponent}`}
            footer={
                <>
                    <UnsavedTap />
                    {shown && !locked ? (
                        <SettleButtons difference={shown} onSettled={onSettled} />
                    ) : (
                        <Button label="Done" kind="go" onPress={() => navigation.goBack()} />
                    )}
                </>
            }
        >
            {shown ? (
                <SideBySide difference={shown}>
                    <SettleAlike difference={shown} among={unsettled} onSettled={onSettled} />
                </SideBySide>
            ) : (
                <NothingToSettle locked={locked} />
            )}
            {locked && <Note icon="lock-outline">This game is locked and can’t be changed.</Note>}
            {theirEnd && !locked ? <Note icon="flag-checkered">{theirEnd}</Note> : null}
            {disconnected && !locked && (
                <Note icon="wifi-off">Disconnected. Their count is as it last arrived.</Note>
            )}
            <OtherDifferences
                differences={others}
                keepable={locked ? [] : unsettled}
                onChoose={setChosenKey}
                onSettled={onSettled}
            />
            {/* With no difference on show, only the notes explain why two totals differ. */}
            {!shown && <RecordNotes />}
            <TwoTotals />
            {shown && <RecordNotes />}
        </Screen>
    );
}

export default function ReviewScreen({ route }) {
    return (
        <OpenGame gameId={route.params.gameId}>
            <Review />
        </OpenGame>
    );
}
