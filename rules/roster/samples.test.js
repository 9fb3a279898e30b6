import { readFileSync } from "node:fs";
import path from "node:path";

import Papa from "papaparse";

import { includedPlayers } from "@/testing/rosters";

import expected from "./fixtures/expected.json";

const eachLine = (change) => (text) => text.split("\n").map(change).join("\n");

const delimitedBy = (delimiter, options) => (text) => {
    const own = ["\t", "|"].find((mark) => text.includes(mark)) ?? (/^Role,/.test(text) && ",");
    if (!own) return text;
    const cells = Papa.parse(text, { delimiter: own }).data.map((row) => row.map((c) => c.trim()));
    return Papa.unparse(cells, { delimiter, ...options });
};

const SPELLINGS = {
    "as it is": (text) => text,
    "with Windows line ends and a byte order mark": (text) =>
        `\ufeff${text.replaceAll("\n", "\r\n")}`,
    "with old Mac line ends": (text) => text.replaceAll("\n", "\r"),
    "with empty rows": (text) => text.replaceAll("\n", "\n\n"),
    "under a title": (text) => `Riverside Hawks Roster\nFall 2026\n\n${text}`,
    "with no-break spaces": (text) => text.replaceAll(" ", "\u00a0"),
    "with decomposed accents": (text) => text.normalize("NFD"),
    "with spaces around each line": eachLine((line) => `  ${line} `),
    "in capitals": (text) => text.toUpperCase(),
    "in small letters": (text) => text.toLowerCase(),
    "with commas": delimitedBy(","),
    "with every cell quoted": delimitedBy(",", { quotes: true }),
    "with semicolons": delimitedBy(";"),
    "with tabs": delimitedBy("\t"),
    "with bars": delimitedBy("|"),
};

const inAnyOrder = (players) => players.map((player) => player.toLowerCase()).sort();

describe.each(Object.entries(expected))("%s", (file, rows) => {
    const text = readFileSync(path.join(__dirname, "fixtures", file), "utf8");
    const players = rows.map((row) => row.join(" "));

    test("keeps each name as written", () => {
        expect(includedPlayers(text).sort()).toEqual([...players].sort());
    });

    test.each(Object.entries(SPELLINGS))("gives its players %s", (_, respell) => {
        expect(inAnyOrder(includedPlayers(respell(text)))).toEqual(inAnyOrder(players));
    });
});
