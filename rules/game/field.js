import { checkInput, lineupNameInput } from "../inputs";
import { requireFreeName } from "../lineups";
import { isAvailable } from "../players";
import { lastPlayed } from "./order";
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

/** The same `field` if nothing changes, so that nothing is saved or drawn again. */
export const withOnField = (field, side, ids) =>
    sameIds(ids, field[side]) ? field : { ...field, [side]: ids };

/** Replaces the field of each side that `marks` lists. Players who are out are skipped. */
export function setField(game, { marks }) {
    if (game.state !== "live") return game;
    let { field } = game;
    for (const side of SIDES) {
        if (!marks[side]) continue;
        field = withOnField(field, side, availableAmong(game.rosters[side], marks[side]));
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

/** The field with a correction of the last play carried into it, or null if that changes nothing. */
export function fieldAsCorrected(before, after) {
    const last = lastPlayed(before.plays);
    if (!last) return null;
    const corrected = after.plays[last.number - 1].marks;
    const untouched = SIDES.filter((side) => sameIds(after.field[side], last.marks[side]));
    const marks = Object.fromEntries(untouched.map((side) => [side, corrected[side]]));
    const { field } = setField(after, { marks });
    return field === after.field ? null : field;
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
    requireFreeName(game.packages, { id, name });
    const marks = Object.fromEntries(sides.map((side) => [side, game.field[side]]));
    return { ...game, packages: [...game.packages, { id, name, marks }] };
}

export function deletePackage(game, { id }) {
    requireState(game, "live");
    return { ...game, packages: game.packages.filter((saved) => saved.id !== id) };
}
