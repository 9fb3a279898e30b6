import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import Icon from "@/components/base/Icon";
import Label from "@/components/base/Label";
import { detailOf, playTitle } from "@/rules/comparison/wording";
import { SIDES } from "@/rules/game/setup";
import { useGame } from "@/stores/hooks";

import PlayRecord from "./PlayRecord";
import STANDINGS from "./standings";

/** One difference: what it is, any `children`, and each phone's record of the play. */
export default function SideBySide({ difference, children }) {
    const game = useGame((state) => state.game);
    const { icon, tone, label } = STANDINGS[difference.standing];
    return (
        <View testID="difference" style={layout.stack}>
            <View style={layout.row}>
                <Icon name={icon} size={20} tone={tone} />
                <Label kind="section" tone={tone} maxScale={1.5} style={layout.fill}>
                    {label}
                </Label>
            </View>
            <View>
                <Label kind="lead" role="heading" aria-level={2} maxScale={1.5}>
                    {playTitle(difference, game)}
                </Label>
                <Label>{detailOf(difference, game)}</Label>
            </View>
            {children}
            <View style={styles.columns}>
                {SIDES.map((phone) => (
                    <PlayRecord key={phone} phone={phone} difference={difference} />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    columns: { flexDirection: "row", gap: 8 },
});
