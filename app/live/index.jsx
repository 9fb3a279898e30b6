import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { View } from "react-native";

import layout from "@/assets/styles/layout";
import Ground from "@/components/base/Ground";
import OpenGame from "@/components/base/OpenGame";
import { useLiveShape } from "@/components/live/liveShape";
import RosterTabs from "@/components/live/RosterTabs";
import useSpokenCount from "@/components/live/useSpokenCount";
import { keepAwake } from "@/device/keepAwake";
import { useGame } from "@/stores/hooks";

import Sideways from "./Sideways";
import Upright from "./Upright";
import WithColumn from "./WithColumn";

const FORMS = { upright: Upright, sideways: Sideways, column: WithColumn };

function useSummaryOnceOver(gameId) {
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const isLive = useGame((state) => state.game.state === "live");
    useEffect(() => {
        if (isFocused && !isLive) navigation.replace("Summary", { gameId });
    }, [isFocused, isLive, navigation, gameId]);
}

function LiveGame({ gameId }) {
    const shape = useLiveShape();
    const hasTheirRoster = useGame((state) => state.game.rosters.theirs !== null);
    const [side, setSide] = useState("ours");
    useEffect(() => keepAwake(), []);
    useSpokenCount();
    useSummaryOnceOver(gameId);

    const Form = FORMS[shape.form];
    const tabs = hasTheirRoster && <RosterTabs side={side} onChange={setSide} />;
    return (
        <Ground>
            <View
                style={[
                    layout.fill,
                    { paddingHorizontal: shape.gap + 4, paddingBottom: shape.gap },
                ]}
            >
                <Form gameId={gameId} side={side} tabs={tabs} shape={shape} />
            </View>
        </Ground>
    );
}

export default function Live({
    route: {
        params: { gameId },
    },
}) {
    return (
        <OpenGame gameId={gameId}>
            <LiveGame gameId={gameId} />
        </OpenGame>
    );
}
