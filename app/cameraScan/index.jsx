import { useEffect, useState } from "react";
import { ActivityIndicator } from "react-native-paper";

import Screen from "@/components/base/Screen";
import AccessDenied from "@/components/imports/AccessDenied";
import { askForCamera, mayUseCamera } from "@/device/camera";
import { onForeground } from "@/device/foreground";

import Viewfinder from "./Viewfinder";

const TITLE = "Scan a roster";

export default function CameraScan({ route }) {
    const [allowed, setAllowed] = useState(undefined);

    useEffect(() => {
        const learn = (answer) => answer.then(setAllowed, () => setAllowed(false));
        learn(askForCamera());
        // Back from Settings. Asking again here would loop on Android, whose prompt pauses the app.
        return onForeground(() => learn(mayUseCamera()));
    }, []);

    if (allowed) return <Viewfinder title={TITLE} teamId={route.params.teamId} />;
    return (
        <Screen title={TITLE}>
            {allowed === false ? (
                <AccessDenied what="camera" icon="camera-off-outline" />
            ) : (
                <ActivityIndicator aria-label="Asking for the camera" />
            )}
        </Screen>
    );
}
