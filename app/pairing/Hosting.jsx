import Label from "@/components/base/Label";
import Note from "@/components/base/Note";
import { useGame, usePairing } from "@/stores/hooks";

import CodeBoard from "./CodeBoard";
import HostAddress from "./HostAddress";
import HotspotSteps from "./HotspotSteps";
import PairingFrame from "./PairingFrame";
import Waiting from "./Waiting";

export default function Hosting({ startAlone }) {
    const { code, paused, address, onWifi } = usePairing((state) => state);
    const teamName = useGame((state) => state.game.rosters.ours.name);
    const words = onWifi ? "Waiting for the other phone…" : "Waiting for Wi-Fi…";

    return (
        <PairingFrame footer={<Waiting words={words} />}>
            {!onWifi && (
                <Note problem icon="wifi-off">
                    This phone is not on Wi-Fi. Connect it to a network or to the other phone’s
                    hotspot. If this phone is the hotspot, cancel and tap Join.
                </Note>
            )}
            {address && code ? (
                <>
                    <CodeBoard code={code} />
                    {paused && (
                        <Note problem>
                            After five wrong tries the code has changed. It works in ten seconds.
                        </Note>
                    )}
                    <Label>{`On the other phone, tap Join, pick ${teamName} and enter this code.`}</Label>
                    <HostAddress address={address}>
                        If your team is not listed there, they can type this.
                    </HostAddress>
                </>
            ) : null}
            <HotspotSteps />
            {startAlone || (
                <Note>You can go back and count. This phone keeps waiting meanwhile.</Note>
            )}
        </PairingFrame>
    );
}
