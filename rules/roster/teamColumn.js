import { isOneName, namePair } from "./names";
import { isNumber } from "./tokens";

// This many lines may all be brothers and sisters.
const MOST_SIBLINGS = 3;

/** The lines with a number and two texts in a row, grouped by the first text. */
function byOpening(entries) {
    const groups = new Map();
    for (const entry of entries) {
        const [opening, next] = entry.tokens?.some(isNumber) ? namePair(entry.tokens) : [];
        if (!next) continue;
        const text = opening.words.join(" ");
        if (!groups.has(text)) groups.set(text, []);
        groups.get(text).push({ opening, next });
    }
    return [...groups.values()];
}

const couldBeTeam = (lines) =>
    lines.length > MOST_SIBLINGS || lines.filter(({ next }) => !isOneName(next)).length > 1;

/** Drops a first column that repeats on nearly every line, as a team's name does and no player's. */
export function withoutTeamColumn(entries) {
    const groups = byOpening(entries);
    const onTeams = groups.filter(couldBeTeam).flat();
    if (onTeams.length * 3 <= groups.flat().length * 2) return entries;
    const teamNames = new Set(onTeams.map(({ opening }) => opening));
    return entries.map((entry) => ({
        ...entry,
        tokens: entry.tokens?.filter((token) => !teamNames.has(token)),
    }));
}
