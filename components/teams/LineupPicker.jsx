import { useController } from "react-hook-form";

import Note from "@/components/base/Note";
import JerseyGrid from "@/components/roster/JerseyGrid";

import SectionHeading from "./SectionHeading";

/** The `playerIds` field of a lineup's form. */
export default function LineupPicker({ control, players, playersPerSide }) {
    const { field, fieldState } = useController({ control, name: "playerIds" });
    const { value: ticked, onChange } = field;
    const toggle = ({ id }) =>
        onChange(ticked.includes(id) ? ticked.filter((other) => other !== id) : [...ticked, id]);

    return (
        <>
            <SectionHeading
                title="Players"
                aside={`${ticked.length} ticked · ${playersPerSide} a side`}
            />
            {fieldState.error && <Note problem>{fieldState.error.message}</Note>}
            <JerseyGrid label="Players" players={players} checkedIds={ticked} onPress={toggle} />
        </>
    );
}
