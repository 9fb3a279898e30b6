// Later taps can move the blame for a slip to a neighbouring play. It is still the same slip.
const NEIGHBOURS = 2;

/** What names a difference from one comparison to the next. */
function keyOf(difference) {
    const { ours, theirs, countedBy, teams } = difference;
    if (countedBy) return `${countedBy} ${difference[countedBy].number}`;
    const inQuestion = teams.map((team) => [team.onlyOurs, team.onlyTheirs].join("/"));
    return `${ours.number} ${theirs.number} ${inQuestion.join(" ")}`;
}

/** A difference as it is remembered. `newest` is the last play that the blame could move to. */
export function memoOf(difference, tallies) {
    const { countedBy } = difference;
    return {
        key: keyOf(difference),
        countedBy,
        number: countedBy && difference[countedBy].number,
        newest: countedBy && tallies[countedBy].plays.length,
    };
}

const mayHaveMovedTo = (difference) => (memo) => {
    if (!memo.countedBy || memo.countedBy !== difference.countedBy) return false;
    const { number } = difference[memo.countedBy];
    return number <= memo.newest && Math.abs(number - memo.number) <= NEIGHBOURS;
};

/** A map from each difference that is remembered to its memo. A memo covers one difference. */
export function recognise(differences, memos) {
    const unused = new Map(memos.map((memo) => [memo.key, memo]));
    const found = new Map();
    function claim(difference, memo) {
        if (!memo) return;
        found.set(difference, memo);
        unused.delete(memo.key);
    }
    for (const difference of differences) claim(difference, unused.get(difference.key));
    for (const difference of differences) {
        if (unused.size === 0 || found.has(difference)) continue;
        claim(difference, [...unused.values()].find(mayHaveMovedTo(difference)));
    }
    return found;
}

/**
 * Gives each difference a `key` and a `standing` on this phone:
 *
 * - "open": it has a banner. Only a link that is caught up opens one, but a `raised` one stays.
 * - "kept": the user has kept this phone's count.
 * - "note": real, but quiet.
 * - "waiting": the other phone may yet match it.
 *
 * Also returns the memos that are `raised` from now on.
 */
export function withStandings(comparison, { kept, raised, caughtUp }) {
    const keyed = comparison.differences.map((found) => ({ ...found, key: keyOf(found) }));
    const wasKept = recognise(keyed, kept);
    const loud = keyed.filter((difference) => difference.loud && !wasKept.has(difference));
    const wasRaised = recognise(loud, raised);

    function standingOf(difference) {
        if (wasKept.has(difference)) return "kept";
        if (wasRaised.has(difference)) return "open";
        if (difference.waiting || (difference.kind !== "marks" && difference.loud && !caughtUp)) {
            return "waiting";
        }
        return difference.loud && caughtUp ? "open" : "note";
    }

    const open = loud.filter((difference) => standingOf(difference) === "open");
    return {
        differences: keyed.map((difference) => ({
            ...difference,
            standing: standingOf(difference),
        })),
        raised: open.map((found) => wasRaised.get(found) ?? memoOf(found, comparison.tallies)),
    };
}

export const withStanding = (differences, ...standings) =>
    differences.filter(({ standing }) => standings.includes(standing));

/** Our last play that the comparison has an answer for, or 0. */
export const checkedThrough = ({ differences, lastCounted }) =>
    withStanding(differences, "waiting")[0]?.after ?? lastCounted;
