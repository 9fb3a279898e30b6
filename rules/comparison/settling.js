import { swapsBetween } from "../game/liveWording";
import { nextPlayNumber } from "../game/plays";
import { TO_MATCH } from "./timeline";
import { playRanges } from "./wording";

function correction({ ours, theirs, teams }, game) {
    const marks = Object.fromEntries(teams.map(({ side }) => [side, theirs.marks[side]]));
    return {
        label: "Correct my play",
        verb: "Correct it",
        question: `Correct your play #${ours.number} to match theirs?`,
        effect: swapsBetween(game, ours.marks, marks),
        done: `Play #${ours.number} corrected.`,
        action: "correct",
        details: { number: ours.number, marks, reason: TO_MATCH },
    };
}

const recall = ({ ours, theirs }) => ({
    label: "Recall my play",
    verb: "Recall it",
    question: `Recall your play #${ours.number}?`,
    effect: "Each player in it loses one play. It stays in the record, marked as recalled.",
    done: `Play #${ours.number} recalled.`,
    action: "recall",
    details: { number: ours.number, reason: theirs?.recallReason ?? TO_MATCH },
});

const recount = ({ ours }) => ({
    label: "Count my play again",
    verb: "Count it",
    question: `Count your play #${ours.number} again?`,
    effect: "Each player in it gets the play back.",
    done: `Play #${ours.number} counts again.`,
    action: "recount",
    details: { number: ours.number, reason: TO_MATCH },
});

function addition({ theirs, after, theirTime }, game) {
    const number = nextPlayNumber(game);
    const place = after > 0 ? `after your play #${after}` : "before your first play";
    return {
        label: "Add the play I missed",
        verb: "Add it",
        question: `Add their play #${theirs.number} to your count?`,
        effect: `It becomes your play #${number}, with the players they marked, and is placed ${place}.`,
        done: `Play #${number} added.`,
        action: "addMissed",
        details: { marks: theirs.marks, addedAfter: after, placedAt: theirTime, reason: TO_MATCH },
    };
}

/**
 * The change to this phone's record that would end a difference: the game store's `action` and its
 * `details`, with the words to offer it, to ask first and to report it.
 */
export function remedyFor(difference, game) {
    if (difference.kind === "marks") return correction(difference, game);
    if (difference.countedBy === "ours") return recall(difference);
    return difference.ours ? recount(difference) : addition(difference, game);
}

function corrections(alike, game) {
    const plays = playRanges(alike.map(({ ours }) => ours.number));
    return {
        label: `Correct all ${alike.length} plays like this`,
        verb: "Correct them",
        question: `Correct your ${plays} to match theirs?`,
        effect: correction(alike[0], game).effect,
        done: `${alike.length} plays corrected.`,
    };
}

const additions = (alike) => ({
    label: `Add all ${alike.length} plays I missed here`,
    verb: "Add them",
    question: `Add their ${playRanges(alike.map(({ theirs }) => theirs.number))} to your count?`,
    effect: "Each takes your next number, with the players they marked, and keeps its place.",
    done: `${alike.length} plays added.`,
});

// A missed substitution differs by the same players on each play, and a break leaves one gap.
const slipBehind = ({ kind, teams, ours, after, key }) =>
    kind === "marks" ? JSON.stringify(teams) : ours ? key : `gap after ${after}`;

/** The differences that are `alike` to this one, with the words to settle them together, or null. */
export function remedyForAlike(difference, differences, game) {
    const alike = differences.filter((other) => slipBehind(other) === slipBehind(difference));
    if (alike.length < 2) return null;
    return { alike, ...(difference.kind === "marks" ? corrections : additions)(alike, game) };
}
