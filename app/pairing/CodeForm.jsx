import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import FormField from "@/components/base/FormField";
import Label from "@/components/base/Label";
import Note from "@/components/base/Note";
import useCheckedForm from "@/components/base/useCheckedForm";
import { useAttempt } from "@/components/dialogs/hooks";
import SheetButton from "@/components/dialogs/SheetButton";
import { joinInput } from "@/pairing/addresses";
import { PROBLEMS } from "@/pairing/problems";
import { usePairing } from "@/stores/hooks";

import AddressField from "./AddressField";
import HotspotSteps from "./HotspotSteps";
import PairingFrame from "./PairingFrame";

/** A host picked from the list comes with its `name` and `address`; otherwise both are typed. */
export default function CodeForm({ name, address, onCancel }) {
    const { task, problem, join, search } = usePairing((state) => state);
    const attempt = useAttempt();
    const form = useCheckedForm({ schema: joinInput, values: { address, code: "" }, save: join });
    const dialling = task === "dialling";
    const trouble = form.problem ?? PROBLEMS[problem];

    // The two buttons keep their places, so that a second tap on Pair can't land on Cancel.
    const footer = (
        <View style={layout.row}>
            <SheetButton label="Cancel" onPress={() => attempt(dialling ? search() : onCancel())} />
            <SheetButton
                label={dialling ? "Connecting…" : "Pair"}
                kind="go"
                disabled={dialling}
                onPress={form.submit}
            />
        </View>
    );

    return (
        <PairingFrame footer={footer} problemInline>
            <Label kind="lead" maxScale={1.5}>
                {name ? `Join ${name}` : "Join by address"}
            </Label>
            {!name && <AddressField control={form.control} autoFocus />}
            <FormField
                control={form.control}
                name="code"
                label="Code"
                hint={trouble ? undefined : "The 4 digits on the host’s screen."}
                inputMode="numeric"
                autoComplete="off"
                autoFocus={Boolean(name)}
                selectTextOnFocus
                onSubmitEditing={form.submit}
                contentStyle={styles.code}
            />
            {trouble ? <Note problem>{trouble}</Note> : null}
            {problem === "unreachable" && <HotspotSteps />}
        </PairingFrame>
    );
}

const styles = StyleSheet.create({
    code: { fontFamily: "BodyBold", fontSize: 30, letterSpacing: 10 },
});
