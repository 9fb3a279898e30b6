import { Keyboard, StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import Button from "@/components/base/Button";
import FormField from "@/components/base/FormField";
import useCheckedForm from "@/components/base/useCheckedForm";
import { addressInput } from "@/rules/roster/webPages";

export default function AddressBar({ onOpen }) {
    const { control, submit } = useCheckedForm({
        schema: addressInput,
        values: { address: "" },
        save({ address }) {
            Keyboard.dismiss();
            onOpen(address);
        },
    });
    return (
        <View style={[layout.row, styles.bar]}>
            <FormField
                control={control}
                name="address"
                label="Web address"
                placeholder="myleague.org/hawks"
                inputMode="url"
                returnKeyType="go"
                autoFocus
                autoCapitalize="none"
                autoCorrect={false}
                onSubmitEditing={submit}
                style={layout.fill}
            />
            <Button label="Open" maxScale={1.4} onPress={submit} style={styles.open} />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { alignItems: "flex-end" },
    open: { minHeight: 56 },
});
