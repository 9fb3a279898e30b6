import { StyleSheet } from "react-native";

import Button from "@/components/base/Button";
import EmptyState from "@/components/base/EmptyState";
import Note from "@/components/base/Note";
import useCheckedForm from "@/components/base/useCheckedForm";
import { useAttempt, useNotify } from "@/components/dialogs/hooks";
import { redialInput } from "@/pairing/addresses";
import { usePairing } from "@/stores/hooks";

import AddressField from "./AddressField";
import HostAddress from "./HostAddress";
import HotspotSteps from "./HotspotSteps";
import PairingFrame from "./PairingFrame";

const STILL_TRYING =
    "Your count goes on. The phones reconnect and catch up by themselves " +
    "when both have this game open on the same Wi-Fi.";
const NOT_TRYING = "Your count goes on. Open this game on both phones, then tap Try again.";

/** A host shows its address, and a guest can type it, should it have changed. */
export default function Disconnected({ title }) {
    const { role, task, address, onWifi, problem, retry } = usePairing((state) => state);
    const attempt = useAttempt();
    const notify = useNotify();

    async function tryAgain(input) {
        if (await attempt(retry(input), "That did not work")) notify("Trying to reconnect…");
    }

    const values = { address: address ?? "" };
    const form = useCheckedForm({ schema: redialInput, values, save: tryAgain });
    const submit = role === "guest" ? form.submit : () => tryAgain();
    const message = task && !problem ? STILL_TRYING : NOT_TRYING;

    return (
        <PairingFrame footer={<Button kind="go" label="Try again" onPress={submit} />}>
            <EmptyState icon="wifi-off" title={title} message={message} style={styles.status} />
            {role === "guest" && <AddressField control={form.control} onSubmitEditing={submit} />}
            {role === "host" && !onWifi && (
                <Note problem icon="wifi-off">
                    This phone is not on Wi-Fi. Connect it to the network or hotspot again.
                </Note>
            )}
            {role === "host" && address ? (
                <HostAddress address={address}>
                    If it has changed, the other phone can type it on its Pairing screen.
                </HostAddress>
            ) : null}
            <HotspotSteps />
        </PairingFrame>
    );
}

const styles = StyleSheet.create({
    status: { paddingVertical: 12 },
});
