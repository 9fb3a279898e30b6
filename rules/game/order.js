import { isCounted, lastCountedPlay, wasAdded } from "./tally";

/** An added play has the last number, but belongs after the play that it followed. */
export function inOrderPlayed(plays) {
    const ordered = plays.filter((play) => !wasAdded(play));
    for (const play of plays.filter(wasAdded)) {
        const goesFirst = (other) =>
            other && wasAdded(other) && other.placedAt <= (play.placedAt ?? Infinity);
        let index = ordered.findIndex(({ number }) => number === play.addedAfter) + 1;
        while (goesFirst(ordered[index])) index += 1;
        ordered.splice(index, 0, play);
    }
    return ordered;
}

/** The counted play that happened last, or null: not one that was added to an earlier drive. */
export function lastPlayed(plays) {
    const newest = lastCountedPlay(plays);
    return newest && wasAdded(newest) ? inOrderPlayed(plays).findLast(isCounted) : newest;
}
