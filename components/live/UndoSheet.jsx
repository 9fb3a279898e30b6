import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { useState } from "react";
import { useWatch } from "react-hook-form";

import Label from "@/components/base/Label";
import Note from "@/components/base/Note";
import ReasonField from "@/components/base/ReasonField";
import useCheckedForm from "@/components/base/useCheckedForm";
import Sheet from "@/components/dialogs/Sheet";
import SheetButton from "@/components/dialogs/SheetButton";
import { correctionInput } from "@/rules/game/correctionInput";
import { undoQuestion, undoWarnings } from "@/rules/game/liveWording";
import { playNumbered } from "@/rules/game/plays";
import { tallyPlays, wasAdded } from "@/rules/game/tally";
import { useStores } from "@/stores/hooks";

const REASONS = ["Penalty", "Tapped twice", "Kick or PAT"];

function describe({ latest, tally }, number) {
    const play = playNumbered(latest, number);
    const made = wasAdded(play) ? "Added" : "Snapped";
    return {
        question: undoQuestion(latest, play),
        when: `${made} ${formatDistanceStrict(play.at, Date.now())} ago.`,
        warnings: undoWarnings(latest, play, tallyPlays(latest.plays, tally)),
    };
}

/** Recalls play `number` and no other, whatever happens while it is open. */
export default function UndoSheet({ number, onClose }) {
    const stores = useStores();
    const [{ question, when, warnings }] = useState(() => describe(stores.game.getState(), number));
    const form = useCheckedForm({
        schema: correctionInput,
        values: { reason: "" },
        async save({ reason }) {
            await stores.game.getState().recall({ number, reason });
            onClose();
        },
    });
    const reason = useWatch({ control: form.control, name: "reason" });

    return (
        <Sheet
            title={question}
            holdsTyping={reason !== ""}
            onClose={onClose}
            actions={
                <>
                    <SheetButton label="Keep play" onPress={onClose} />
                    <SheetButton
                        testID="undo-confirm"
                        kind="danger"
                        label={`Remove play #${number}`}
                        onPress={form.submit}
                    />
                </>
            }
        >
            <Label>{`${when} It stays in the record, marked as recalled.`}</Label>
            {warnings.map((warning) => (
                <Note key={warning} problem>
                    {warning}
                </Note>
            ))}
            <ReasonField form={form} common={REASONS} label="Reason (optional)" />
            {form.problem ? <Note problem>{form.problem}</Note> : null}
        </Sheet>
    );
}
