import { StyleSheet } from "react-native";

import Label from "@/components/base/Label";
import ListRow from "@/components/base/ListRow";
import { fullName } from "@/rules/players";

export default function PlayerRow({ player, detail, ...rest }) {
    return (
        <ListRow
            leading={
                <Label kind="jersey" tone="jersey" maxScale={1.3} style={styles.jersey}>
                    {player.jersey}
                </Label>
            }
            title={fullName(player)}
            detail={detail}
            aria-label={`${player.jersey} ${fullName(player)}, ${detail}`}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({
    jersey: { minWidth: 42, textAlign: "center" },
});
