import { StyleSheet } from "react-native";

import Button from "@/components/base/Button";

/** One of a Sheet's `actions`. The one with a `kind` is the wider. */
export default function SheetButton({ kind, ...rest }) {
    return (
        <Button kind={kind} maxScale={1.4} style={kind ? styles.main : styles.other} {...rest} />
    );
}

const styles = StyleSheet.create({
    main: { flex: 3, minHeight: 56 },
    other: { flex: 2, minHeight: 56 },
});
