import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import { RADIUS } from "@/assets/styles/measures";
import Label from "@/components/base/Label";
import Tappable from "@/components/base/Tappable";
import { schemeStyles } from "@/components/base/theme";
import { useAnnouncement } from "@/components/base/useAnnouncement";
import { useGame } from "@/stores/hooks";

const headline = ({ label, count }) =>
    `Not saved: ${label}${count > 1 ? ` and ${count - 1} more` : ""}`;

/** Names the tap that could not be saved, and retries it. Shows nothing while all is saved. */
export default function UnsavedTap({ style }) {
    const styles = useStyles();
    const unsaved = useGame((state) => state.unsaved);
    const retry = useGame((state) => state.retry);
    useAnnouncement(unsaved && headline(unsaved));
    if (!unsaved) return null;

    return (
        <Tappable
            testID="unsaved-tap"
            aria-label={`${headline(unsaved)}. Retry`}
            onPress={retry}
            style={[styles.banner, style]}
        >
            <View style={layout.fill}>
                <Label
                    kind="strong"
                    size={14}
                    maxScale={1.1}
                    tone="onErrorContainer"
                    numberOfLines={2}
                >
                    {`${headline(unsaved)}. Is storage full?`}
                </Label>
            </View>
            <Label
                kind="strong"
                size={15}
                maxScale={1.1}
                tone="errorContainer"
                style={styles.retry}
            >
                Retry
            </Label>
        </Tappable>
    );
}

const useStyles = schemeStyles((colors) =>
    StyleSheet.create({
        banner: {
            flexDirection: "row",
            alignItems: "center",
            gap: 6,
            paddingLeft: 10,
            paddingRight: 4,
            borderRadius: RADIUS,
            backgroundColor: colors.errorContainer,
        },
        retry: {
            padding: 10,
            overflow: "hidden",
            borderRadius: RADIUS - 3,
            backgroundColor: colors.onErrorContainer,
        },
    }),
);
