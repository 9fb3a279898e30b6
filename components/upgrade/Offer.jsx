import { View } from "react-native";

import layout from "@/assets/styles/layout";
import Button from "@/components/base/Button";
import Icon from "@/components/base/Icon";
import Label from "@/components/base/Label";
import Note from "@/components/base/Note";
import Panel from "@/components/base/Panel";

import { PRODUCTS } from "./wording";

export default function Offer({ product, owned, isMain, disabled, onBuy }) {
    const { name, icon, gives } = PRODUCTS[product.id];
    return (
        <Panel>
            <View style={layout.row}>
                <Icon name={icon} size={26} tone="primary" />
                <Label kind="title" size={24} maxScale={1.5} style={layout.fill}>
                    {name}
                </Label>
            </View>
            <Label>{gives}</Label>
            {owned ? (
                <Note icon="check-circle">{`You own ${name}`}</Note>
            ) : (
                <Button
                    kind={isMain ? "go" : "plain"}
                    label={`Buy ${name} for ${product.price}`}
                    disabled={disabled}
                    onPress={onBuy}
                />
            )}
        </Panel>
    );
}
