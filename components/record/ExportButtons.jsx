import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import Button from "@/components/base/Button";
import Note from "@/components/base/Note";

import useExport from "./useExport";

export default function ExportButtons({ report }) {
    const { start, busy, failure } = useExport(report);
    const exporting = (format, icon) => ({
        label: `Export ${format}`,
        icon: busy === format ? "timer-sand" : icon,
        disabled: Boolean(busy),
        maxScale: 1.3,
        onPress: () => start(format),
    });

    return (
        <>
            {failure && (
                <View style={layout.row}>
                    <Note problem style={layout.fill}>
                        {failure.message}
                    </Note>
                    <Button
                        label="Try again"
                        maxScale={1.3}
                        onPress={() => start(failure.format)}
                    />
                </View>
            )}
            <View style={layout.row}>
                <Button {...exporting("CSV", "table")} style={styles.button} />
                <Button {...exporting("PDF", "export-variant")} kind="go" style={styles.button} />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    button: { flex: 1, alignSelf: "stretch", minHeight: 56, paddingHorizontal: 8 },
});
