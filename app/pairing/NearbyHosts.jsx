import { useEffect, useState } from "react";
import { Platform } from "react-native";

import Heading from "@/components/base/Heading";
import Label from "@/components/base/Label";
import ListRow from "@/components/base/ListRow";
import Note from "@/components/base/Note";
import { addressText } from "@/pairing/addresses";
import { usePairing } from "@/stores/hooks";

import HotspotSteps from "./HotspotSteps";
import PairingFrame from "./PairingFrame";
import Waiting from "./Waiting";

const PATIENCE_MS = 6000;

const NOBODY_FOUND =
    "No host found yet. Check that the other phone has tapped Host and is on the same Wi-Fi, " +
    "or type its address." +
    (Platform.OS === "ios" ? " Local Network must be on for Play Counter in Settings." : "");

export default function NearbyHosts({ startAlone, onChoose }) {
    const { nearby, onWifi } = usePairing((state) => state);
    const hosts = nearby.filter(({ pairingId }) => pairingId === null);
    const [waitedLong, setWaitedLong] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setWaitedLong(true), PATIENCE_MS);
        return () => clearTimeout(timer);
    }, []);

    return (
        <PairingFrame footer={<Waiting words="Looking for hosts…" />}>
            <Heading>Hosts nearby</Heading>
            {hosts.map((host) => (
                <ListRow
                    key={`${host.name} ${addressText(host)}`}
                    icon="access-point"
                    title={host.name}
                    detail={addressText(host)}
                    onPress={() => onChoose({ name: host.name, address: addressText(host) })}
                />
            ))}
            {hosts.length === 0 &&
                (waitedLong ? (
                    <Note problem>{NOBODY_FOUND}</Note>
                ) : (
                    <Label>The other team shows here once its phone taps Host.</Label>
                ))}
            {hosts.length === 0 && !onWifi && (
                <Note icon="wifi-off">
                    This phone is not on Wi-Fi. That is fine only if it is the hotspot.
                </Note>
            )}
            <ListRow
                title="Type the address"
                detail="If the host is not listed"
                aria-label="Type the address"
                icon="keyboard-outline"
                onPress={() => onChoose({ address: "" })}
            />
            <HotspotSteps />
            {startAlone}
        </PairingFrame>
    );
}
