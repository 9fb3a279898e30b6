import { playNumbered } from "@/rules/game/plays";
import { useGame } from "@/stores/hooks";

import CorrectionSheet from "./CorrectionSheet";
import MarksField from "./MarksField";

/** Changes who was in a counted play. The play keeps its number. */
export default function CorrectPlaySheet({ number, onClose }) {
    const marks = useGame((state) => playNumbered(state.latest, number).marks);
    const correct = useGame((state) => state.correct);
    return (
        <CorrectionSheet
            title={`Who was in play #${number}?`}
            saveLabel="Save correction"
            values={{ marks }}
            onSave={(details) => correct({ ...details, number })}
            onClose={onClose}
        >
            {({ control }) => <MarksField control={control} />}
        </CorrectionSheet>
    );
}
