import { useState } from "react";

import EmptyState from "@/components/base/EmptyState";
import Screen from "@/components/base/Screen";
import AccessDenied from "@/components/imports/AccessDenied";
import ReadButton from "@/components/imports/ReadButton";
import usePictureReading from "@/components/imports/usePictureReading";
import { askForPhotos, pickPicture } from "@/device/photos";

export default function Screenshot({ route }) {
    const { read, reading, problem } = usePictureReading(route.params.teamId);
    const [denied, setDenied] = useState(false);

    async function choose() {
        const allowed = await askForPhotos();
        setDenied(!allowed);
        return allowed ? pickPicture() : undefined;
    }

    return (
        <Screen
            title="Read a screenshot"
            footer={
                <ReadButton
                    label="Choose a picture"
                    icon="image-outline"
                    reading={reading}
                    problem={problem}
                    onPress={() => read(choose)}
                />
            }
        >
            {denied ? (
                <AccessDenied what="photos" icon="image-off-outline" />
            ) : (
                <EmptyState
                    icon="cellphone-screenshot"
                    title="Pick a picture of the roster"
                    message="It should show each player's number and name. For a long roster, add one screenshot after another."
                />
            )}
        </Screen>
    );
}
