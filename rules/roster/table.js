import { cellsOf } from "./lines";
import { couldBeName, isGarbled, nameFromColumns, readName } from "./names";
import { DOUBTS, rowOf } from "./rows";
import { isNumber, isText, tokensOf } from "./tokens";
import { RELATIVE, STAFF } from "./vocabulary";

const COACH_CELL = /^(?:(?:head|asst\.?|assistant|team) )?(?:coach|manager)$/i;

function nameIn(cell) {
    if (cell("first") || cell("last")) {
        const given = cell("first") || cell("name");
        return nameFromColumns(given, cell("last"), cell("suffix"));
    }
    const tokens = tokensOf([cell("name")]);
    return tokens.some(isText) ? readName(tokens, { twoPartNames: true }) : undefined;
}

/** The row of a line whose cells line up with the header's. Undefined for any other line. */
export function readTableRow(text, { roles, delimiter, jerseyAt }) {
    if (!delimiter) return undefined;
    const cells = cellsOf(text, delimiter);
    const overflows = cells.slice(roles.length).some(Boolean);
    if (overflows || cells.length <= roles.findLastIndex(Boolean)) return undefined;

    const cell = (role) => cells[roles.indexOf(role)] ?? "";
    const name = nameIn(cell);
    if (!name) return undefined;
    // Under a heading that says so, one word that could be a name is enough.
    const words = `${name.firstName} ${name.lastName}`.trim().split(" ");
    if (words.some(isGarbled) || !words.some((word) => couldBeName([word]))) {
        return rowOf({ source: text });
    }

    const numbers =
        jerseyAt < 0
            ? tokensOf(cells).filter(({ marked }) => marked)
            : tokensOf([cells[jerseyAt]]).filter(isNumber);
    const isAdult =
        STAFF.test(`${cell("role")} ${cell("name")} ${cell("first")}`) ||
        RELATIVE.test(cell("role")) ||
        cells.some((value) => COACH_CELL.test(value));
    return rowOf({
        jersey: numbers[0]?.digits,
        name,
        source: text,
        doubt: isAdult ? DOUBTS.staff : numbers.length > 1 ? DOUBTS.whichNumber : undefined,
    });
}
