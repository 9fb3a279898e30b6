import Button from "@/components/base/Button";
import EmptyState from "@/components/base/EmptyState";
import { useAttempt } from "@/components/dialogs/hooks";
import { openSettings } from "@/device/appSettings";
import { usePairing } from "@/stores/hooks";

import PairingFrame from "./PairingFrame";

export default function Denied({ startAlone }) {
    const retry = usePairing((state) => state.retry);
    const attempt = useAttempt();
    return (
        <PairingFrame
            problemInline
            footer={
                <Button
                    label="Open Settings"
                    kind="go"
                    maxScale={1.4}
                    onPress={() => attempt(openSettings(), "Settings could not be opened")}
                />
            }
        >
            <EmptyState
                icon="wifi-lock"
                title="Local network access is off"
                message="Pairing needs it to reach the other phone. Turn on Local Network for Play Counter in Settings, then come back. Counting works without it."
            >
                <Button label="Try again" onPress={() => attempt(retry(), "That did not work")} />
            </EmptyState>
            {startAlone}
        </PairingFrame>
    );
}
