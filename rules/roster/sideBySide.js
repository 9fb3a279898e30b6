import { columnKind } from "./jerseys";
import { DOUBTS } from "./rows";
import { isNumber, isText } from "./tokens";

/** A line's numbers, and the first of each run of texts, as indexes into its tokens. */
function landmarksOf(tokens) {
    const landmarks = [];
    tokens.forEach((token, at) => {
        const continuesText = landmarks.length > 0 && isText(tokens[landmarks.at(-1)]);
        if (isNumber(token) || (isText(token) && !continuesText)) landmarks.push(at);
    });
    return landmarks;
}

/** Cuts "2 Wes 44 Yuri" or "Wes 2 Yuri 44" into players, if the line is one pattern repeated. */
function repeatsOf({ tokens, header }) {
    const landmarks = landmarksOf(tokens);
    const names = landmarks.filter((at) => isText(tokens[at])).length;
    const size = landmarks.length / names;
    const room = header ? header.numbers.before + header.numbers.after : 0;
    if (names < 2 || !Number.isInteger(size) || landmarks.length - names <= room) return undefined;
    const kindAt = (place) => tokens[landmarks[place]].kind;
    if (landmarks.some((_, place) => kindAt(place) !== kindAt(place % size))) return undefined;
    return Array.from({ length: names }, (_, index) =>
        tokens.slice(index > 0 ? landmarks[index * size] : 0, landmarks[(index + 1) * size]),
    );
}

/** In "Wes Archer 44 Yuri Petrov" and "Bring 2 bottles", the number is as close to what follows. */
function isContested({ tokens, header }) {
    const [first, , third] = landmarksOf(tokens).map((at) => tokens[at]);
    return !header && third && isText(first) && isText(third) && third.after === "space";
}

/** Gives each player of a line that holds several an entry of their own. */
export function splitSideBySide(entries) {
    const repeats = entries.map((entry) => entry.tokens && repeatsOf(entry));
    const split = repeats.filter(Boolean);
    const kindOfPart = (part) => columnKind(split.map((parts) => parts[part].find(isNumber)));
    // "12 Sam Jones 5 Oak Ridge" repeats too, but with a grade or a weight in second place.
    const secondIsDetail =
        split.length > 1 &&
        (["grades", "weights"].includes(kindOfPart(1)) ||
            (kindOfPart(1) === "small" && kindOfPart(0) === "jerseys"));

    return entries.flatMap((entry, at) => {
        if (!entry.tokens) return [entry];
        if (!repeats[at] || secondIsDetail) {
            return [isContested(entry) ? { ...entry, doubt: DOUBTS.whichNumber } : entry];
        }
        return repeats[at].map((tokens) => ({ ...entry, tokens }));
    });
}
