import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import { RADIUS } from "@/assets/styles/measures";
import Icon from "@/components/base/Icon";
import Label from "@/components/base/Label";
import Tappable from "@/components/base/Tappable";
import { schemeStyles } from "@/components/base/theme";
import { useDialogs } from "@/components/dialogs/hooks";
import { dateName } from "@/rules/wording";

import DateSheet from "./DateSheet";

/** The `date` field of a game's form. It looks like a TextBox and opens a calendar. */
export default function DateField({ control }) {
    const styles = useStyles();
    const { openSheet } = useDialogs();
    const { value, onChange } = useController({ control, name: "date" }).field;
    return (
        <View style={styles.field}>
            <Label kind="strong" size={15} aria-hidden>
                Date
            </Label>
            <Tappable
                aria-label={`Date, ${dateName(value)}`}
                onPress={() => openSheet(DateSheet, { day: value, onPick: onChange })}
                style={[layout.row, styles.box]}
            >
                <Label size={17} maxScale={2} style={layout.fill}>
                    {dateName(value)}
                </Label>
                <Icon name="calendar" size={20} tone="onSurfaceVariant" />
            </Tappable>
        </View>
    );
}

const useStyles = schemeStyles((colors) =>
    StyleSheet.create({
        field: { gap: 4 },
        box: {
            minHeight: 56,
            paddingLeft: 15,
            paddingRight: 10,
            borderRadius: RADIUS,
            borderWidth: 1,
            borderColor: colors.outline,
            backgroundColor: colors.tile,
        },
    }),
);
