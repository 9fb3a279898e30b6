import { refinedOffset } from "./clockOffset";

// The host's clock is `truth` ahead, and the heartbeats take `toHost` and `toGuest` to arrive.
const after = (offset, { truth, toHost = 5, toGuest = 5 }) =>
    refinedOffset(offset, truth + toHost, toGuest - truth);

test("a quick exchange corrects an offset that a slow first hello put wrong", () => {
    expect(after(64_000, { truth: 60_000 })).toBe(60_000);
});

test("a stalled heartbeat, either way, leaves a true offset alone", () => {
    expect(after(60_000, { truth: 60_000, toHost: 9000 })).toBe(60_000);
    expect(after(60_000, { truth: 60_000, toGuest: 9000 })).toBe(60_000);
});

test("a clock that is set is followed once both heartbeats have seen it", () => {
    expect(refinedOffset(0, 5 - 3_600_000, 5)).toBe(0);
    expect(refinedOffset(0, 5 + 3_600_000, 5)).toBe(0);
    expect(after(0, { truth: 3_600_000 })).toBe(3_600_000);
});
