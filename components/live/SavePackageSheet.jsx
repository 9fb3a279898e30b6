import { useWatch } from "react-hook-form";
import * as z from "zod";

import Choices from "@/components/base/Choices";
import FormField from "@/components/base/FormField";
import Note from "@/components/base/Note";
import useCheckedForm from "@/components/base/useCheckedForm";
import FormSheet from "@/components/dialogs/FormSheet";
import { SIDES } from "@/rules/game/setup";
import { lineupNameInput } from "@/rules/inputs";
import { useGame, useStores } from "@/stores/hooks";

const schema = z.object({ name: lineupNameInput, whose: z.string() });

const WHOSE = [
    { value: "both", label: "Both teams", sides: SIDES },
    { value: "ours", label: "Our team", sides: ["ours"] },
    { value: "theirs", label: "Their team", sides: ["theirs"] },
];

/** Our field alone becomes one of the team's lineups. With theirs in it, it belongs to this game. */
export default function SavePackageSheet({ onClose }) {
    const stores = useStores();
    const field = useGame((state) => state.field);
    const options = WHOSE.filter(({ sides }) => sides.every((side) => field[side].length > 0));

    const form = useCheckedForm({
        schema,
        values: { name: "", whose: options[0]?.value },
        async save({ name, whose }) {
            const { game, savePackage } = stores.game.getState();
            if (whose === "ours") {
                await stores.teams
                    .getState()
                    .saveLineup(game.teamId, null, { name, playerIds: field.ours });
            } else {
                await savePackage({
                    name,
                    sides: WHOSE.find(({ value }) => value === whose).sides,
                });
            }
            onClose();
        },
    });
    const whose = useWatch({ control: form.control, name: "whose" });

    return (
        <FormSheet title="Save this field" form={form} onClose={onClose}>
            <FormField
                control={form.control}
                name="name"
                label="Lineup name"
                autoFocus
                autoCapitalize="words"
                onSubmitEditing={form.submit}
            />
            {options.length > 1 && (
                <Choices
                    label="Whose players"
                    options={options}
                    value={whose}
                    onChange={(chosen) => form.setValue("whose", chosen)}
                />
            )}
            <Note>
                {whose === "ours"
                    ? "It is kept with the team's lineups."
                    : "It is kept for this game, on this phone."}
            </Note>
        </FormSheet>
    );
}
