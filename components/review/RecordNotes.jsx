import Heading from "@/components/base/Heading";
import Label from "@/components/base/Label";
import { useComparison } from "@/stores/hooks";

/** What the summary and the exports will say beside their one line. */
export default function RecordNotes() {
    const notes = useComparison((state) => state.verdict?.notes);
    if (!notes?.length) return null;
    return (
        <>
            <Heading>In the record</Heading>
            {notes.map((note, index) => (
                <Label key={index} kind="small" tone="onSurfaceVariant">
                    {note}
                </Label>
            ))}
        </>
    );
}
