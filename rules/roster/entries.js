import { headerOf, readHeader, roleOf } from "./header";
import { cellsOf, delimiterOf } from "./lines";
import { DOUBTS } from "./rows";
import { readTableRow } from "./table";
import { tokensOf } from "./tokens";

const MOST_STACKED_HEADINGS = 20;
const STAFF_HEADING = /^(?:coaches|(?:coaching |team )?staff):?$/i;
const YOUNGER_CLASS = /\b(?:so\.|fr\.|soph\b|sophomore|freshman)/i;
const OLDER_CLASS = /\b(?:jr|sr|junior|senior)\b(?!\.? ?(?:jr|sr)\b)\.?/i;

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
export function readEntries(lines) {
    const givesClasses = lines.some(({ text }) => YOUNGER_CLASS.test(text));
    const entries = [];
    let header;
    let underStaff = false;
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
        underStaff = underStaff && !afterBlank && /\d/.test(text);
        const doubt = underStaff ? DOUBTS.staff : undefined;
        entries.push({ row, tokens, header, afterBlank, doubt, source: text });
        // With no colon and no players above it, "Coaches" is an item in a page's menu.
        if (STAFF_HEADING.test(text.trim())) {
            underStaff = text.includes(":") || /\d/.test(lines[at - 1]?.text);
        }
    }
    return entries;
}
