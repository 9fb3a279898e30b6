import { parseISO } from "date-fns/parseISO";
import { StyleSheet, View } from "react-native";
import { PaperProvider, useTheme } from "react-native-paper";
import { Calendar, en, registerTranslation } from "react-native-paper-dates";

import { MARGIN, TARGET } from "@/assets/styles/measures";
import Icon from "@/components/base/Icon";
import Sheet from "@/components/dialogs/Sheet";
import SheetButton from "@/components/dialogs/SheetButton";
import { calendarDay } from "@/rules/wording";

registerTranslation("en", en);

const YEARS_AROUND = 2;
// The library's days are 46 points across, and it has no setting for that.
const ZOOM = TARGET / 46;
const SIX_WEEKS = 424;

// Paper's own glyphs reach a screen reader as pictures without a name.
const OUR_ICONS = { icon: ({ name, size }) => <Icon name={name} size={size} /> };

// The calendar sets its days in small type and its month in grey, which sunlight washes out.
function forSunlight(theme) {
    const large = { fontFamily: "BodyBold", fontWeight: "400", fontSize: 17, lineHeight: 22 };
    const colors = { ...theme.colors, onSurfaceVariant: theme.colors.onSurface };
    return { ...theme, colors, fonts: { ...theme.fonts, bodySmall: large, titleSmall: large } };
}

export default function DateSheet({ day, onPick, onClose }) {
    const theme = useTheme();
    const shown = parseISO(day);

    function pick({ date }) {
        onPick(calendarDay(date));
        onClose();
    }

    return (
        <Sheet
            title="Date of the game"
            onClose={onClose}
            actions={<SheetButton label="Cancel" onPress={onClose} />}
        >
            <View style={styles.frame}>
                <View testID="calendar" style={styles.calendar}>
                    <PaperProvider theme={forSunlight(theme)} settings={OUR_ICONS}>
                        <Calendar
                            locale="en"
                            mode="single"
                            date={shown}
                            startYear={shown.getFullYear() - YEARS_AROUND}
                            endYear={shown.getFullYear() + YEARS_AROUND}
                            onChange={pick}
                        />
                    </PaperProvider>
                </View>
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    frame: {
        height: SIX_WEEKS * ZOOM,
        marginTop: -MARGIN,
        marginHorizontal: -MARGIN,
        alignItems: "center",
        justifyContent: "center",
    },
    calendar: { width: `${100 / ZOOM}%`, height: SIX_WEEKS, transform: [{ scale: ZOOM }] },
});
