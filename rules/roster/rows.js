import { playerInput } from "../inputs";

const LONGEST_SOURCE = 200;

/** Why a line that may be a player's is left out until the user has looked at it. */
export const DOUBTS = {
    noNumber: "No jersey number found.",
    whichNumber: "This number may not be the jersey.",
    listNumber: "This may be a place in a list, not a jersey.",
    whoseNumber: "This number may belong to the name above or below.",
    outsideTable: "This is not part of the roster's table.",
    staff: "This looks like a coach or a parent.",
};

/**
 * A row for review. It is included only if it is a valid player and nothing is in doubt. A line
 * with no `name` in it stands whole in the name's place.
 */
export function rowOf({ jersey = "", name, source, doubt }) {
    const line = source.slice(0, LONGEST_SOURCE).replace(/\s+/g, " ").trim();
    if (!name) return { jersey, firstName: line, lastName: "", include: false, source: line };
    return {
        jersey,
        ...name,
        include: !doubt && playerInput.safeParse({ jersey, ...name }).success,
        source: line,
        doubt: doubt ?? (jersey ? undefined : DOUBTS.noNumber),
    };
}
