import { readEntries } from "./entries";
import { chooseJerseys } from "./jerseys";
import { readLines } from "./lines";
import { couldBeName, isOneName, namePair, otherNames, readName } from "./names";
import { DOUBTS, rowOf } from "./rows";
import { splitSideBySide } from "./sideBySide";
import { joinStacked } from "./stacked";
import { withoutTeamColumn } from "./teamColumn";
import { isNumber, isText } from "./tokens";

function isAdult(tokens) {
    const nameAt = tokens.findIndex(isText);
    return tokens.some(({ kind, words }, at) =>
        at < nameAt
            ? kind === "staff" || kind === "relative"
            : kind === "staff" && words.length < 3,
    );
}

function hasName({ tokens }) {
    const words = tokens?.find(isText)?.words;
    return Boolean(words) && couldBeName(words);
}

const hasFullName = ({ tokens }) => {
    const [one, other] = namePair(tokens);
    return Boolean(other) || one.words.length > 1;
};

const endsInBareNumber = ({ tokens }) =>
    tokens.findIndex(isText) < tokens.findIndex(isNumber) && !tokens.some(({ marked }) => marked);

/** What the text as a whole shows about its lines. `players` have both a name and a number. */
function styleOf(entries, players) {
    const pairs = players.map(({ tokens }) => namePair(tokens));
    const fullyNamed = players.filter(hasFullName);
    return {
        tables: new Set(entries.filter(({ row }) => row?.include).map(({ header }) => header)),
        twoPartNames:
            pairs.filter(([one, other]) => other && isOneName(one)).length * 2 >= pairs.length,
        scoresStandOut: fullyNamed.length > 1 && !fullyNamed.some(endsInBareNumber),
    };
}

/** Whether a line is the page around the roster: a score such as "Hawks 21", a menu or a footer. */
function isOutsideRoster(entry, { tables, scoresStandOut }) {
    const { header, source, tokens } = entry;
    if (scoresStandOut && endsInBareNumber(entry) && !hasFullName(entry)) return true;
    if (tables.size === 0 || tokens.some(({ marked }) => marked)) return false;
    if (!header) return true;
    return tables.has(header) && header.roles.length > 2 && !source.includes(header.delimiter);
}

function rowsOf(entry, choice, style) {
    const { row, tokens, source, header } = entry;
    if (row) return [row];
    if (!hasName(entry)) return [rowOf({ source })];

    const surnameFirst = header?.surnameFirst;
    const twoPartNames = style.twoPartNames || surnameFirst !== undefined;
    const outside = choice && isOutsideRoster(entry, style) ? DOUBTS.outsideRoster : undefined;
    return [
        rowOf({
            jersey: choice?.jersey,
            name: readName(tokens, { twoPartNames, surnameFirst }),
            source,
            doubt: isAdult(tokens) ? DOUBTS.staff : (entry.doubt ?? choice?.doubt ?? outside),
        }),
        ...otherNames(tokens, { twoPartNames }).map((name) => rowOf({ name, source })),
    ];
}

/**
 * Reads a roster from any text, and never throws. Each row has `jersey`, `firstName`, `lastName`,
 * `include` and its `source` line. One that may be a player but is not included says why in `doubt`.
 */
export function parseRoster(text) {
    const entries = withoutTeamColumn(splitSideBySide(joinStacked(readEntries(readLines(text)))));
    const jerseys = chooseJerseys(entries.filter(hasName));
    const style = styleOf(entries, [...jerseys.keys()]);
    return entries.flatMap((entry) => rowsOf(entry, jerseys.get(entry), style));
}
