import { useAttempt } from "@/components/dialogs/hooks";
import { useSettings } from "@/stores/hooks";

import IconButton from "./IconButton";

/** Switches between the night and the daylight scheme. */
export default function SchemeButton() {
    const isNight = useSettings((state) => state.scheme === "night");
    const switchScheme = useSettings((state) => state.switchScheme);
    const attempt = useAttempt();
    return (
        <IconButton
            icon={isNight ? "white-balance-sunny" : "weather-night"}
            label={isNight ? "Daylight colors" : "Night colors"}
            caption={isNight ? "Day" : "Night"}
            onPress={() => attempt(switchScheme())}
        />
    );
}
