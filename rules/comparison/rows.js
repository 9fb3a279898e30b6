import { playersApart } from "./marks";
import { farApart } from "./timeline";

// A row is `{ a, b }`: a counted tap from each phone, or from one phone with null for the other.

export const isPair = ({ a, b }) => a !== null && b !== null;

export const soleTap = ({ a, b }) => a ?? b;

export const isLate = (row) => isPair(row) && farApart(row.a, row.b);

export const isMismatch = (row) => isPair(row) && playersApart(row.a.play, row.b.play) > 0;

export const laterTap = ({ a, b }) => (a.at > b.at ? a : b);

/** Whether the phone that tapped first had tapped again before the other phone tapped at all. */
export function isOvertaken(a, b) {
    const { nextAt } = a.at > b.at ? b : a;
    return nextAt !== null && nextAt < Math.max(a.at, b.at);
}

/** First with first, second with second, whatever their times. */
export const pairInOrder = (first, second) =>
    Array.from({ length: Math.max(first.length, second.length) }, (_, index) => ({
        a: first[index] ?? null,
        b: second[index] ?? null,
    }));

/** Whether the other phone may still tap each play that these rows leave without a partner. */
export const leftoversAreFresh = (rows) => rows.every((row) => isPair(row) || soleTap(row).fresh);
