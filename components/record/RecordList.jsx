import { FlatList, StyleSheet } from "react-native";

import { screenContent } from "@/components/base/Screen";

/** The list of a Screen with `scrolls={false}`. It draws only the rows near the window. */
export default function RecordList(props) {
    return (
        <FlatList
            tabIndex={0}
            initialNumToRender={14}
            windowSize={9}
            contentContainerStyle={[screenContent, styles.content]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    // A gap would put the list's own sums of row heights out.
    content: { gap: 0 },
});
