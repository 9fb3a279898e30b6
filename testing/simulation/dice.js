import { createHash } from "node:crypto";

/** Random choices that depend only on `seed`, which is any text. */
export function diceFor(seed) {
    let state = createHash("sha256").update(seed).digest().readUInt32LE();
    const random = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
    const between = (low, high) => low + Math.floor(random() * (high - low + 1));
    return {
        random,
        between,
        seconds: (low, high) => between(low * 1000, high * 1000),
        chance: (share) => random() < share,
        pick: (options) => options[between(0, options.length - 1)],
    };
}
