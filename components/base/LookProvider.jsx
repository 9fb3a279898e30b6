import { StatusBar } from "expo-status-bar";
import { configureFonts, MD3DarkTheme, MD3LightTheme, ThemeProvider } from "react-native-paper";

import schemes from "@/assets/themes/schemes";
import { useTextScale } from "@/device/textScale";

import { LookContext } from "./theme";

const fonts = configureFonts({ config: { fontFamily: "Body", fontWeight: "400" } });

function paperTheme(base, colors) {
    const levels = Object.keys(base.colors.elevation).map((level) => [level, colors.surface]);
    const elevation = { ...Object.fromEntries(levels), level0: "transparent" };
    return { ...base, fonts, colors: { ...base.colors, ...colors, elevation } };
}

const PAPER_THEMES = {
    night: paperTheme(MD3DarkTheme, schemes.night),
    daylight: paperTheme(MD3LightTheme, schemes.daylight),
};

export default function LookProvider({ scheme, children }) {
    const textScale = useTextScale();
    return (
        <LookContext value={{ scheme, colors: schemes[scheme], textScale }}>
            <StatusBar style={scheme === "night" ? "light" : "dark"} />
            <ThemeProvider theme={PAPER_THEMES[scheme]}>{children}</ThemeProvider>
        </LookContext>
    );
}
