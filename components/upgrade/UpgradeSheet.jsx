import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import layout from "@/assets/styles/layout";
import Button from "@/components/base/Button";
import Label from "@/components/base/Label";
import Note from "@/components/base/Note";
import Sheet from "@/components/dialogs/Sheet";
import SheetButton from "@/components/dialogs/SheetButton";
import { announce } from "@/device/announce";
import { usePurchases } from "@/stores/hooks";

import Offer from "./Offer";
import { OUTCOMES } from "./wording";

/** `reason` says why a game could not start, and is shown until something more is owned. */
export default function UpgradeSheet({ reason, onClose }) {
    const { owned, chargesMoney, getProducts, purchase, restore, refresh } = usePurchases(
        (state) => state,
    );
    const [products, setProducts] = useState(null);
    const [attempt, setAttempt] = useState(0);
    const [outcome, setOutcome] = useState(null);
    const [waiting, setWaiting] = useState(false);
    const [unlocked, setUnlocked] = useState(false);
    const asking = useRef(false);

    useEffect(() => {
        refresh();
        getProducts().then(setProducts, () => setOutcome("unreachable"));
    }, [getProducts, refresh, attempt]);

    function reload() {
        setOutcome(null);
        setAttempt(attempt + 1);
    }

    async function askStore(action) {
        if (asking.current) return;
        asking.current = true;
        setWaiting(true);
        const result = await action();
        asking.current = false;
        setWaiting(false);
        setOutcome(result);
        if (result === "success" || result === "restored") setUnlocked(true);
        announce(OUTCOMES[result].message);
    }

    const nothingForSale = products?.length === 0;
    const { message, ...look } = OUTCOMES[outcome] ?? {};
    return (
        <Sheet
            title="Upgrade"
            onClose={onClose}
            actions={
                <View style={[layout.fill, layout.stack]}>
                    {message && <Note {...look}>{message}</Note>}
                    <View style={layout.row}>
                        <SheetButton label="Close" onPress={onClose} />
                        {!nothingForSale && (
                            <SheetButton
                                kind="plain"
                                label="Restore purchases"
                                disabled={waiting}
                                onPress={() => askStore(restore)}
                            />
                        )}
                    </View>
                </View>
            }
        >
            {reason && !unlocked ? <Label kind="strong">{reason}</Label> : null}
            {!products && !outcome && <ActivityIndicator aria-label="Loading prices" />}
            {!products && outcome && <Button label="Show prices" onPress={reload} />}
            {nothingForSale && <Note>Purchases are not available in this version of the app.</Note>}
            {products?.length > 0 && !chargesMoney && (
                <Note icon="flask-outline">This is a test version. No money is charged.</Note>
            )}
            {products?.map((product) => (
                <Offer
                    key={product.id}
                    product={product}
                    owned={owned[product.id]}
                    disabled={waiting}
                    onBuy={() => askStore(() => purchase(product.id))}
                />
            ))}
            <Label kind="small" tone="onSurfaceVariant">
                You can always open, correct and export the games you have started.
            </Label>
        </Sheet>
    );
}
