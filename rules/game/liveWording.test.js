import { clockSince } from "./liveWording";

test.each([
    [-5000, "0:00"],
    [18_999, "0:18"],
    [60_000, "1:00"],
    [3_599_999, "59:59"],
    [3_600_000, "1 h"],
    [50 * 3_600_000, "50 h"],
])("%d ms after a play, its clock reads %s", (elapsed, words) => {
    expect(clockSince(1e12, 1e12 + elapsed)).toBe(words);
});
