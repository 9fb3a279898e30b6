import { SIDES } from "../game/setup";

export const missingFrom = (others, ids) => ids.filter((id) => !others.includes(id));

/** A team left wholly unmarked on either play was not counted there, so it cannot differ. */
export const bothMarked = (a, b, side) => a.marks[side].length > 0 && b.marks[side].length > 0;

function countApart(a, b) {
    let apart = 0;
    for (const side of SIDES) {
        if (!bothMarked(a, b, side)) continue;
        const marked = new Set(a.marks[side]);
        apart += marked.size;
        for (const id of b.marks[side]) apart += marked.has(id) ? -1 : 1;
    }
    return apart;
}

// Marks never change, and each comparison asks about the same plays as the last, and one more.
const answers = new WeakMap();

/** How many players are marked on only one of two plays. */
export function playersApart(a, b) {
    let known = answers.get(a.marks);
    if (!known) answers.set(a.marks, (known = new WeakMap()));
    let apart = known.get(b.marks);
    if (apart === undefined) known.set(b.marks, (apart = countApart(a, b)));
    return apart;
}
