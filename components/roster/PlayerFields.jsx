import FormField from "@/components/base/FormField";

export const NO_PLAYER = { jersey: "", firstName: "", lastName: "" };

export const playerValues = ({ jersey, firstName, lastName }) => ({
    jersey,
    firstName,
    lastName: lastName ?? "",
});

const NAME = { autoCapitalize: "words", autoCorrect: false };

/** The fields of a form whose schema is `playerInput`. */
export default function PlayerFields({ form: { control, submit } }) {
    return (
        <>
            <FormField control={control} name="jersey" label="Jersey number" inputMode="numeric" />
            <FormField control={control} name="firstName" label="First name" {...NAME} />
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
