import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import { TARGET } from "@/assets/styles/measures";
import IconButton from "@/components/base/IconButton";
import Label from "@/components/base/Label";
import { useLook } from "@/components/base/theme";
import { useAttempt, useDialogs } from "@/components/dialogs/hooks";
import { stillShortWarning } from "@/rules/game/liveWording";
import { useGame, useStores } from "@/stores/hooks";

export default function LiveHeader({ gameId, roomy }) {
    const navigation = useNavigation();
    const stores = useStores();
    const attempt = useAttempt();
    const { confirm } = useDialogs();
    const isNight = useLook().scheme === "night";
    const team = useGame((state) => state.game.rosters.ours.name);
    const opponent = useGame((state) => state.game.opponent);

    async function askToEnd() {
        const { game, short, end } = stores.game.getState();
        const { theirEnd, verdict } = stores.comparison.getState();
        const warning = stillShortWarning(game, short);
        const agreed = await confirm({
            title: "End the game?",
            message: [theirEnd, verdict?.line, warning ?? "Everyone has the minimum."]
                .filter(Boolean)
                .join("\n\n"),
            confirmLabel: "End game",
            cancelLabel: "Keep counting",
            danger: warning !== null,
        });
        if (agreed) attempt(end());
    }

    return (
        <View style={styles.header}>
            <IconButton icon="chevron-left" label="Back" onPress={() => navigation.goBack()} />
            <View
                accessible
                role="heading"
                aria-level={1}
                aria-label={`${team} vs ${opponent}`}
                style={[layout.fill, roomy && styles.oneLine]}
            >
                <Label
                    kind="title"
                    size={roomy ? 30 : 21}
                    style={layout.shrink}
                    maxScale={1}
                    numberOfLines={1}
                >
                    {team}
                </Label>
                <Label
                    kind="title"
                    size={roomy ? 24 : 15}
                    style={layout.shrink}
                    maxScale={1}
                    numberOfLines={1}
                    tone="onSurfaceVariant"
                >{`vs ${opponent}`}</Label>
            </View>
            <IconButton
                icon="format-list-numbered"
                label="Play log"
                caption="Log"
                onPress={() => navigation.navigate("PlayLog", { gameId })}
            />
            <IconButton
                icon="account-edit-outline"
                label="Players"
                caption="Players"
                onPress={() => navigation.navigate("GamePlayers", { gameId })}
            />
            <IconButton
                icon={isNight ? "white-balance-sunny" : "weather-night"}
                label={isNight ? "Daylight colours" : "Night colours"}
                caption={isNight ? "Day" : "Night"}
                onPress={() => attempt(stores.settings.getState().switchScheme())}
            />
            <IconButton icon="flag-checkered" label="End Game" caption="End" onPress={askToEnd} />
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: "row", alignItems: "center", height: TARGET, marginLeft: -8 },
    oneLine: { flexDirection: "row", alignItems: "baseline", gap: 8 },
});
