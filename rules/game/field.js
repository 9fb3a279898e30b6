import { checkInput, lineupNameInput } from "../inputs";
import { isAvailable } from "../players";
import Refusal from "../Refusal";
import { SIDES } from "./setup";
import { requireState } from "./states";

export const sameIds = (a, b) => a.length === b.length && a.every((id) => b.includes(id));

/** The available players among `ids`, once each, in jersey order. */
export function availableAmong(roster, ids) {
    const wanted = new Set(ids);
    return (roster?.players ?? [])
        .filter((player) => isAvailable(player) && wanted.has(player.id))
        .map(({ id }) => id);
}

/** Replaces the field of each side that `marks` lists. Players who are out are skipped. */
export function setField(game, { marks }) {
    if (game.state !== "live") return game;
    let { field } = game;
    for (const side of SIDES) {
        if (!marks[side]) continue;
        const ids = availableAmong(game.rosters[side], marks[side]);
        if (!sameIds(ids, field[side])) field = { ...field, [side]: ids };
    }
    return field === game.field ? game : { ...game, field };
}

export const putOnField = (game, { side, playerIds }) =>
    setField(game, { marks: { [side]: [...game.field[side], ...playerIds] } });

export function togglePlayer(game, { side, playerId }) {
    const onField = game.field[side];
    if (!onField.includes(playerId)) return putOnField(game, { side, playerIds: [playerId] });
    return setField(game, { marks: { [side]: onField.filter((id) => id !== playerId) } });
}

/** The players whom `setField` would skip. */
export const playersOutAmong = (game, marks) =>
    SIDES.flatMap((side) =>
        (game.rosters[side]?.players ?? []).filter(
            (player) => !isAvailable(player) && marks[side]?.includes(player.id),
        ),
    );

export function setQuarter(game, { quarter }) {
    requireState(game, "live");
    return quarter === game.quarter ? game : { ...game, quarter };
}

/** Keeps the present field of `sides` as a package of this game alone. */
export function savePackage(game, { id, name: typedName, sides }) {
    requireState(game, "live");
    const name = checkInput(lineupNameInput, typedName);
    if (game.packages.some((other) => other.name === name)) {
        throw new Refusal(`There is already a package named ${name}.`, { field: "name" });
    }
    const marks = Object.fromEntries(sides.map((side) => [side, game.field[side]]));
    return { ...game, packages: [...game.packages, { id, name, marks }] };
}

export function deletePackage(game, { id }) {
    requireState(game, "live");
    return { ...game, packages: game.packages.filter((saved) => saved.id !== id) };
}
