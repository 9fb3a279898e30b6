import { StyleSheet, View } from "react-native";

/** Fills its parent. Its children stay laid out while it is off, so switching it moves nothing. */
export default function Light({ on, children }) {
    return (
        <View collapsable={false} style={[StyleSheet.absoluteFill, !on && styles.off]}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    off: { opacity: 0 },
});
