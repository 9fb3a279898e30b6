import { parseISO } from "date-fns/parseISO";
import { StyleSheet, View } from "react-native";
import { Calendar, en, registerTranslation } from "react-native-paper-dates";

import { MARGIN } from "@/assets/styles/measures";
import Sheet from "@/components/dialogs/Sheet";
import SheetButton from "@/components/dialogs/SheetButton";

import { calendarDay } from "./calendarDay";

registerTranslation("en", en);

const YEARS_AROUND = 2;

export default function DateSheet({ day, onPick, onClose }) {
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
            <View style={styles.calendar}>
                <Calendar
                    locale="en"
                    mode="single"
                    date={shown}
                    startYear={shown.getFullYear() - YEARS_AROUND}
                    endYear={shown.getFullYear() + YEARS_AROUND}
                    onChange={pick}
                />
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    // Tall enough for six weeks, and wide enough for seven days on the smallest phone.
    calendar: { height: 424, marginHorizontal: -MARGIN },
});
