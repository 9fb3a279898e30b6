import { isNumber, isText, withoutAsides } from "./tokens";
import { NEVER_IN_A_NAME, NO_NAME_ALONE, PARTICLES, SUFFIX } from "./vocabulary";

const MAX_WORDS = 6;

const isSuffix = (word) => SUFFIX.test(word);

export const isOneName = ({ words }) =>
    words.filter((word) => !isSuffix(word) && !PARTICLES.has(word.toLowerCase())).length <= 1;

export const isGarbled = (word) => /[\d\ufffd]/.test(word);

export function couldBeName(words) {
    const plain = words.map((word) => word.toLowerCase());
    return (
        words.length <= MAX_WORDS &&
        !plain.some((word) => NEVER_IN_A_NAME.has(word) || isGarbled(word)) &&
        !plain.every((word) => NO_NAME_ALONE.has(word))
    );
}

function nameOf(given, family, suffix = []) {
    const [firstName, ...rest] = given;
    const last = [...family, ...rest.filter(isSuffix), ...suffix];
    return {
        firstName: [firstName, ...rest.filter((word) => !isSuffix(word))].join(" "),
        lastName: last.join(" "),
    };
}

/** The first two texts of a line, when nothing but a suffix stands between them. */
export function namePair(tokens) {
    const start = tokens.findIndex(isText);
    const next = tokens[start + 1]?.kind === "suffix" ? tokens[start + 2] : tokens[start + 1];
    return [tokens[start], next && isText(next) && next.after !== "dash" ? next : undefined];
}

function nameParts(tokens, twoPartNames) {
    const [one, other] = namePair(tokens);
    if (!other || !(twoPartNames || isOneName(one))) return [one];
    // "August" is no name alone, but "Jones, August" is.
    return couldBeName([one.words[0], ...other.words]) ? [one, other] : [one];
}

const inOrder = ({ words }, suffix) => nameOf(words.slice(0, 1), words.slice(1), suffix);

/**
 * The name among a line's tokens, which hold at least one text. `twoPartNames` says that the
 * roster gives surnames apart, and `surnameFirst` that its header puts them first. Where
 * nothing says which of two columns is the surname, `swapped` is the other reading.
 */
export function readName(tokens, { twoPartNames, surnameFirst }) {
    const [one, other] = nameParts(tokens, twoPartNames);
    const suffix = tokens
        .slice(tokens.indexOf(one) + 1, tokens.indexOf(other ?? one) + 2)
        .find(({ kind, after }) => kind === "suffix" && after !== "gap")?.words;

    if (!other) return inOrder(one, suffix);
    const asWritten = nameOf(one.words, other.words, suffix);
    const swapped = nameOf(other.words, one.words, suffix);
    if (surnameFirst ?? other.after === "comma") return swapped;
    return surnameFirst === undefined ? { ...asWritten, swapped } : asWritten;
}

/** What else on a line reads like a name: a school or a parent, but perhaps another player. */
export function otherNames(tokens, { twoPartNames }) {
    const parts = nameParts(tokens, twoPartNames);
    return tokens
        .filter(
            (token, at) =>
                isText(token) &&
                !parts.includes(token) &&
                couldBeName(token.words) &&
                (token.words.length > 1 || isNumber(tokens[at - 1])),
        )
        .map((token) => inOrder(token));
}

const wordsOf = (cell) => withoutAsides(cell).match(/[^\s,]+/g) ?? [];

/** The name in a table's own columns for first name, last name and suffix. */
export function nameFromColumns(first, last, suffix = "") {
    const words = [wordsOf(first), wordsOf(last)].filter((part) => part.length > 0);
    return words.length > 0 ? nameOf(words[0], words[1] ?? [], wordsOf(suffix)) : undefined;
}
