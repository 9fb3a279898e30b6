import { SIDES } from "../game/setup";

// Marks never change, and most plays share theirs with the play before.
const sets = new WeakMap();

function setOf(ids) {
    if (!sets.has(ids)) sets.set(ids, new Set(ids));
    return sets.get(ids);
}

export function missingFrom(others, ids) {
    const present = setOf(others);
    return ids.filter((id) => !present.has(id));
}

/** A team left wholly unmarked on either play was not counted there, so it cannot differ. */
export const bothMarked = (a, b, side) => a.marks[side].length > 0 && b.marks[side].length > 0;

/** How many players are marked on only one of two plays. */
export function playersApart(a, b) {
    let apart = 0;
    for (const side of SIDES) {
        if (!bothMarked(a, b, side)) continue;
        const marked = setOf(a.marks[side]);
        apart += marked.size;
        for (const id of b.marks[side]) apart += marked.has(id) ? -1 : 1;
    }
    return apart;
}
