import { SIDES } from "../game/setup";
import { counted, timeOfDay } from "../wording";
import { checkedThrough, withStanding } from "./standing";
import { detailOf, ON_PAPER, playName, playRanges, playTitle } from "./wording";

// More would not fit one line, and the notes name them all.
const MOST_NAMED = 8;

export const NEVER_PAIRED = {
    line: "The other phone never joined, so the counts were not checked.",
    notes: [],
};

/** A difference in words that stand on their own. */
export const noteOn = (difference, game) =>
    `${playTitle(difference, game)}: ${detailOf(difference, game, ON_PAPER)}.`;

function unmarkedNotes(pairs, game) {
    const where = { ours: "here", theirs: "on the other phone" };
    return SIDES.flatMap((phone) =>
        SIDES.flatMap((side) => {
            const unmarked = pairs.filter((pair) => pair[phone].marks[side].length === 0);
            if (unmarked.length === 0) return [];
            const plays = playRanges(unmarked.map(({ ours }) => ours.number));
            return `${game.rosters[side].name}: not counted ${where[phone]} on ${plays}.`;
        }),
    );
}

const earlyNotes = (differences) =>
    SIDES.flatMap((phone) => {
        const early = differences.filter((one) => one.kind === "early" && one.countedBy === phone);
        if (early.length === 0) return [];
        const plays = playRanges(early.map((difference) => difference[phone].number));
        return phone === "ours"
            ? `The other phone had not started for ${plays}.`
            : `This phone had not started for their ${plays}.`;
    });

function differedOn(differences, game) {
    const names = differences.slice(0, MOST_NAMED).map((difference) => playName(difference, game));
    const unnamed = differences.length - names.length;
    if (unnamed > 0) names.push(`${unnamed} more`);
    const last = names.pop();
    return `The counts differed on ${names.length > 0 ? `${names.join(", ")} and ` : ""}${last}.`;
}

function lineOf(comparison, { game, differing, isCurrent, hasGaps }) {
    const through = checkedThrough(comparison);
    const isPartial = !isCurrent || withStanding(comparison.differences, "waiting").length > 0;
    if (differing.length > 0) {
        const rest = isPartial && through > 0 ? ` The check reached only #${through}.` : "";
        return differedOn(differing, game) + rest;
    }

    const { length } = comparison.pairs;
    if (length === 0) return "No play was counted on both phones, so the counts were not checked.";
    const reach = through > 0 ? `checked only through #${through}` : "not checked";
    if (isPartial) return `The counts were ${reach}.`;
    if (hasGaps)
        return `The counts agreed wherever both phones counted, on ${counted(length, "play")}.`;
    return `The counts agreed on ${length === 1 ? "the only play" : `all ${length} plays`}.`;
}

/**
 * The summary's one line, and its notes. The comparison `isCurrent` if this phone is known to hold
 * all of the other's record. `kept` is every "keep my count", even one whose difference has gone.
 */
export function verdictOf(comparison, { game, kept, isCurrent }) {
    const real = withStanding(comparison.differences, "open", "kept", "note");
    const differing = real.filter(({ kind }) => kind !== "early");
    const gaps = [...earlyNotes(real), ...unmarkedNotes(comparison.pairs, game)];
    const keptNote = ({ at, note }) => `${note} This phone kept its count at ${timeOfDay(at)}.`;
    // A play of ours that they lack says nothing while their record may be behind.
    const unsettled = withStanding(comparison.differences, "waiting").filter(
        ({ kind, countedBy }) => isCurrent || kind !== "lone" || countedBy === "theirs",
    );
    const line = lineOf(comparison, { game, differing, isCurrent, hasGaps: gaps.length > 0 });
    const stillOpen = ` Not matched yet: ${counted(unsettled.length, "play")}.`;
    return {
        line: unsettled.length > 0 ? line + stillOpen : line,
        ...(unsettled.length > 0 && { unsettled: true }),
        notes: [
            ...withStanding(differing, "open", "note").map((difference) =>
                noteOn(difference, game),
            ),
            ...unsettled.map((difference) => `Not matched yet. ${noteOn(difference, game)}`),
            ...kept.map(keptNote),
            ...gaps,
        ],
    };
}
