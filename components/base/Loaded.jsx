import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { ActivityIndicator } from "react-native-paper";

import Button from "./Button";
import EmptyState from "./EmptyState";
import { explain } from "./explain";
import Screen from "./Screen";

/**
 * Calls `load` each time its screen comes to the front, and shows `children` once `ready`.
 * `load` must keep its identity between renders.
 */
export default function Loaded({ load, ready, title, children }) {
    const [error, setError] = useState(null);
    const attempt = useCallback(() => {
        load().then(() => setError(null), setError);
    }, [load]);
    useFocusEffect(attempt);

    if (ready) return children;
    return (
        <Screen title={title}>
            {error ? (
                <EmptyState icon="alert-outline" title={explain(error, "This could not be opened")}>
                    <Button label="Try again" onPress={attempt} />
                </EmptyState>
            ) : (
                <ActivityIndicator aria-label="Loading" />
            )}
        </Screen>
    );
}
