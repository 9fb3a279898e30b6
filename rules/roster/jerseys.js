import { commonest } from "./commonest";
import { DOUBTS } from "./rows";
import { isNumber, isText } from "./tokens";

const OLDEST = 18;
const LIGHTEST = 45;
const SHORTEST_LIST = 4;

/** What a column of numbers looks like, going by its values alone. */
export function columnKind(numbers) {
    const values = numbers.map(({ digits }) => Number(digits));
    const low = values.reduce((a, b) => Math.min(a, b));
    const high = values.reduce((a, b) => Math.max(a, b));
    if (numbers.filter(({ marked }) => marked).length * 2 > numbers.length) return "marked";
    if (values.length < 2) return high > 99 ? "weights" : "jerseys";
    if (values.every((value, at) => value === at + 1)) {
        return numbers.every(({ listed }) => listed) ? "list" : "small";
    }
    if (high <= OLDEST && high - low <= 4) {
        return new Set(values).size < values.length ? "grades" : "small";
    }
    if (low >= LIGHTEST) return high > 99 ? "weights" : "large";
    return "jerseys";
}

function soleColumn(kind, { before }, count) {
    if (kind === "list" && count >= SHORTEST_LIST) return { slot: 0, doubt: DOUBTS.listNumber };
    const isOther =
        (kind === "grades" && count >= (before ? 4 : 3)) ||
        (kind === "weights" && !before && count > 1);
    return { slot: 0, doubt: isOther ? DOUBTS.whichNumber : undefined };
}

/** Which of their numbers is the jersey, for lines that all have the same shape. */
function chooseColumn(lines) {
    const [shape] = lines;
    const kinds = shape.numbers.map((_, slot) =>
        columnKind(lines.map(({ numbers }) => numbers[slot])),
    );
    if (kinds.includes("marked")) return { slot: kinds.indexOf("marked") };
    if (kinds.length === 1) return soleColumn(kinds[0], shape, lines.length);

    const slotsOf = (...wanted) => kinds.flatMap((kind, at) => (wanted.includes(kind) ? [at] : []));
    const possible = slotsOf("jerseys", "large", "small");
    const likely = slotsOf("jerseys");
    const leading = possible.filter((slot) => slot < shape.before);
    const guess = leading[0] ?? likely[0] ?? possible[0] ?? 0;

    if (leading.length === 1 && kinds[guess] !== "small") return { slot: guess };
    if (possible.length === 1) {
        // With no column that is plainly jerseys, "Sam 5 82" may be a grade and a weight.
        const mayBeOther = likely.length === 0 && leading.length === 0 && kinds[0] !== "list";
        return { slot: guess, doubt: mayBeOther ? DOUBTS.whichNumber : undefined };
    }
    if (likely.length === 1 && lines.length >= 3) return { slot: likely[0] };
    return { slot: guess, doubt: DOUBTS.whichNumber };
}

function byHeader({ numbers, before }, header) {
    const isLeading = header.slot < header.numbers.before;
    const fits = isLeading
        ? before === header.numbers.before
        : numbers.length - before === header.numbers.after;
    if (header.slot < 0) return {};
    if (!fits) return { slot: 0, doubt: DOUBTS.whichNumber };
    return { slot: isLeading ? header.slot : before + header.slot - header.numbers.before };
}

function shapeOf(entry) {
    const nameAt = entry.tokens.findIndex(isText);
    const numbers = entry.tokens.filter(isNumber);
    const before = entry.tokens.slice(0, nameAt).filter(isNumber).length;
    return { entry, numbers, before, key: `${before} of ${numbers.length}` };
}

/**
 * Maps each entry that has a name and a number to `{ jersey, doubt }`. A # settles it, then the
 * header; otherwise lines of one shape are compared, column by column.
 */
export function chooseJerseys(entries) {
    const lines = entries.map(shapeOf).filter(({ numbers }) => numbers.length > 0);
    const headless = lines.filter(({ entry }) => !entry.header);
    const groups = new Map();
    for (const line of headless) {
        if (!groups.has(line.key)) groups.set(line.key, []);
        groups.get(line.key).push(line);
    }
    const choices = new Map([...groups].map(([key, group]) => [key, chooseColumn(group)]));
    const commonestCount = groups.get(commonest(headless.map(({ key }) => key)))?.length;
    // The fullest shape that is not rare.
    const [usual] = [...groups.values()]
        .filter((group) => group.length * 3 > commonestCount)
        .map(([line]) => line)
        .sort((a, b) => b.numbers.length - a.numbers.length);

    function byNeighbours(line) {
        if (line.numbers.length >= usual.numbers.length) return choices.get(line.key);
        // A line that lacks one of the usual numbers may lack the jersey.
        const choice = choices.get(usual.key);
        const keepsJersey = choice.slot < usual.before && line.before === usual.before;
        return keepsJersey ? choice : { slot: 0, doubt: DOUBTS.whichNumber };
    }

    function choose(line) {
        const marked = line.numbers.filter((number) => number.marked);
        if (marked.length > 0) {
            const doubt = marked.length > 1 ? DOUBTS.whichNumber : undefined;
            return { jersey: marked[0].digits, doubt };
        }
        const { header } = line.entry;
        const { slot, doubt } = header ? byHeader(line, header) : byNeighbours(line);
        return { jersey: line.numbers[slot]?.digits, doubt };
    }

    return new Map(lines.map((line) => [line.entry, choose(line)]));
}
