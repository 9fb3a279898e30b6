import { StyleSheet, View } from "react-native";

import { GAP } from "@/assets/styles/measures";
import Heading from "@/components/base/Heading";
import Label from "@/components/base/Label";

/** A Heading with a few quiet words at the other end of its line. */
export default function SectionHeading({ title, aside }) {
    return (
        <View style={styles.line}>
            <Heading>{title}</Heading>
            <Label kind="small" tone="onSurfaceVariant">
                {aside}
            </Label>
        </View>
    );
}

const styles = StyleSheet.create({
    line: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        columnGap: GAP,
        marginTop: GAP,
    },
});
