import { playNumbered } from "@/rules/game/plays";
import { useGame } from "@/stores/hooks";

import CorrectionSheet from "./CorrectionSheet";
import MarksField from "./MarksField";
import useFieldOffer from "./useFieldOffer";

/** Changes who was in a counted play. The play keeps its number. */
export default function CorrectPlaySheet({ number, onClose }) {
    const game = useGame((state) => state.latest);
    const correct = useGame((state) => state.correct);
    const offerField = useFieldOffer();

    async function save(details) {
        await correct({ ...details, number });
        offerField(game);
    }

    return (
        <CorrectionSheet
            title={`Who was in play #${number}?`}
            saveLabel="Save correction"
            values={{ marks: playNumbered(game, number).marks }}
            onSave={save}
            onClose={onClose}
        >
            {({ control }) => <MarksField control={control} />}
        </CorrectionSheet>
    );
}
