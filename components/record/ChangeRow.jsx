import { StyleSheet, View } from "react-native";

import Label from "@/components/base/Label";

/** One entry of the trail, as `describeChanges` words it. */
export default function ChangeRow({ change: { what, before, reason, time } }) {
    const details = [reason && `Reason: ${reason}`, before && `Before: ${before}`, time];
    return (
        <View accessible testID="change" style={styles.row}>
            <Label kind="strong" size={15}>
                {what}
            </Label>
            <Label kind="small" tone="onSurfaceVariant">
                {details.filter(Boolean).join("\n")}
            </Label>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { gap: 2, paddingVertical: 6 },
});
