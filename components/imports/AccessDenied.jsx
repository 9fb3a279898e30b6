import Button from "@/components/base/Button";
import EmptyState from "@/components/base/EmptyState";
import { useAttempt } from "@/components/dialogs/hooks";
import { openSettings } from "@/device/appSettings";

/** `what` is "camera" or "photos". */
export default function AccessDenied({ what, icon }) {
    const attempt = useAttempt();
    return (
        <EmptyState
            icon={icon}
            title={`Enable ${what} in Settings`}
            message="The roster is read on this device, and the picture is never sent anywhere. You can also go back and type or paste it."
        >
            <Button
                role="link"
                icon="cog-outline"
                label="Open Settings"
                onPress={() => attempt(openSettings(), "Settings did not open")}
            />
        </EmptyState>
    );
}
