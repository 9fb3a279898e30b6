import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { loadAsync } from "expo-font";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";

import fontFiles from "@/assets/fonts/fontFiles";
import schemes from "@/assets/themes/schemes";
import { explain } from "@/components/base/explain";
import LookProvider from "@/components/base/LookProvider";
import { StoresContext } from "@/stores/hooks";
import { openStores } from "@/stores/openStores";
import thisDevice from "@/stores/thisDevice";

import Halted from "./Halted";
import Shell from "./Shell";

// Android mounts a new Root in the same process when the phone's text size or language changes.
let lastShutDown = null;

function shutDown(launching) {
    lastShutDown = launching.then(({ stores }) => stores?.close());
}

async function launch() {
    await Promise.allSettled([lastShutDown]);
    // Counting matters more than typefaces: if they fail to load, the system's are used.
    const [opened] = await Promise.allSettled([
        openStores(thisDevice),
        loadAsync({ ...fontFiles, ...MaterialCommunityIcons.font }),
    ]);
    return { stores: opened.value, error: opened.reason };
}

export default function Root() {
    const [attempt, setAttempt] = useState(0);
    const [{ stores, error }, setLaunched] = useState({});

    useEffect(() => {
        const launching = launch();
        launching.then(setLaunched);
        return () => shutDown(launching);
    }, [attempt]);

    function tryAgain() {
        setLaunched({});
        setAttempt(attempt + 1);
    }

    return (
        <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
                <PaperProvider>
                    {stores && (
                        <StoresContext value={stores}>
                            <Shell />
                        </StoresContext>
                    )}
                    {error && (
                        <LookProvider scheme="night">
                            <Halted
                                title="Your games can't be opened"
                                message={explain(error, "They are left untouched on this device")}
                                actionLabel="Try again"
                                onAction={tryAgain}
                            />
                        </LookProvider>
                    )}
                </PaperProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    // The splash's colour, which shows while the database opens.
    root: { flex: 1, backgroundColor: schemes.night.background },
});
