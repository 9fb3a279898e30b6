import { useController } from "react-hook-form";
import { Keyboard, StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import Button from "@/components/base/Button";
import Note from "@/components/base/Note";
import TextBox from "@/components/base/TextBox";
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
    const {
        field,
        fieldState: { error },
    } = useController({ control, name: "address" });
    return (
        <>
            <View style={[layout.row, styles.bar]}>
                <TextBox
                    value={field.value}
                    onChangeText={field.onChange}
                    aria-invalid={Boolean(error)}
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
            {error ? <Note problem>{error.message}</Note> : null}
        </>
    );
}

const styles = StyleSheet.create({
    bar: { alignItems: "flex-end" },
    open: { minHeight: 56 },
});
