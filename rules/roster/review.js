import { playerInput } from "../inputs";
import { fullName, requireRoomFor } from "../players";
import Refusal from "../Refusal";
import { counted } from "../wording";
import { parseRoster } from "./parseRoster";

export const MAX_TEXT_LENGTH = 200_000;

export const includedRows = (rows) => rows.filter(({ include }) => include);

/** The rows to review in some text. Refuses more text, or more players, than a team can have. */
export function rowsToReview(text) {
    if (text.length > MAX_TEXT_LENGTH) {
        throw new Refusal("That is over 200,000 characters. Use only the team's roster.");
    }
    const rows = parseRoster(text);
    requireRoomFor(includedRows(rows).length);
    return rows;
}

/** A left-out row that needs no typing: the user has only to agree with it. */
export const isGuess = (row) => Boolean(row.doubt && row.jersey);

export const hasPlayers = (rows) => rows.some((row) => row.include || isGuess(row));

/** The changes that give a row the other reading of its two name columns, and can be undone. */
export const swapNames = ({ firstName, lastName, swapped }) => ({
    ...swapped,
    swapped: { firstName, lastName },
});

export const isOnTeam = (row, players) =>
    players.some(
        (player) =>
            player.jersey === row.jersey &&
            fullName(player).toLowerCase() === fullName(row).toLowerCase(),
    );

/** Maps each included row that cannot be saved beside the team's `players` to the reason. */
export function flagRows(rows, players) {
    const included = includedRows(rows);

    function flagOf(row) {
        const checked = playerInput.safeParse(row);
        if (!checked.success) return checked.error.issues[0].message;
        const sameJersey = (other) => other !== row && other.jersey === row.jersey;
        const wearer = players.find(sameJersey);
        if (wearer) return `Duplicate number: ${fullName(wearer)} already wears #${row.jersey}.`;
        const twin = included.find(sameJersey);
        return twin && `Duplicate number: ${fullName(twin)} also has #${row.jersey}.`;
    }

    return new Map(included.map((row) => [row, flagOf(row)]).filter(([, flag]) => flag));
}

/** What keeps the included rows from being saved, if anything. */
export function obstacleToSaving(rows, players, flags) {
    if (flags.size > 0) return `Fix or untick ${counted(flags.size, "flagged row")} to save.`;
    try {
        requireRoomFor(players.length + includedRows(rows).length);
        return undefined;
    } catch (refusal) {
        return refusal.message;
    }
}
