import Button from "@/components/base/Button";
import EmptyState from "@/components/base/EmptyState";
import { useGame } from "@/stores/hooks";

import PairingFrame from "./PairingFrame";

/** A paired game starts by itself, so this stays up only if that was refused. */
export default function ReadyToStart({ onStart }) {
    const teamName = useGame(({ game }) => game.rosters.theirs.name);
    return (
        <PairingFrame footer={<Button kind="go" icon="whistle" label="Start" onPress={onStart} />}>
            <EmptyState icon="wifi-check" title={`Paired with ${teamName}`} />
        </PairingFrame>
    );
}
