import { LinearGradient } from "expo-linear-gradient";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import layout from "@/assets/styles/layout";

import { useLook } from "./theme";

/** The background of every screen, with its content clear of notches and the home bar. */
export default function Ground({ aboveTabs, children }) {
    const { colors } = useLook();
    const { top, right, bottom, left } = useSafeAreaInsets();
    const clear = {
        paddingTop: top,
        paddingRight: right,
        paddingBottom: aboveTabs ? 0 : bottom,
        paddingLeft: left,
    };
    return (
        <LinearGradient
            colors={[colors.groundTop, colors.groundBottom]}
            style={[layout.fill, clear]}
        >
            {children}
        </LinearGradient>
    );
}
