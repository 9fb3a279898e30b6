import FormField from "@/components/base/FormField";

export default function AddressField(props) {
    return (
        <FormField
            name="address"
            label="Host address"
            hint="As on the host’s Pairing screen, like 192.168.1.20:50123."
            keyboardType="numbers-and-punctuation"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            {...props}
        />
    );
}
