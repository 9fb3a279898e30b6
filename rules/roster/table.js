import { cellsOf } from "./lines";
import { couldBeName, isGarbled, nameFromColumns, readName } from "./names";
import { DOUBTS, rowOf } from "./rows";
import { isText, tokensOf } from "./tokens";
import { RELATIVE, STAFF } from "./vocabulary";

// A spreadsheet keeps the zeros of 00 as '00 or ="00", and may write 12 as 12.0.
const JERSEY_CELL = /^(?:no\.? ?|[#'="* ]{0,3})(\d{1,3})(?:\.0*)?["*]{0,2}$/i;
const COACH_CELL = /^(?:(?:head|asst\.?|assistant|team) )?(?:coach|manager)$/i;

/** A sheet may repeat half of the name in a column of its own, to sort by. */
const isPartOf = (name, part) =>
    name !== part && ` ${name.replaceAll(",", " ")} `.includes(` ${part} `);

function nameIn(cell) {
    const parts = [cell("first"), cell("last")].filter(Boolean);
    if (parts.length === 2 || parts.some((part) => !isPartOf(cell("name"), part))) {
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

    const jersey =
        jerseyAt < 0
            ? tokensOf(cells).find(({ marked }) => marked)?.digits
            : JERSEY_CELL.exec(cells[jerseyAt])?.[1];
    const isAdult =
        STAFF.test(`${cell("role")} ${cell("name")} ${cell("first")}`) ||
        RELATIVE.test(cell("role")) ||
        cells.some((value) => COACH_CELL.test(value));
    return rowOf({ jersey, name, source: text, doubt: isAdult ? DOUBTS.staff : undefined });
}
