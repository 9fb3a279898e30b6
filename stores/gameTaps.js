import * as field from "@/rules/game/field";
import * as plays from "@/rules/game/plays";
import * as rosters from "@/rules/game/rosters";
import * as states from "@/rules/game/states";

/** What can be done to the open game: each action's rule, and its name should it fail to save. */
export function gameTaps({ tap, get, haptics, newId }) {
    const action = (rule, describe, options) => (details) =>
        tap(rule, details, { ...options, label: (game) => describe(details, game) });

    const jerseyOf = (game, side, playerId) =>
        game.rosters[side].players.find(({ id }) => id === playerId).jersey;
    const fieldTap = { feel: haptics.tick };
    const setField = action(field.setField, () => "the lineup", { ...fieldTap, keepField: true });
    const savePackage = action(field.savePackage, ({ name }) => `the package ${name}`);
    const addLateArrival = action(rosters.addLateArrival, ({ jersey }) => `adding #${jersey}`);

    return {
        toggle: action(
            field.togglePlayer,
            ({ side, playerId }, game) => `marking #${jerseyOf(game, side, playerId)}`,
            fieldTap,
        ),
        putOn: action(field.putOnField, () => "putting a player on", fieldTap),
        setField,
        restorePreviousField: () => setField({ marks: get().previousField ?? {} }),
        savePackage: (details) => savePackage({ ...details, id: newId() }),
        deletePackage: action(field.deletePackage, () => "deleting a package"),
        setQuarter: action(field.setQuarter, () => "the quarter"),

        snap: action(plays.snap, (_, game) => `play #${plays.nextPlayNumber(game)}`, {
            feel: haptics.thump,
        }),
        recall: action(plays.recallPlay, ({ number }) => `removing play #${number}`),
        recount: action(plays.recountPlay, ({ number }) => `counting play #${number} again`),
        correct: action(plays.correctPlay, ({ number }) => `correcting play #${number}`),
        addMissed: action(plays.addMissedPlay, (_, game) => `play #${plays.nextPlayNumber(game)}`),

        setStatus: action(
            rosters.setPlayerStatus,
            ({ playerId }, game) => `the status of #${jerseyOf(game, "ours", playerId)}`,
        ),
        rename: action(rosters.renamePlayer, ({ jersey }) => `editing #${jersey}`),
        addLateArrival: (details) => addLateArrival({ playerId: newId(), ...details }),
        setMinimum: action(rosters.setMinimum, () => "the minimum"),
        setOpponentRoster: action(rosters.setOpponentRoster, () => "their roster"),

        end: action(states.endGame, () => "ending the game"),
        reopen: action(states.reopenGame, () => "reopening the game"),
        lock: action(states.lockGame, () => "locking the game"),
    };
}
