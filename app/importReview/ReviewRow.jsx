import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import Icon from "@/components/base/Icon";
import Label from "@/components/base/Label";
import Note from "@/components/base/Note";
import Panel from "@/components/base/Panel";
import Tappable from "@/components/base/Tappable";
import { schemeStyles } from "@/components/base/theme";
import NumberAndName from "@/components/imports/NumberAndName";
import { fullName } from "@/rules/players";

export default function ReviewRow({ row, flag, onToggle, onEdit }) {
    const styles = useStyles();
    const label = `${row.jersey} ${fullName(row)}`.trim();
    const doubt = row.include ? undefined : row.doubt;
    return (
        <Panel testID="review-row" style={[styles.row, flag && styles.flagged]}>
            <View style={styles.line}>
                <Tappable
                    role="checkbox"
                    aria-checked={row.include}
                    aria-label={`Include ${label}`}
                    onPress={onToggle}
                    style={layout.centred}
                >
                    <Icon
                        name={row.include ? "checkbox-marked" : "checkbox-blank-outline"}
                        size={28}
                        tone={row.include ? "primary" : "onSurfaceVariant"}
                    />
                </Tappable>
                <Tappable
                    aria-label={`Edit ${label}`}
                    accessibilityHint={flag ?? doubt}
                    onPress={onEdit}
                    style={[layout.row, layout.fill, styles.player]}
                >
                    <NumberAndName player={row} />
                    <Icon name="pencil-outline" size={20} tone="onSurfaceVariant" />
                </Tappable>
            </View>
            {flag ? (
                <Note problem style={styles.remark}>
                    {flag}
                </Note>
            ) : null}
            {doubt ? (
                <Label kind="small" tone="onSurfaceVariant" style={styles.remark}>
                    {doubt}
                </Label>
            ) : null}
        </Panel>
    );
}

const useStyles = schemeStyles((colors) =>
    StyleSheet.create({
        row: { gap: 0, padding: 2 },
        line: { flexDirection: "row" },
        remark: { paddingHorizontal: 12, paddingBottom: 8 },
        flagged: { borderColor: colors.error },
        player: { paddingVertical: 4, paddingRight: 10 },
    }),
);
