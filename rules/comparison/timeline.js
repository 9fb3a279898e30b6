import { inOrderPlayed } from "../game/order";
import { isCounted, wasAdded } from "../game/tally";
import { playersApart } from "./marks";

/** How long one phone may be ahead of the other before that is a difference. */
export const WAIT_MS = 30_000;

/** The reason that Review gives for each change that it makes. */
export const TO_MATCH = "To match the other phone";

// No two plays are snapped this close together.
const REPEAT_MS = 5_000;
const REAL_GAP_MS = 10_000;

/** Whether two taps are further apart than the wait. An added play may have no time. */
export const farApart = (a, b) => a.at !== null && b.at !== null && Math.abs(a.at - b.at) > WAIT_MS;

/** When a play happened, plus `shift`. Null for one that was added without a time. */
export function timeOf(play, shift) {
    const time = wasAdded(play) ? play.placedAt : play.at;
    return time === null ? null : time + shift;
}

/**
 * One phone's record as taps in the order played, with `shift` added to its times.
 *
 * A tap is `{ play, at, nextAt, recalledAt, fresh, early, repeat, previous, place }`. It is `fresh`
 * while its wait runs, `early` if it came before the other phone started, and a `repeat` if it came
 * hard on the last one. `place` is how many counted taps come before it.
 */
export function timelineOf({ plays, fresh, shift, otherStartedAt }) {
    const counted = [];
    const recalled = [];
    for (const play of inOrderPlayed(plays)) {
        const at = timeOf(play, shift);
        const last = counted.at(-1);
        const tap = {
            play,
            at,
            nextAt: null,
            recalledAt: isCounted(play) ? null : play.recalledAt + shift,
            fresh: fresh.has(play.number),
            early: at !== null && at < otherStartedAt,
            repeat: !wasAdded(play) && at - (last?.at ?? -Infinity) < REPEAT_MS,
            previous: last ?? null,
            place: counted.length,
        };
        if (last && isCounted(play)) last.nextAt = at;
        (isCounted(play) ? counted : recalled).push(tap);
    }
    return { counted, recalled };
}

/** Whether `tap` looks like a double tap that is about to be undone, and `other` like a real play. */
export function mayBeUndone(tap, other) {
    const tookItsTime = ({ at, previous }) => previous !== null && at - previous.at >= REAL_GAP_MS;
    return (
        tap.fresh &&
        tap.repeat &&
        playersApart(tap.play, tap.previous.play) === 0 &&
        (tookItsTime(tap.previous) || tookItsTime(other))
    );
}

const sameNumber = (a, b) => a.play.number === b.play.number;

const closeInTime = (a, b) => a.repeat === b.repeat && !farApart(a, b);

const looksAlike = (a, b) => !farApart(a, b) && playersApart(a.play, b.play) === 0;

// A play that was recalled because the other phone lacks it is not one of that phone's plays.
const mayBeOnePlay = (tap, recalled) =>
    recalled.play.recallReason !== TO_MATCH &&
    (sameNumber(tap, recalled) || looksAlike(tap, recalled));

/** Adds `unshared` to both timelines: by place, the recalls that the other phone did not make too. */
export function withUnsharedRecalls(first, second) {
    const left = new Set(second.recalled);
    const takePartner = (tap, fits) => {
        for (const other of left) if (fits(tap, other)) return left.delete(other);
        return false;
    };
    const firstAlone = first.recalled
        .filter((tap) => !takePartner(tap, (a, b) => closeInTime(a, b) && looksAlike(a, b)))
        .filter((tap) => !takePartner(tap, closeInTime))
        .filter((tap) => !takePartner(tap, sameNumber));

    function byPlace(taps) {
        const places = [];
        for (const tap of taps) (places[tap.place] ??= []).push(tap);
        return places;
    }
    return [
        { ...first, unshared: byPlace(firstAlone) },
        { ...second, unshared: byPlace(left) },
    ];
}

/** The plays recalled at `place` of the `other` timeline that could be the counted `tap`. */
export const recalledTwins = (tap, other, place) =>
    other.unshared[place]?.filter((recalled) => mayBeOnePlay(tap, recalled)) ?? [];

/**
 * The same for a fresh `tap` that is past the end of `other`. Its number alone proves nothing here:
 * after a double tap was undone, the other phone's next play takes the recalled number.
 */
export const twinsOfAwaited = (tap, other) =>
    recalledTwins(tap, other, other.counted.length).filter(
        (recalled) => tap.at <= recalled.recalledAt || closeInTime(tap, recalled),
    );
