import {
    DETAIL,
    isLooseDetail,
    JERSEY_LABEL,
    NAME_LABEL,
    OTHER_LABEL,
    RELATIVE,
    SCHOOL,
    STAFF,
    SUFFIX,
} from "./vocabulary";

// Stands where a detail was. `readLines` has removed every control character.
const CUT = "\0";
const ASIDE = /\([^()\d]{1,60}\)|(?<!\S)["“][^"“”\d]{1,30}["”](?= \S)| ["“][^"“”\d]{1,30}["”]/g;
const LINK_TARGET = /\]\([^()\s]{1,300}\)/g;
const PIECE =
    /(# ?)?(\d{1,3})(?:\.0)?(?![\p{L}\d])([.)])?|([\p{L}\d\ufffd](?:[\p{L}\p{M}\d\ufffd\u200c\u200d]|(?:['’‘`‐-]|\.-?)(?=\p{L}))*['’.]?)| {2,}|\S/gu;
const KEEPS_ITS_DOT = /^(?:.|jr|sr|st|.*\..*)\.$/i;

export const isNumber = (token) => token.kind === "number";

export const isText = (token) => token.kind === "text";

/** Without nicknames and remarks in brackets or quotes. */
export const withoutAsides = (text) =>
    text.replace(ASIDE, (aside) => (/^\((?:head |asst\.? )?coach\)$/i.test(aside) ? ",coach" : ""));

// "Sam T" may be an initial and "JUAN DE LA CRUZ" a name, but "Sam Jones T" ends in a position.
function withoutPositions(all) {
    const mixedCase = all.some((word) => word !== word.toUpperCase());
    const leads =
        mixedCase && all.length > 2 && /^(?:[CGTKPS]|DE|NG|TE)$/.test(all[0]) && all[1].length > 1;
    const words = leads ? all.slice(1) : all;
    const inCapitals = words.findIndex((word, at) => at > 0 && /^(?:DE|NG|TE)$/.test(word));
    if (mixedCase && inCapitals > 0) return words.slice(0, inCapitals);
    let end = words.length;
    while (end > 2 && isLooseDetail(words[end - 1])) end -= 1;
    return words.slice(0, end);
}

function kindOf(text) {
    if (STAFF.test(text)) return "staff";
    if (SUFFIX.test(text)) return "suffix";
    if (RELATIVE.test(text)) return "relative";
    return isLooseDetail(text) || SCHOOL.test(text) ? "detail" : "text";
}

function readCell(cell, tokens, cellBreak) {
    const text = withoutAsides(cell.replace(LINK_TARGET, " "))
        .replace(NAME_LABEL, " ")
        .replace(OTHER_LABEL, CUT)
        .replace(JERSEY_LABEL, "#")
        .replace(/\.{2,}/g, " - ")
        .replace(/ and (?=#?\d)/gi, ", ")
        .replace(DETAIL, CUT);
    let after = cellBreak;
    let words = [];

    function endText() {
        if (words.length === 0) return;
        const kept = withoutPositions(words);
        tokens.push({ kind: kindOf(kept.join(" ")), words: kept, after });
        if (kept.length < words.length) tokens.push({ kind: "detail" });
        words = [];
        after = "space";
    }

    for (const [piece, mark, digits, listMark, word] of text.matchAll(PIECE)) {
        if (word) {
            words.push(KEEPS_ITS_DOT.test(word) ? word : word.replace(/\.$/, ""));
            continue;
        }
        endText();
        if (digits) tokens.push({ kind: "number", digits, marked: !!mark, listed: !!listMark });
        if (piece === CUT) tokens.push({ kind: "detail" });
        if (piece === ",") after = "comma";
        else if (digits) after = "space";
        else if (after === "space") after = piece === CUT || /^\s/.test(piece) ? "gap" : "dash";
    }
    endText();
}

/**
 * Cells as one run of tokens. A "number" has `digits`, is `marked` by a # or a label, and is
 * `listed` as in "1." or "1)". A "text" could be a name: it has `words`, and `after` says what came
 * before it. The other kinds are "detail", "suffix", "staff" and "relative".
 */
export function tokensOf(cells, cellBreak = "gap") {
    const tokens = [];
    for (const cell of cells) readCell(cell, tokens, cellBreak);
    return tokens;
}
