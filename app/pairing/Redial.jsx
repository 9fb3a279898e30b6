import Button from "@/components/base/Button";
import Note from "@/components/base/Note";
import Panel from "@/components/base/Panel";
import useCheckedForm from "@/components/base/useCheckedForm";
import { useNotify } from "@/components/dialogs/hooks";
import { redialInput } from "@/pairing/addresses";
import { usePairing } from "@/stores/hooks";

import AddressField from "./AddressField";

/** For a guest whose host has a new address that discovery has not found. */
export default function Redial({ address }) {
    const retry = usePairing((state) => state.retry);
    const notify = useNotify();
    const form = useCheckedForm({
        schema: redialInput,
        values: { address },
        async save(input) {
            await retry(input);
            notify(`Trying ${input.address}…`);
        },
    });

    return (
        <Panel>
            <AddressField control={form.control} onSubmitEditing={form.submit} />
            {form.problem ? <Note problem>{form.problem}</Note> : null}
            <Button label="Use this address" onPress={form.submit} />
        </Panel>
    );
}
