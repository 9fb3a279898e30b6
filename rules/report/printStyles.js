import { markup } from "./markup";

/** In points, on a Letter page of 612 by 792. */
export const PAGE_MARGIN = 30;
export const TABLE_WIDTH = 612 - 2 * PAGE_MARGIN;
export const CELL = { fontSize: 8, lineHeight: 9, padding: 1.5, inset: 3 };

/**
 * Black on white with no fills, so that nothing is lost on a photocopy. `stem`, the file's name,
 * goes at the foot of each page, so that a loose sheet can be traced to its game.
 */
export const printStyles = (stem) => markup`
    @page {
        size: letter;
        margin: ${PAGE_MARGIN}pt;
        @bottom-center {
            content: "${stem}, page " counter(page) " of " counter(pages);
            font: 7pt Helvetica, Arial, sans-serif;
            vertical-align: top;
        }
    }
    * { box-sizing: border-box; margin: 0; }
    body {
        font: 9pt/11pt Helvetica, Arial, sans-serif;
        color: black;
        background: white;
        overflow-wrap: anywhere;
        -webkit-text-size-adjust: 100%;
    }
    header { display: flex; align-items: baseline; justify-content: space-between; }
    header p { flex: none; padding-left: 12pt; font-weight: bold; }
    h1 { font-size: 16pt; line-height: 19pt; }
    h2 { margin: 6pt 0 1pt; font-size: 9pt; break-after: avoid; }
    .facts span { margin-right: 14pt; white-space: nowrap; }
    .verdict { margin: 4pt 0; padding: 3pt 6pt; border: 1.5pt solid; font-size: 10pt; line-height: 12pt; }
    .block { break-inside: avoid; }
    table { width: 100%; border-collapse: collapse; table-layout: fixed; }
    th, td {
        padding: ${CELL.padding}pt ${CELL.inset}pt;
        border-bottom: 0.5pt solid;
        font-size: ${CELL.fontSize}pt;
        line-height: ${CELL.lineHeight}pt;
        text-align: left;
        vertical-align: top;
    }
    th { border-bottom-width: 1.5pt; }
    tr { break-inside: avoid; }
    .figure { text-align: right; padding-right: 6pt; }
    .strong td { font-weight: bold; }
    .signatures { display: flex; justify-content: space-between; break-before: avoid; break-inside: avoid; }
    .signatures p { width: 48%; margin-top: 28pt; border-top: 0.75pt solid; font-size: 8pt; }
`;
