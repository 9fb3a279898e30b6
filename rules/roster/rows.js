import { playerInput } from "../inputs";

const LONGEST_SOURCE = 200;

/** Why a line that may be a player's is left out until the user has looked at it. */
export const DOUBTS = {
    noNumber: "No jersey number found.",
    whichNumber: "This number may not be the jersey.",
    listNumber: "This may be a place in a list, not a jersey.",
    whoseNumber: "This number may belong to the name above or below.",
    outsideRoster: "This is not laid out like the other players.",
    staff: "This looks like a coach or a parent.",
};

/**
 * A row for review. It is included only if it is a valid player and nothing is in doubt. A line
 * with no `name` in it stands whole in the name's place.
 */
export function rowOf({ jersey = "", name, source, doubt }) {
    const line = source.slice(0, LONGEST_SOURCE).replace(/\s+/g, " ").trim();
    if (!name) return { jersey, firstName: line, lastName: "", include: false, source: line };
    const reason = doubt ?? (jersey ? undefined : DOUBTS.noNumber);
    return {
        jersey,
        ...name,
        include: !reason && playerInput.safeParse({ jersey, ...name }).success,
        source: line,
        doubt: reason,
    };
}
