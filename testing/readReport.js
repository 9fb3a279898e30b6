import Papa from "papaparse";

/** An exported CSV as `{ Players, [section title]: rows }`, each row an object by column. */
export function readCsv(text) {
    const { data, errors } = Papa.parse(text, { delimiter: "," });
    if (errors.length > 0) throw new Error(errors[0].message);

    const blocks = [[["Players"]]];
    for (const row of data.slice(0, -1)) {
        if (row.join("") === "") blocks.push([]);
        else blocks.at(-1).push(row);
    }
    return Object.fromEntries(
        blocks.map(([[title], columns, ...rows]) => [
            title,
            rows.map((row) => Object.fromEntries(columns.map((name, at) => [name, row[at]]))),
        ]),
    );
}

/** The cells of every table row of a printed report, still escaped. */
export const readHtmlRows = (html) =>
    [...html.matchAll(/<tr class.*?<\/tr>/gs)].map(([row]) =>
        [...row.matchAll(/<td.*?>(.*?)<\/td>/gs)].map(([, cell]) => cell),
    );
