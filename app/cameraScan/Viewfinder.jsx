import { useFocusEffect, useIsFocused } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import Panel from "@/components/base/Panel";
import Screen, { screenContent } from "@/components/base/Screen";
import ReadButton from "@/components/imports/ReadButton";
import usePictureReading from "@/components/imports/usePictureReading";
import { CameraView } from "@/device/camera";

const NO_CAMERA = "The camera did not start. Go back and use a screenshot, or paste the roster.";

export default function Viewfinder({ title, teamId }) {
    const { read, reading, problem } = usePictureReading(teamId);
    const camera = useRef(null);
    const [status, setStatus] = useState("starting");
    // The camera is off under the review, and must say again that it is ready.
    const isFocused = useIsFocused();
    useFocusEffect(useCallback(() => () => setStatus("starting"), []));

    const capture = () => read(async () => (await camera.current.takePictureAsync()).uri);

    return (
        <Screen
            title={title}
            subtitle="Fill the frame with the numbers and names."
            scrolls={false}
            footer={
                <ReadButton
                    label="Capture"
                    icon="camera-outline"
                    disabled={status !== "ready"}
                    reading={reading}
                    problem={status === "failed" ? NO_CAMERA : problem}
                    onPress={capture}
                />
            }
        >
            <View style={[screenContent, layout.fill]}>
                <Panel style={styles.frame}>
                    {isFocused && (
                        <CameraView
                            ref={camera}
                            testID="camera"
                            facing="back"
                            onCameraReady={() => setStatus("ready")}
                            onMountError={() => setStatus("failed")}
                            style={layout.fill}
                        />
                    )}
                </Panel>
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    frame: { flex: 1, padding: 0, overflow: "hidden" },
});
