import { StyleSheet } from "react-native";

import Button from "@/components/base/Button";

/** One of a Sheet's `actions`. The one with a `kind` is the wider. */
export default function SheetButton({ kind, ...rest }) {
    return <Button kind={kind} style={kind ? styles.main : styles.other} {...rest} />;
}

const styles = StyleSheet.create({
    main: { flex: 3, alignSelf: "stretch", minHeight: 56 },
    other: { flex: 2, alignSelf: "stretch", minHeight: 56 },
});
