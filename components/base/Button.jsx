import { StyleSheet } from "react-native";

import layout from "@/assets/styles/layout";
import { RADIUS } from "@/assets/styles/measures";

import GoGradient from "./GoGradient";
import Icon from "./Icon";
import Label from "./Label";
import Tappable from "./Tappable";
import { schemeStyles } from "./theme";

const TONES = {
    plain: "onSurface",
    go: "onGo",
    danger: "onErrorContainer",
    chosen: "onPrimaryContainer",
    disabled: "onSurfaceVariant",
};

/** `kind` is "plain", "go" (the screen's one main action), "danger" or "chosen". */
export default function Button({
    label,
    icon,
    kind = "plain",
    disabled,
    maxScale,
    style,
    ...rest
}) {
    const styles = useStyles();
    const look = disabled ? "disabled" : kind;
    return (
        <Tappable
            aria-label={label}
            disabled={disabled}
            style={[styles.button, styles[look], style]}
            {...rest}
        >
            {look === "go" && <GoGradient />}
            {icon && <Icon name={icon} size={20} tone={TONES[look]} />}
            <Label
                kind="strong"
                tone={TONES[look]}
                maxScale={maxScale}
                style={[layout.shrink, layout.centredText]}
            >
                {label}
            </Label>
        </Tappable>
    );
}

const useStyles = schemeStyles((colors) =>
    StyleSheet.create({
        button: {
            flexDirection: "row",
            alignItems: "center",
            justifyContent: "center",
            gap: 6,
            paddingHorizontal: 12,
            paddingVertical: 6,
            borderRadius: RADIUS,
            borderWidth: 1,
            overflow: "hidden",
        },
        plain: { backgroundColor: colors.panel, borderColor: colors.outline },
        go: { backgroundColor: colors.goBottom, borderColor: colors.onFieldOutline, minHeight: 56 },
        danger: { backgroundColor: colors.errorContainer, borderColor: colors.error },
        chosen: { backgroundColor: colors.primaryContainer, borderColor: colors.onFieldOutline },
        disabled: { borderColor: colors.outline, borderStyle: "dashed" },
    }),
);
