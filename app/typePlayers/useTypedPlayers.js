import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";

import useOneAtATime from "@/components/base/useOneAtATime";
import { NO_PLAYER, playerValues } from "@/components/roster/PlayerFields";
import { playerInput } from "@/rules/inputs";

/** The players typed so far, and the form for the next one. */
export default function useTypedPlayers() {
    "use no memo"; // react-hook-form's state is a mutable proxy.
    const form = useForm({ resolver: zodResolver(playerInput), defaultValues: NO_PLAYER });
    const { control, setFocus, formState } = form;
    const [players, setPlayers] = useState([]);

    /** Moves the form's player to the list. Resolves to the new list, unless a field is wrong. */
    const keep = useOneAtATime(async () => {
        let kept;
        await form.handleSubmit((player) => {
            kept = [...players, playerValues(player)];
        })();
        if (!kept) return undefined;
        setPlayers(kept);
        form.reset(NO_PLAYER, { keepFieldsRef: true });
        return kept;
    });

    async function add() {
        if (await keep()) setFocus("jersey");
    }

    /** Resolves to the rows to review, with the player who is still in the form. */
    async function finish() {
        const all = formState.isDirty || players.length === 0 ? await keep() : players;
        return all?.map((player) => ({ ...player, include: true }));
    }

    const remove = (player) => setPlayers(players.filter((other) => other !== player));

    return {
        players,
        form: { control, setFocus, submit: add, isDirty: formState.isDirty },
        remove,
        finish,
    };
}
