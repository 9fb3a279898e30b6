import { commonest } from "./commonest";
import { couldBeName } from "./names";
import { DOUBTS } from "./rows";
import { isNumber, isText } from "./tokens";
import { NO_NAME_ALONE } from "./vocabulary";

const isLabel = ({ words }) => words.every((word) => NO_NAME_ALONE.has(word.toLowerCase()));

// Team apps put a player's initials where the photo would be.
const isInitials = ({ source }) => /^\s*[A-Z]{2}\s*$/.test(source);

/** A line's part in a player who is spread over several lines. Undefined if it can have none. */
function partOf(entry) {
    if (!entry.tokens || entry.tokens.some(({ kind }) => kind === "staff")) return undefined;
    const texts = entry.tokens.filter(isText);
    const hasNumber = entry.tokens.some(isNumber);
    if (texts.length === 0) return hasNumber ? "numbers" : "detail";
    if (hasNumber) return undefined;
    if (texts.every(isLabel) || isInitials(entry)) return "detail";
    return couldBeName(texts[0].words) ? "name" : undefined;
}

/** Names with no number between them make a block. `gaps[n]` holds the lines before block n. */
function blocksOf(run) {
    const blocks = [];
    const gaps = [[]];
    for (const line of run) {
        const gap = gaps.at(-1);
        if (line.part !== "name") gap.push(line);
        else if (blocks.length === 0 || gap.some(({ part }) => part === "numbers")) {
            blocks.push([line]);
            gaps.push([]);
        } else blocks.at(-1).push(...gap.splice(0), line);
    }
    return { blocks, gaps };
}

const numberLines = (lines) => lines.filter(({ part }) => part === "numbers");

const nameLines = (lines) => lines.filter(({ part }) => part === "name");

/**
 * Finds the blocks that are players, `from` and `to`, and how many lines of numbers `lead` each.
 * The numbers before the first player and after the last add up to those between two players; a
 * block at either end that spoils the sum is a title or a footer.
 */
function frameOf({ blocks, gaps }, header) {
    const counts = gaps.map((gap) => numberLines(gap).length);
    const last = blocks.length - 1;
    const between = last > 0 ? commonest(counts.slice(1, -1).reverse()) : counts[0] + counts[1];
    const frames = [
        [0, last],
        [1, last],
        [0, last - 1],
    ]
        .map(([from, to]) => ({ from, to, between, lead: counts[from] }))
        .filter(({ from, to, lead }) => from <= to && lead + counts[to + 1] === between);
    const whole = { from: 0, to: last, between, lead: Math.min(counts[0], between) };

    if (frames.length === 0) return { ...whole, doubt: DOUBTS.whoseNumber };
    if (frames.length === 1 || frames[0].to - frames[0].from === last) return frames[0];
    if (header) return frames[header.numbers.before > 0 ? 0 : 1];

    // A name at each end, and numbers between: the player is the one laid out like the others.
    const look = (line, gap) =>
        [line.tokens.find(isText).words.length > 1, line.afterBlank, gap[0]?.part === "detail"]
            .map(Number)
            .join();
    const usual = last > 1 && look(nameLines(blocks[1])[0], gaps[2]);
    const startsWithPlayer = look(blocks[0].at(-1), gaps[1]) === usual;
    const endsWithPlayer = look(blocks[last][0], gaps[last + 1]) === usual;
    if (startsWithPlayer === endsWithPlayer) return { ...frames[0], doubt: DOUBTS.whoseNumber };
    return frames[endsWithPlayer ? 0 : 1];
}

const entryOf = (lines, doubt) => ({
    header: lines[0].header,
    tokens: lines.flatMap(({ tokens }) => tokens),
    source: lines.map(({ source }) => source).join(" "),
    doubt,
});

/** A PDF gives a table column by column: all the numbers, then all the names. */
function joinColumns(run) {
    const names = nameLines(run);
    const lines = run.filter(({ part }) => part !== "detail");
    if (lines.length % names.length > 0 || lines.indexOf(names[0]) % names.length > 0) return run;
    const columns = lines.length / names.length;
    return names.map((_, row) =>
        entryOf(Array.from({ length: columns }, (_, column) => lines[column * names.length + row])),
    );
}

function joinRun(run) {
    const { blocks, gaps } = blocksOf(run);
    if (blocks.length === 0) return run;
    if (blocks.length === 1 && nameLines(run).length > 1 && numberLines(run).length > 1) {
        return joinColumns(run);
    }
    const { from, to, between, lead, doubt } = frameOf({ blocks, gaps }, run[0].header);
    const players = blocks.slice(from, to + 1);
    // The first block may also hold a title, and the last a footer.
    const inner = lead > 0 ? players.slice(0, -1) : players.slice(1);
    const size = commonest(inner.map((block) => nameLines(block).length)) ?? 1;
    const joined = new Map();

    players.forEach((block, index) => {
        const at = from + index;
        const [above, below] = [numberLines(gaps[at]), numberLines(gaps[at + 1])];
        const names = nameLines(block);
        const own = lead > 0 ? names.slice(0, size) : names.slice(-size);
        const lines = [
            ...(lead > 0 ? above.slice(-lead) : []),
            ...own,
            ...(at < to ? below.slice(0, Math.max(0, below.length - lead)) : below),
        ];
        const isIrregular =
            lead > 0
                ? index > 0 && above.length !== between
                : below.length !== between || (index > 0 && names.length !== size);
        lines.forEach((line) => joined.set(line, []));
        joined.set(own[0], entryOf(lines, doubt ?? (isIrregular ? DOUBTS.whoseNumber : undefined)));
    });
    return run.flatMap((line) => joined.get(line) ?? line);
}

/** Joins the lines of each player whom a web page or an app gives as one cell a line. */
export function joinStacked(entries) {
    const runs = [];
    for (const entry of entries) {
        const part = partOf(entry);
        const previous = runs.at(-1)?.at(-1);
        const continues = part && previous?.part && previous.header === entry.header;
        if (continues) runs.at(-1).push({ ...entry, part });
        else runs.push([{ ...entry, part }]);
    }
    return runs.flatMap((run) => (numberLines(run).length > 0 ? joinRun(run) : run));
}
