import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import Button from "@/components/base/Button";
import EmptyState from "@/components/base/EmptyState";
import Note from "@/components/base/Note";
import { useAnnouncement } from "@/components/base/useAnnouncement";
import { useAttempt } from "@/components/dialogs/hooks";
import { useGame, usePairing } from "@/stores/hooks";

import HostAddress from "./HostAddress";
import HotspotSteps from "./HotspotSteps";
import PairingFrame from "./PairingFrame";
import Redial from "./Redial";

function statusOf({ link, task, problem }, teamName) {
    if (link === "connected") {
        return {
            icon: "check-network-outline",
            title: `Connected to ${teamName}`,
            message: "Each phone keeps its own count. You are both told if the two differ.",
        };
    }
    const isTrying = !problem && (task === "hosting" || task === "dialling");
    return {
        icon: "wifi-off",
        title: `Disconnected from ${teamName}`,
        message: isTrying
            ? "Your count goes on. The phones reconnect and catch up by themselves when both have this game open on the same Wi-Fi."
            : "Your count goes on. Open this game on both phones, then tap Try again.",
    };
}

/** The link of a game that is paired. */
export default function Linked({ startButton }) {
    const navigation = useNavigation();
    const state = usePairing((all) => all);
    const teamName = useGame(({ game }) => game.rosters.theirs.name);
    const attempt = useAttempt();
    const status = statusOf(state, teamName);
    useAnnouncement(status.title);

    const { link, role, address, onWifi, retry } = state;
    const isDown = link !== "connected";
    const action = isDown
        ? { label: "Try again", onPress: () => attempt(retry(), "That did not work") }
        : { label: "Done", onPress: () => navigation.goBack() };

    return (
        <PairingFrame footer={startButton || <Button kind="go" maxScale={1.4} {...action} />}>
            <EmptyState {...status} style={styles.status} />
            {isDown && role === "host" && !onWifi && (
                <Note problem icon="wifi-off">
                    This phone is not on Wi-Fi. Connect it to the network or hotspot again.
                </Note>
            )}
            {isDown && role === "host" && address ? (
                <HostAddress address={address}>
                    If it has changed, the other phone can type it on its Pairing screen.
                </HostAddress>
            ) : null}
            {isDown && role === "guest" && <Redial address={address ?? ""} />}
            {isDown && <HotspotSteps />}
        </PairingFrame>
    );
}

const styles = StyleSheet.create({
    status: { paddingVertical: 12 },
});
