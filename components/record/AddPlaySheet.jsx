import { useGame } from "@/stores/hooks";

import CorrectionSheet from "./CorrectionSheet";
import MarksField from "./MarksField";
import PlaceField from "./PlaceField";

const NOBODY = { ours: [], theirs: [] };

/** Adds a play that nobody tapped. `addedAfter` is the first guess at the play that it followed. */
export default function AddPlaySheet({ addedAfter, onClose }) {
    const addMissed = useGame((state) => state.addMissed);
    return (
        <CorrectionSheet
            title="Add a missed play"
            saveLabel="Add play"
            values={{ addedAfter, marks: NOBODY }}
            onSave={addMissed}
            onClose={onClose}
        >
            {({ control, setValue }) => (
                <>
                    <PlaceField
                        control={control}
                        onCopyMarks={(marks) =>
                            setValue("marks", marks, { shouldDirty: true, shouldValidate: true })
                        }
                    />
                    <MarksField control={control} />
                </>
            )}
        </CorrectionSheet>
    );
}
