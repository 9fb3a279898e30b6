import { useState } from "react";
import { View } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import layout from "@/assets/styles/layout";
import Button from "@/components/base/Button";
import Label from "@/components/base/Label";
import Note from "@/components/base/Note";
import Sheet from "@/components/dialogs/Sheet";
import SheetButton from "@/components/dialogs/SheetButton";
import { usePurchases } from "@/stores/hooks";

import Offer from "./Offer";
import useShop from "./useShop";
import { OUTCOMES } from "./wording";

/**
 * `blocked` is `{ game, reason, onStart }` for a game that may not start. Once enough is owned,
 * the sheet stops selling and offers to start it.
 */
export default function UpgradeSheet({ blocked, onClose }) {
    const { owned, chargesMoney, requireAllowance } = usePurchases((state) => state);
    const [reason, setReason] = useState(blocked?.reason);
    const { products, outcome, waiting, reload, buy, restore } = useShop(async () => {
        if (!blocked) return;
        await requireAllowance(blocked.game).then(
            () => setReason(null),
            (refusal) => setReason(refusal.message),
        );
    });

    function start() {
        onClose();
        blocked.onStart();
    }

    const mayStart = Boolean(blocked) && !reason;
    const nothingForSale = products?.length === 0;
    const offers = mayStart ? products?.filter(({ id }) => owned[id]) : products;
    const nextToBuy = products?.find(({ id }) => !owned[id]);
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
                        {mayStart && (
                            <SheetButton
                                kind="go"
                                icon="whistle"
                                label="Start game"
                                onPress={start}
                            />
                        )}
                        {!mayStart && !nothingForSale && (
                            <SheetButton
                                kind="plain"
                                label="Restore purchases"
                                disabled={waiting}
                                onPress={restore}
                            />
                        )}
                    </View>
                </View>
            }
        >
            {reason ? <Label kind="strong">{reason}</Label> : null}
            {!products && !outcome && <ActivityIndicator aria-label="Loading prices" />}
            {!products && outcome && !mayStart && <Button label="Show prices" onPress={reload} />}
            {nothingForSale && <Note>Purchases are not available in this version of the app.</Note>}
            {products?.length > 0 && !chargesMoney && (
                <Note icon="flask-outline">This is a test version. No money is charged.</Note>
            )}
            {offers?.map((product) => (
                <Offer
                    key={product.id}
                    product={product}
                    owned={owned[product.id]}
                    isMain={product === nextToBuy}
                    disabled={waiting}
                    onBuy={() => buy(product.id)}
                />
            ))}
            <Label kind="small" tone="onSurfaceVariant">
                You can always open, correct and export the games you have started.
            </Label>
        </Sheet>
    );
}
