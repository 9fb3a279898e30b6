import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import { PANEL_RADIUS } from "@/assets/styles/measures";

import Icon from "./Icon";
import Label from "./Label";
import Tappable from "./Tappable";
import { schemeStyles } from "./theme";

/** A row that leads somewhere. `leading` takes the icon's place; `trailingIcon` may be null. */
export default function ListRow({
    title,
    detail,
    icon,
    leading,
    trailingIcon = "chevron-right",
    style,
    ...rest
}) {
    const styles = useStyles();
    return (
        <Tappable
            aria-label={detail ? `${title}, ${detail}` : title}
            style={[styles.row, style]}
            {...rest}
        >
            {icon ? <Icon name={icon} size={26} tone="primary" /> : leading}
            <View style={layout.fill}>
                <Label kind="strong" size={17}>
                    {title}
                </Label>
                {detail ? (
                    <Label kind="small" tone="onSurfaceVariant">
                        {detail}
                    </Label>
                ) : null}
            </View>
            {trailingIcon && <Icon name={trailingIcon} tone="onSurfaceVariant" />}
        </Tappable>
    );
}

const useStyles = schemeStyles((colors) =>
    StyleSheet.create({
        row: {
            flexDirection: "row",
            alignItems: "center",
            gap: 12,
            minHeight: 60,
            paddingHorizontal: 14,
            paddingVertical: 10,
            borderRadius: PANEL_RADIUS,
            borderWidth: 1,
            borderColor: colors.outlineVariant,
            backgroundColor: colors.panel,
        },
    }),
);
