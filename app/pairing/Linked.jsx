import { useNavigation } from "@react-navigation/native";

import Button from "@/components/base/Button";
import EmptyState from "@/components/base/EmptyState";
import { useAnnouncement } from "@/components/base/useAnnouncement";
import { useGame, usePairing } from "@/stores/hooks";

import Disconnected from "./Disconnected";
import PairingFrame from "./PairingFrame";

/** The link of a game that is paired. */
export default function Linked() {
    const navigation = useNavigation();
    const link = usePairing((state) => state.link);
    const teamName = useGame(({ game }) => game.rosters.theirs.name);
    const isUp = link === "connected";
    const title = isUp ? `Connected to ${teamName}` : `Disconnected from ${teamName}`;
    useAnnouncement(title);

    // Keyed, so that its form starts again once the stored pairing has loaded.
    if (!isUp) return <Disconnected key={link} title={title} />;
    return (
        <PairingFrame
            footer={<Button kind="go" label="Done" onPress={() => navigation.goBack()} />}
        >
            <EmptyState
                icon="wifi-check"
                title={title}
                message="Each phone keeps its own count. You are both told if the two differ."
            />
        </PairingFrame>
    );
}
