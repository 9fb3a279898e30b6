import { MAX_PLAYERS } from "@/rules/inputs";

import { Breach } from "./problems";

/** The other phone's record. `keys` holds every player that any of its rosters has listed. */
export const EMPTY_RECORD = { seq: 0, roster: null, keys: new Set(), plays: [] };

function withPlay(record, play) {
    const plays = [...record.plays];
    plays[play.number - 1] = play;
    return { plays };
}

const CHANGES = {
    roster(record, { players, ...team }) {
        const listed = players.map(({ key, playing, ...player }) => ({
            id: key,
            ...player,
            status: playing ? "available" : "absent",
        }));
        return {
            roster: { ...team, players: listed },
            keys: new Set([...record.keys, ...listed.map(({ id }) => id)]),
        };
    },
    play: (record, { marks, ...play }) =>
        withPlay(record, {
            ...play,
            marks: { ours: marks.theirs, theirs: marks.ours },
            status: "counted",
            recallReason: null,
            recalledAt: null,
        }),
    recall: (record, { number, at, reason }) =>
        withPlay(record, {
            ...record.plays[number - 1],
            status: "recalled",
            recallReason: reason,
            recalledAt: at,
        }),
};

export const withMessage = (record, { type, seq, payload }) => ({
    ...record,
    seq,
    ...CHANGES[type](record, payload),
});

function fits(record, { type, payload }, ourPlayers) {
    if (type === "roster") return true;
    if (type === "recall") return payload.number <= record.plays.length;
    const ourKeys = new Set(ourPlayers.map(({ id }) => id));
    return (
        payload.number <= record.plays.length + 1 &&
        (payload.addedAfter ?? 0) < payload.number &&
        payload.marks.ours.every((key) => record.keys.has(key)) &&
        payload.marks.theirs.every((key) => ourKeys.has(key))
    );
}

/** As `withMessage`, for one just off the wire: it must name only plays and players that exist. */
export function withNewMessage(record, message, ourPlayers) {
    if (!fits(record, message, ourPlayers)) throw new Breach("malformed");
    const next = withMessage(record, message);
    if (next.keys.size > MAX_PLAYERS) throw new Breach("limit");
    return next;
}

/** Whether a game's copy of the opponent's roster already says all that `roster` does. */
export function holdsRoster(copy, { players, ...team }) {
    const holds = (whole, part) => Object.keys(part).every((name) => whole?.[name] === part[name]);
    const copies = new Map(copy?.players.map((player) => [player.id, player]));
    return holds(copy, team) && players.every((player) => holds(copies.get(player.id), player));
}
