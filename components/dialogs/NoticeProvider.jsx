import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GAP, RADIUS } from "@/assets/styles/measures";
import Label from "@/components/base/Label";
import { schemeStyles } from "@/components/base/theme";
import { announce } from "@/device/announce";

import { NoticeContext } from "./hooks";

const readingTime = (message) => 2500 + message.length * 50;

/** Notices sit at the top and let taps through, so that they never come between thumb and SNAP. */
export default function NoticeProvider({ children }) {
    const styles = useStyles();
    const { top } = useSafeAreaInsets();
    const [notice, setNotice] = useState(null);
    const [notify] = useState(() => (message) => setNotice({ message }));

    useEffect(() => {
        if (!notice) return undefined;
        announce(notice.message);
        const timer = setTimeout(() => setNotice(null), readingTime(notice.message));
        return () => clearTimeout(timer);
    }, [notice]);

    return (
        <NoticeContext value={notify}>
            {children}
            {notice && (
                <View style={[styles.place, { top: top + 4 }]}>
                    <View testID="notice" style={styles.notice}>
                        <Label kind="strong" size={15} tone="inverseOnSurface">
                            {notice.message}
                        </Label>
                    </View>
                </View>
            )}
        </NoticeContext>
    );
}

const useStyles = schemeStyles((colors) =>
    StyleSheet.create({
        place: {
            position: "absolute",
            left: GAP,
            right: GAP,
            alignItems: "center",
            pointerEvents: "none",
        },
        notice: {
            maxWidth: 520,
            padding: 12,
            borderRadius: RADIUS,
            backgroundColor: colors.inverseSurface,
        },
    }),
);
