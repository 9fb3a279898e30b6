/** The value that occurs most often; of several, the one that got there first. */
export function commonest(values) {
    const counts = new Map();
    let best = values[0];
    for (const value of values) {
        counts.set(value, (counts.get(value) ?? 0) + 1);
        if (counts.get(value) > counts.get(best)) best = value;
    }
    return best;
}
