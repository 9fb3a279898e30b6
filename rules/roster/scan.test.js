import { includedPlayers } from "@/testing/rosters";
import { scanOf } from "@/testing/scans";
import { inventPlayers } from "@/testing/testApp";

import { fullName } from "../players";
import { textOfScan } from "./scan";

const CELLS = inventPlayers(20).map((player) => [player.jersey, fullName(player)]);
const PLAYERS = CELLS.map((cells) => cells.join(" ")).sort();

const TABLES = {
    "numbers and names": CELLS,
    "a header, positions and grades": [
        ["Grade", "Name", "Pos", "Jersey"],
        ...CELLS.map(([jersey, name], row) => [String(5 + (row % 2)), name, "RB", jersey]),
    ],
    "two printed columns": CELLS.slice(0, 11).map((cells, row) => [
        ...cells,
        ...(CELLS[row + 11] ?? []),
    ]),
};

const GEOMETRIES = [
    ["frame", "cornerPoints", "elements"],
    ["frame", "elements"],
    ["cornerPoints"],
    ["frame"],
];

const playersIn = (scan) => includedPlayers(textOfScan(scan)).sort();

describe.each(Object.entries(TABLES))("%s", (_, table) => {
    test.each([0, 2, -4, 7, 90, -90, 93, -87])("turned by %d degrees", (degrees) => {
        for (const keep of GEOMETRIES) {
            expect([keep, playersIn(scanOf(table, { degrees, keep }))]).toEqual([keep, PLAYERS]);
        }
    });

    test("upside down", () => {
        expect(playersIn(scanOf(table, { degrees: 180 }))).toEqual(PLAYERS);
    });
});

test("lines with no frame take their place from their block", () => {
    const scan = scanOf(CELLS, { degrees: 3 });
    scan.blocks[0].lines = scan.blocks[0].lines.map(({ text }) => ({ text, elements: [] }));
    expect(playersIn(scan)).toEqual(PLAYERS);
});

test("with no frames at all, columns of equal length are paired", () => {
    expect(playersIn(scanOf(CELLS, { keep: [] }))).toEqual(PLAYERS);
});

test("a number that was missed shifts no other, with frames or without", () => {
    const table = CELLS.map(([jersey, name]) => [jersey === "5" ? "" : jersey, name]);
    expect(playersIn(scanOf(table))).toEqual(PLAYERS.filter((player) => !player.startsWith("5 ")));
    expect(playersIn(scanOf(table, { keep: [] }))).toEqual([]);
});

test("a picture with no text gives none", () => {
    expect(textOfScan({ text: "", blocks: [] })).toBe("");
});
