import { DarkTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState } from "react";

import { useLook } from "@/components/base/theme";
import { useDismissNotice } from "@/components/dialogs/hooks";
import { useStores } from "@/stores/hooks";

import screens from "./screens";

const Stack = createNativeStackNavigator();

// A swipe that starts on the roster must not leave the game.
const OPTIONS = { Live: { gestureEnabled: false } };

function firstRoutes(stores) {
    const { game } = stores.game.getState();
    if (game?.state === "live") {
        return [{ name: "Tabs" }, { name: "Live", params: { gameId: game.id } }];
    }
    return [{ name: stores.settings.getState().tourSeen ? "Tabs" : "Tour" }];
}

export default function Navigator() {
    const stores = useStores();
    const { scheme, colors } = useLook();
    const dismissNotice = useDismissNotice();
    const [initialState] = useState(() => ({ routes: firstRoutes(stores) }));
    const theme = {
        ...DarkTheme,
        dark: scheme === "night",
        colors: {
            ...DarkTheme.colors,
            background: colors.background,
            card: colors.surface,
            border: colors.outlineVariant,
        },
    };

    return (
        <NavigationContainer
            theme={theme}
            initialState={initialState}
            onStateChange={dismissNotice}
            documentTitle={{ enabled: false }}
        >
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                {Object.entries(screens).map(([name, component]) => (
                    <Stack.Screen
                        key={name}
                        name={name}
                        component={component}
                        options={OPTIONS[name]}
                    />
                ))}
            </Stack.Navigator>
        </NavigationContainer>
    );
}
