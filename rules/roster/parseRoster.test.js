import * as fc from "fast-check";

import { includedPlayers } from "@/testing/rosters";
import { inventPlayers } from "@/testing/testApp";

import { playerInput } from "../inputs";
import { fullName } from "../players";
import { parseRoster } from "./parseRoster";

const SCRAPS = `12 7 00 #4 1. 5 128 Sam Lee Jones Jr. So. QB T Coach Name Jersey First Last Grade #
    Role " ( ) - 5'3" 555-010-0142 李明 Coaches: and Page`.split(/\s+/);
const BREAKS = [" ", "  ", "\n", "\n", "\r\n", "\t", ",", ", ", ";", "|", ""];

const rosterLikeText = fc
    .array(fc.tuple(fc.constantFrom(...SCRAPS), fc.constantFrom(...BREAKS)), {
        maxLength: 40,
        size: "max",
    })
    .map((pairs) => pairs.flat().join(""));

test("the parser never throws, and includes only valid players", () => {
    fc.assert(
        fc.property(
            fc.oneof(fc.string({ unit: "binary" }), fc.string(), rosterLikeText),
            (text) => {
                for (const row of parseRoster(text)) {
                    expect([row.jersey, row.firstName, row.lastName]).toEqual(
                        Array(3).fill(expect.any(String)),
                    );
                    if (row.include) expect(playerInput.safeParse(row).success).toBe(true);
                }
            },
        ),
        { seed: 1, numRuns: 1500 },
    );
});

const COLUMNS = {
    Jersey: (player) => player.jersey,
    Name: fullName,
    Grade: (_, row) => 4 + (row % 2),
    Age: (_, row) => 9 + (row % 3),
    Weight: (_, row) => 70 + ((row * 17) % 60),
    Pos: (_, row) => ["QB", "WR/CB", "C", "DE"][row % 4],
    Phone: (_, row) => `555-010-01${10 + row}`,
    DOB: (_, row) => `3/${1 + row}/2016`,
};

const tables = fc.record({
    players: fc.shuffledSubarray(inventPlayers(25), { minLength: 6 }),
    headings: fc
        .shuffledSubarray(Object.keys(COLUMNS))
        .filter((some) => some.includes("Jersey") && some.includes("Name")),
    separator: fc.constantFrom("\t", ",", ", ", ";", " | ", " ", "    ", "\n"),
    hasHeader: fc.boolean(),
});

test("a table gives every player under a header, and never a wrong one without", () => {
    fc.assert(
        fc.property(tables, ({ players, headings, separator, hasHeader }) => {
            const rows = players.map((player, row) =>
                headings.map((name) => COLUMNS[name](player, row)),
            );
            const text = [...(hasHeader ? [headings] : []), ...rows]
                .map((row) => row.join(separator))
                .join("\n");
            const all = players.map((player) => `${player.jersey} ${fullName(player)}`);

            if (hasHeader) expect(includedPlayers(text)).toEqual(all);
            else expect(all).toEqual(expect.arrayContaining(includedPlayers(text)));
            expect(parseRoster(text).map(fullName)).toEqual(
                expect.arrayContaining(players.map(fullName)),
            );
        }),
        { seed: 1, numRuns: 300 },
    );
});
