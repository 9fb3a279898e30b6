import { commonest } from "./commonest";
import { headerOf, readHeader, roleOf } from "./header";
import { chooseJerseys } from "./jerseys";
import { cellsOf, delimiterOf, readLines } from "./lines";
import { couldBeName, isOneName, namePair, readName } from "./names";
import { DOUBTS, rowOf } from "./rows";
import { splitSideBySide } from "./sideBySide";
import { joinStacked } from "./stacked";
import { readTableRow } from "./table";
import { isNumber, isText, tokensOf } from "./tokens";

const MOST_STACKED_HEADINGS = 20;
const YOUNGER_CLASS = /\b(?:so\.|fr\.|soph\b|sophomore|freshman)/i;
const OLDER_CLASS = /\b(?:jr|sr|junior|senior)\b\.?(?! ?(?:jr|sr)\b)/i;

/** On a roster that gives school years, "Jr." is one, unless the line has another. */
function withoutClass(text) {
    const isNameAlone = !/\d/.test(text) && text.trim().search(OLDER_CLASS) > 0;
    return isNameAlone || YOUNGER_CLASS.test(text) ? text : text.replace(OLDER_CLASS, "So.");
}

function tokensOfLine(text) {
    const delimiter = delimiterOf(text);
    // "Jones, Sam, 12" is how people write a surname first; "Sam,Jones,12" is a spreadsheet's.
    const isTyped = delimiter === "," && /^[^\d,]+, /.test(text);
    return tokensOf(cellsOf(text, delimiter), isTyped ? "comma" : "cell");
}

/** The roles of the lines from `start` on that are each one heading. */
function stackedRoles(lines, start) {
    const roles = [];
    for (const { text } of lines.slice(start, start + MOST_STACKED_HEADINGS)) {
        const role = text.length < 40 && roleOf(text);
        if (!role) break;
        roles.push(role);
    }
    return roles;
}

/** Each line but the headers, as a table's finished `row` or as `tokens` still to be understood. */
function readEntries(lines) {
    const givesClasses = lines.some(({ text }) => YOUNGER_CLASS.test(text));
    const entries = [];
    let header;
    for (let at = 0; at < lines.length; at += 1) {
        const { text, afterBlank } = lines[at];
        const roles = stackedRoles(lines, at);
        const found = headerOf(roles) ?? readHeader(text);
        if (found) {
            header = found;
            at += Math.max(0, roles.length - 1);
            continue;
        }
        const row = header && readTableRow(text, header);
        const tokens = row ? undefined : tokensOfLine(givesClasses ? withoutClass(text) : text);
        entries.push({ row, tokens, header, afterBlank, source: text });
    }
    return entries;
}

/** Drops a first column that says the same on every line, such as the team's name. */
function withoutConstantColumn(entries) {
    const opening = ({ tokens }) => {
        const [one, other] = tokens?.some(isNumber) ? namePair(tokens) : [];
        return other && !isOneName(other) ? one.words.join(" ") : undefined;
    };
    const openings = entries.map(opening);
    const usual = commonest(openings.filter(Boolean));
    if (!usual || openings.filter((text) => text === usual).length < 2) return entries;
    return entries.map((entry, at) => {
        if (openings[at] !== usual) return entry;
        const first = entry.tokens.find(isText);
        return { ...entry, tokens: entry.tokens.filter((token) => token !== first) };
    });
}

function isAdult(tokens) {
    const nameAt = tokens.findIndex(isText);
    return tokens.some(({ kind, words }, at) =>
        at < nameAt
            ? kind === "staff" || kind === "relative"
            : kind === "staff" && (words.length < 3 || nameAt < 0),
    );
}

/** Beside a table, text with no cells is the page around it: a menu, a score or a footer. */
function isOutsideTable({ header, source, part, tokens }, tables) {
    if (tables.size === 0 || tokens.some(({ marked }) => marked)) return false;
    if (!header) return true;
    const isWide = tables.has(header) && header.roles.length > 2;
    return isWide && !part && !source.includes(header.delimiter);
}

/**
 * Reads a roster from any text, and never throws. Each row has `jersey`, `firstName`, `lastName`,
 * `include` and its `source` line. One that may be a player but is not included says why in `doubt`.
 */
export function parseRoster(text) {
    const entries = withoutConstantColumn(
        splitSideBySide(joinStacked(readEntries(readLines(text)))),
    );
    const tables = new Set(entries.filter(({ row }) => row?.include).map(({ header }) => header));
    const named = entries.filter(({ tokens }) => {
        const words = tokens?.find(isText)?.words;
        return words && couldBeName(words);
    });
    const jerseys = chooseJerseys(named.filter(({ isLeftover }) => !isLeftover));
    const pairs = [...jerseys.keys()].map(({ tokens }) => namePair(tokens));
    const twoPartNames =
        pairs.filter(([one, other]) => other && isOneName(one)).length * 2 >= pairs.length;

    function readEntry(entry) {
        const { tokens, source, header } = entry;
        const words = tokens.find(isText)?.words;
        if (!words || !couldBeName(words)) return rowOf({ source });
        const choice = jerseys.get(entry);
        const surnameFirst = header?.surnameFirst;
        const outside = choice && isOutsideTable(entry, tables) ? DOUBTS.outsideTable : undefined;
        return rowOf({
            jersey: choice?.jersey,
            name: readName(tokens, {
                twoPartNames: twoPartNames || surnameFirst !== undefined,
                surnameFirst,
            }),
            source,
            doubt: isAdult(tokens) ? DOUBTS.staff : (entry.doubt ?? choice?.doubt ?? outside),
        });
    }

    return entries.map((entry) => entry.row ?? readEntry(entry));
}
