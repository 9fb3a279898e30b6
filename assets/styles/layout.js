import { StyleSheet } from "react-native";

import { GAP } from "./measures";

export default StyleSheet.create({
    fill: { flex: 1, minWidth: 0 },
    shrink: { flexShrink: 1, minWidth: 0 },
    row: { flexDirection: "row", alignItems: "center", gap: GAP },
    wrap: { flexDirection: "row", flexWrap: "wrap", gap: GAP },
    stack: { gap: GAP },
    centred: { alignItems: "center", justifyContent: "center" },
    centredText: { textAlign: "center" },
});
