import Label from "@/components/base/Label";
import { playNumbered } from "@/rules/game/plays";
import { jerseyLines } from "@/rules/report/plays";
import { useGame } from "@/stores/hooks";

import CorrectionSheet from "./CorrectionSheet";

/** Counts a play that was recalled by mistake. */
export default function RecountSheet({ number, onClose }) {
    const game = useGame((state) => state.latest);
    const recount = useGame((state) => state.recount);
    const jerseys = jerseyLines(game, playNumbered(game, number).marks).join("; ");
    return (
        <CorrectionSheet
            title={`Count play #${number} again?`}
            saveLabel={`Count play #${number}`}
            onSave={(details) => recount({ ...details, number })}
            onClose={onClose}
        >
            {() => (
                <Label>{`Its players get the play back (${jerseys}). The recall stays in the record.`}</Label>
            )}
        </CorrectionSheet>
    );
}
