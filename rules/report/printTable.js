import { markup } from "./markup";
import { CELL, TABLE_WIDTH } from "./printStyles";

// In points. A block of this height fits under the first page's heading, with room for a bad guess.
const BLOCK_HEIGHT = 600;
const LETTER_WIDTH = CELL.fontSize * 0.47;

function guessHeight({ cells }, widths) {
    const lines = cells.map((cell, index) =>
        Math.ceil((String(cell ?? "").length * LETTER_WIDTH) / (widths[index] - 2 * CELL.inset)),
    );
    return Math.max(...lines) * CELL.lineHeight + 2 * CELL.padding + 1;
}

function inBlocks(rows, widths) {
    const blocks = [];
    let room = 0;
    for (const row of rows) {
        const height = guessHeight(row, widths);
        if (height > room) {
            blocks.push([]);
            room = BLOCK_HEIGHT;
        }
        blocks.at(-1).push(row);
        room -= height;
    }
    return blocks;
}

/**
 * A table for paper, or nothing when it has no rows. iOS prints with WebKit, which does not repeat
 * a table's header on later pages, so a long table is cut into blocks that each fit a page and
 * carry the header themselves.
 *
 * `columns` are `{ title, width, figure }`, with widths in points; the one without takes the rest.
 * `rows` are `{ cells, strong }`. `lead` stays on the same page as the first rows.
 */
export function printTable({ lead, columns, rows }) {
    const spare = columns.reduce((left, { width = 0 }) => left - width, TABLE_WIDTH);
    const widths = columns.map(({ width = spare }) => width);
    const kind = (index) => (columns[index].figure ? "figure" : "words");

    const header = columns.map(({ title }, index) => {
        const share = ((100 * widths[index]) / TABLE_WIDTH).toFixed(1);
        return markup`<th class="${kind(index)}" style="width: ${share}%">${title}</th>`;
    });
    const line = ({ cells, strong }) =>
        markup`<tr class="${strong ? "strong" : "plain"}">${cells.map(
            (cell, index) => markup`<td class="${kind(index)}">${cell}</td>`,
        )}</tr>\n`;

    return inBlocks(rows, widths).map(
        (block, index) => markup`<div class="block">${index === 0 ? lead : null}
            <table><thead><tr>${header}</tr></thead><tbody>${block.map(line)}</tbody></table>
        </div>`,
    );
}
