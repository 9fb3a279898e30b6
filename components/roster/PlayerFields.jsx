import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import FormField from "@/components/base/FormField";
import { useLook } from "@/components/base/theme";

export const NO_PLAYER = { jersey: "", firstName: "", lastName: "" };

export const playerValues = ({ jersey, firstName, lastName }) => ({
    jersey,
    firstName,
    lastName: lastName ?? "",
});

// The keyboard stays up from field to field. The browser reads `blurOnSubmit`.
const ONWARD = { returnKeyType: "next", submitBehavior: "submit", blurOnSubmit: false };
const NAME = { ...ONWARD, autoCapitalize: "words", autoCorrect: false };

/** The fields of a form whose schema is `playerInput`. Return leads on, and at last submits. */
export default function PlayerFields({ form: { control, setFocus, submit }, autoFocus }) {
    // At large text sizes the number and the first name no longer share a line.
    const { textScale } = useLook();
    return (
        <>
            <View style={[layout.wrap, styles.line]}>
                <FormField
                    control={control}
                    name="jersey"
                    label="Jersey number"
                    inputMode="numeric"
                    autoFocus={autoFocus}
                    onSubmitEditing={() => setFocus("firstName")}
                    style={[styles.jersey, { flexBasis: 110 * textScale }]}
                    {...ONWARD}
                />
                <FormField
                    control={control}
                    name="firstName"
                    label="First name"
                    onSubmitEditing={() => setFocus("lastName")}
                    style={[styles.name, { flexBasis: 150 * textScale }]}
                    {...NAME}
                />
            </View>
            <FormField
                control={control}
                name="lastName"
                label="Last name (optional)"
                onSubmitEditing={submit}
                {...NAME}
            />
        </>
    );
}

const styles = StyleSheet.create({
    line: { alignItems: "flex-start" },
    jersey: { flexGrow: 1, flexShrink: 1 },
    name: { flexGrow: 4, flexShrink: 1 },
});
