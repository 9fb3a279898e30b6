import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import { TARGET } from "@/assets/styles/measures";
import IconButton from "@/components/base/IconButton";
import Label from "@/components/base/Label";
import SchemeButton from "@/components/base/SchemeButton";
import { useDialogs } from "@/components/dialogs/hooks";
import { useGame } from "@/stores/hooks";

import EndGameSheet from "./EndGameSheet";

export default function LiveHeader({ gameId, roomy }) {
    const navigation = useNavigation();
    const { openSheet } = useDialogs();
    const team = useGame((state) => state.game.rosters.ours.name);
    const opponent = useGame((state) => state.game.opponent);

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
                    style={roomy && styles.opponent}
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
            <SchemeButton />
            <IconButton
                icon="flag-checkered"
                label="End Game"
                caption="End"
                onPress={() => openSheet(EndGameSheet)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: "row", alignItems: "center", height: TARGET, marginLeft: -8 },
    oneLine: { flexDirection: "row", alignItems: "baseline", gap: 8 },
    opponent: { flexShrink: 0, maxWidth: "50%" },
});
