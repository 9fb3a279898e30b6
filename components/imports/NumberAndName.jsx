import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import Label from "@/components/base/Label";
import { fullName } from "@/rules/players";

/** A player who is not saved yet, and may lack a number. */
export default function NumberAndName({ player }) {
    return (
        <View style={[layout.row, layout.fill]}>
            <Label kind="jersey" tone="jersey" maxScale={1.3} style={styles.number}>
                {player.jersey || "–"}
            </Label>
            <Label kind="strong" size={17} maxScale={1.4} numberOfLines={3} style={layout.fill}>
                {fullName(player)}
            </Label>
        </View>
    );
}

const styles = StyleSheet.create({
    number: { minWidth: 40, textAlign: "center" },
});
