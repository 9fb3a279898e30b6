import { wasAdded } from "../game/tally";
import { bestFit } from "./bestFit";
import {
    isLate,
    isMismatch,
    isOvertaken,
    isPair,
    laterTap,
    leftoversAreFresh,
    pairInOrder,
    soleTap,
} from "./rows";

const PAIRS_TO_LEARN_LAG = 6;
// Two lone plays must explain more than two mismatches, if no tap time speaks for them.
const CONVINCING = 3;

function usualLag(rows) {
    const lags = rows
        .filter((row) => isPair(row) && !isLate(row) && row.a.at !== null && row.b.at !== null)
        .map(({ a, b }) => a.at - b.at)
        .sort((x, y) => x - y);
    return lags.length < PAIRS_TO_LEARN_LAG ? 0 : lags[lags.length >> 1];
}

const straightened = (rows) =>
    pairInOrder(
        rows.flatMap(({ a }) => a ?? []),
        rows.flatMap(({ b }) => b ?? []),
    );

const mismatches = (rows) => rows.filter(isMismatch).length;

const isCatchUp = (row) => isPair(row) && laterTap(row).repeat && !isOvertaken(row.a, row.b);

/**
 * Whether a stretch that starts with a lone play is more believable than `straight`, the same taps
 * in plain order. It is `open` if it runs to the end, where one phone may be about to tap.
 */
function isBelievable(stretch, straight, { open }) {
    const { early } = soleTap(stretch[0]);
    const explained = mismatches(straight) - mismatches(stretch);
    if (explained > 0 && (early || stretch[0].twins?.length > 0)) return true;
    if (!stretch.some(isPair)) return false;
    if (!straight.some(isLate)) return !open && explained >= CONVINCING;
    return explained > 0 || early || (open && !straight.some(isCatchUp));
}

/** Takes back each lone play that only the clock speaks for, once the counts are level again. */
function withoutDoubtfulSlips(fitted) {
    const settled = fitted.findLastIndex((row) => isPair(row) || !soleTap(row).fresh) + 1;
    const rows = [];
    const lones = [];

    function takeBackLast(open) {
        const stretch = rows.slice(lones.at(-1));
        const straight = straightened(stretch);
        const isLevel = open ? leftoversAreFresh(straight) : straight.every(isPair);
        if (!isLevel || isBelievable(stretch, straight, { open })) return false;
        rows.splice(lones.pop(), stretch.length, ...straight);
        return true;
    }

    fitted.forEach((row, index) => {
        rows.push(row);
        if (isPair(row) || index >= settled) return;
        if (lones.length === 0 || !takeBackLast(false)) lones.push(rows.length - 1);
    });
    while (lones.length > 0 && takeBackLast(true));
    return rows;
}

/** A play added in the wrong place still makes up for a lone play with the same players. */
function withMisplacedPaired(rows) {
    const lones = new Set(rows.filter((row) => !isPair(row)));
    const pairs = new Map();
    for (const added of lones) {
        if (!wasAdded(soleTap(added).play)) continue;
        const pairWith = (row) => ({ a: added.a ?? row.a, b: added.b ?? row.b });
        const partner = [...lones].find(
            (row) => isPair(pairWith(row)) && !isMismatch(pairWith(row)),
        );
        if (!partner) continue;
        pairs.set(partner, [pairWith(partner)]).set(added, []);
        lones.delete(added);
        lones.delete(partner);
    }
    return rows.flatMap((row) => pairs.get(row) ?? row);
}

/** Lines up the counted taps of two timelines, as rows. */
export function align(first, second) {
    const inOrder = pairInOrder(first.counted, second.counted);
    const inStep =
        leftoversAreFresh(inOrder) && !inOrder.some((row) => isLate(row) || isMismatch(row));
    if (inStep) return inOrder;

    const fitted = bestFit(first, second, 0);
    const lag = leftoversAreFresh(fitted) ? 0 : usualLag(fitted);
    const refitted = lag === 0 ? fitted : bestFit(first, second, lag);
    return withMisplacedPaired(withoutDoubtfulSlips(refitted));
}
