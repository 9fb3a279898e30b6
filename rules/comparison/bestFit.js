import { playersApart } from "./marks";
import { isOvertaken } from "./rows";
import { farApart, recalledTwins } from "./timeline";

// What each oddity costs. The order matters more than the sizes: one late tap or one mismatch is
// cheaper than a play that a phone lacks, and two late taps are dearer.
const COST = { awaited: 1, early: 2, late: 6, mismatch: 8, recalled: 8, lone: 10 };

// Hints, in seconds squared, only choose between fits with the same oddities.
const ODDITY = 1e9;
const HINT = { perPlayer: 60, notARepeat: 400, most: 3600 };
const ORDINARY_LAG_MS = 5_000;

const SLACK = 3;
const MOST_DRIFT = 60;

function pairCost(a, b, usualLag) {
    const apart = playersApart(a.play, b.play);
    const marks = apart === 0 ? 0 : COST.mismatch * ODDITY + apart * HINT.perPlayer;
    if (a.at === null || b.at === null) return marks;

    const seconds = Math.max(0, Math.abs(a.at - b.at - usualLag) - ORDINARY_LAG_MS) / 1000;
    const lateness = farApart(a, b) ? COST.late * (isOvertaken(a, b) ? 2 : 1) : 0;
    return marks + lateness * ODDITY + Math.min(HINT.most, Math.round(seconds ** 2));
}

function loneCost(tap, other, place) {
    if (tap.fresh && place === other.counted.length) return COST.awaited * ODDITY;
    if (tap.early) return COST.early * ODDITY;
    if (recalledTwins(tap, other, place).length > 0) return COST.recalled * ODDITY;
    return COST.lone * ODDITY + (tap.repeat ? 0 : HINT.notARepeat);
}

/** For each place in `first`, the places in `second` that its number or its time could match. */
function bandsOf(first, second) {
    const surplus = second.length - first.length;
    let byTime = 0;
    return Array.from({ length: first.length + 1 }, (_, place) => {
        while (byTime < second.length && second[byTime].at < first[place]?.at) byTime += 1;
        const low = place + Math.min(0, surplus);
        const high = place + Math.max(0, surplus);
        const near = Math.max(low - MOST_DRIFT, Math.min(high + MOST_DRIFT, byTime));
        const from = Math.max(0, Math.min(low, near) - SLACK);
        const to = Math.min(second.length, Math.max(high, near) + SLACK);
        return { from, to, costs: new Float64Array(to - from + 1) };
    });
}

/**
 * The cheapest way to line up two timelines in order: an edit distance, kept to a narrow band.
 * `usualLag` is how long after the second phone the first one usually taps.
 */
export function bestFit(first, second, usualLag) {
    const bands = bandsOf(first.counted, second.counted);
    const costFrom = (i, j) => bands[i].costs[j - bands[i].from] ?? Infinity;

    function viaPair(i, j, a, b) {
        const rest = a && b ? costFrom(i + 1, j + 1) : Infinity;
        return rest === Infinity ? rest : rest + pairCost(a, b, usualLag);
    }
    const viaFirst = (i, j, a) => (a ? costFrom(i + 1, j) + loneCost(a, second, j) : Infinity);
    const viaSecond = (i, j, b) => (b ? costFrom(i, j + 1) + loneCost(b, first, i) : Infinity);

    for (let i = first.counted.length; i >= 0; i -= 1) {
        const { from, to, costs } = bands[i];
        for (let j = to; j >= from; j -= 1) {
            const a = first.counted[i];
            const b = second.counted[j];
            if (!a && !b) continue;
            costs[j - from] = Math.min(viaPair(i, j, a, b), viaFirst(i, j, a), viaSecond(i, j, b));
        }
    }

    // A tie goes to the pair, which keeps the numbers in step for as long as possible.
    const rows = [];
    for (let i = 0, j = 0; i < first.counted.length || j < second.counted.length;) {
        let a = first.counted[i] ?? null;
        let b = second.counted[j] ?? null;
        if (viaPair(i, j, a, b) !== costFrom(i, j)) {
            if (viaFirst(i, j, a) === costFrom(i, j)) b = null;
            else a = null;
        }
        const twins = a && b ? [] : a ? recalledTwins(a, second, j) : recalledTwins(b, first, i);
        rows.push({ a, b, twins });
        if (a) i += 1;
        if (b) j += 1;
    }
    return rows;
}
