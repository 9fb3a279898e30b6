import Papa from "papaparse";

import { INVISIBLE } from "../invisible";

// A spreadsheet quotes a cell that holds a line break.
const QUOTED_CELL = /(?<=^|[,;\t])"(?:[^"]|""){1,500}"(?=[,;\t]|$)/gm;
const MARKUP = /<\/?(?:[abipu]|br|em|li|div|span|strong)(?: [^<>]{0,200})?\/?>|&nbsp;/gi;
const SAYS_SOMETHING = /[\p{L}\p{N}#]/u;
const NUMBER_CELL = /(?:^|,) ?"?#?\d{1,3}(?:\.0)?"? ?(?:,|$)/;

/** The lines that say something, each as `{ text, afterBlank }`. */
export function readLines(text) {
    return text
        .replaceAll("´", "’")
        .normalize("NFKC")
        .replace(INVISIBLE, "")
        .replace(MARKUP, (tag) => (tag.startsWith("&") ? " " : ""))
        .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, "\n")
        .replace(/[^\P{Cc}\t\n]/gu, " ")
        .replace(QUOTED_CELL, (cell) => cell.replaceAll("\n", " "))
        .split("\n")
        .map((line, index, all) => ({ text: line, afterBlank: all[index - 1]?.trim() === "" }))
        .filter((line) => SAYS_SOMETHING.test(line.text));
}

/** What parts the line's cells, if anything. The comma of "12 Jones, Sam" does not. */
export function delimiterOf(text) {
    const plain = ["\t", "|", ";"].find((delimiter) => text.includes(delimiter));
    if (plain) return plain;
    const isCsv = /^"|,"/.test(text) || (text.includes(",") && NUMBER_CELL.test(text));
    return isCsv ? "," : undefined;
}

export function cellsOf(text, delimiter) {
    if (!delimiter) return [text.trim()];
    const { data, errors } = Papa.parse(text, { delimiter, newline: "\n" });
    // A nickname's quotes at the start of a cell are not CSV's.
    const cells = errors.length > 0 ? text.split(delimiter) : data[0];
    return cells.map((cell) => cell.trim());
}
