import { Buffer } from "node:buffer";

import * as fc from "fast-check";

import { lineReader } from "./lines";

function linesOf(chunks) {
    const lines = [];
    chunks.forEach(lineReader((line) => lines.push(line)));
    return lines;
}

test("lines come out whole wherever the bytes are cut, also inside a character", () => {
    const line = fc.string({ unit: "grapheme" }).filter((text) => !text.includes("\n"));
    const property = fc.property(fc.array(line), fc.array(fc.nat()), (lines, places) => {
        const bytes = Buffer.from(lines.map((text) => `${text}\n`).join(""));
        const cuts = places.map((place) => place % (bytes.length + 1)).sort((a, b) => a - b);
        const chunks = [0, ...cuts].map((start, index) => bytes.subarray(start, cuts[index]));
        expect(linesOf(chunks)).toEqual(lines);
    });
    fc.assert(property, { seed: 5 });
});

test("the limit is 64 KB of bytes, and is met before the line ends", () => {
    const full = Buffer.from("é".repeat(32 * 1024));
    expect(linesOf([full, Buffer.from("\n"), full, Buffer.from("\n")])).toHaveLength(2);
    expect(() => linesOf([full, Buffer.from("x")])).toThrow("more than it can carry");
});
