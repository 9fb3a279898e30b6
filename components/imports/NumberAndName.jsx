import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import Label from "@/components/base/Label";
import { fullName } from "@/rules/players";

/** A player who is not saved yet, and may lack a number. `children` go under the name. */
export default function NumberAndName({ player, children }) {
    return (
        <View style={[layout.row, layout.fill]}>
            <Label kind="jersey" tone="jersey" maxScale={1.3} style={styles.number}>
                {player.jersey || "–"}
            </Label>
            <View style={layout.fill}>
                <Label kind="strong" size={17} numberOfLines={3}>
                    {fullName(player)}
                </Label>
                {children}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    number: { minWidth: 40, textAlign: "center" },
});
