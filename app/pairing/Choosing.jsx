import Label from "@/components/base/Label";
import ListRow from "@/components/base/ListRow";
import Note from "@/components/base/Note";
import { useAttempt } from "@/components/dialogs/hooks";
import { usePairing } from "@/stores/hooks";

import HotspotSteps from "./HotspotSteps";
import PairingFrame from "./PairingFrame";

export default function Choosing({ startAlone }) {
    const host = usePairing((state) => state.host);
    const search = usePairing((state) => state.search);
    const attempt = useAttempt();

    return (
        <PairingFrame>
            <Label>
                Put both phones on the same Wi-Fi. One hosts and the other joins. No internet is
                needed.
            </Label>
            <ListRow
                icon="access-point"
                title="Host"
                detail="Show a code on this phone"
                aria-label="Host"
                onPress={() => attempt(host(), "Hosting could not start")}
            />
            <ListRow
                icon="cellphone-wireless"
                title="Join"
                detail="Enter the code from the other phone"
                aria-label="Join"
                onPress={() => attempt(search(), "The search could not start")}
            />
            {startAlone}
            <HotspotSteps />
            <Note icon="shield-account-outline">
                The other phone gets jerseys, first names with last initials, who is playing, and
                your plays with any Undo reasons.
            </Note>
        </PairingFrame>
    );
}
