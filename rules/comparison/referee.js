import { bannerOf } from "./banner";
import { compareRecords } from "./compare";
import { progressOf, THEIR_END } from "./progress";
import { memoOf, recognise, withStanding, withStandings } from "./standing";
import { noteOn, verdictOf } from "./verdict";
import { createWait, waitedBeforeLoading } from "./wait";

/**
 * Follows one paired game on one phone. It holds what a single comparison cannot know: which taps
 * are still being waited for, which banners are up, and which counts were kept. `link` is the
 * pairing store's state, and `now` a time.
 */
export function createReferee({ kept, raised }, { game, link, now }) {
    const wait = createWait();
    const hasWaited = waitedBeforeLoading(link, now);
    wait.see("ours", game.plays, now, hasWaited.ours);
    wait.see("theirs", link.peer.plays, now, hasWaited.theirs);

    const felt = [...raised];
    let peerClock = null;
    let comparison;

    return {
        /** Cheap enough for every tap and heartbeat. Says whether a wait has just ended. */
        observe({ game, link, now }) {
            if (link.link !== "connected") wait.pause();
            else if (link.peerClock !== peerClock)
                wait.hear(link.peerClock + link.clockOffset, now);
            peerClock = link.peerClock;
            wait.see("ours", game.plays, now);
            wait.see("theirs", link.peer.plays, now);

            if (!link.caughtUp) return false;
            return link.peer.ended && game.state !== "live" ? wait.releaseAll() : wait.releaseDue();
        },

        judge({ game, link }) {
            const { peer, caughtUp, clockOffset } = link;
            const records = {
                ours: { plays: game.plays, startedAt: game.startedAt, fresh: wait.fresh.ours },
                theirs: { plays: peer.plays, startedAt: peer.startedAt, fresh: wait.fresh.theirs },
                rosters: game.rosters,
                clockOffset,
                isHost: link.role === "host",
            };
            const found = compareRecords(records, comparison);
            const memory = { kept: kept.map(({ memo }) => memo), raised, caughtUp };
            comparison = { ...found, ...withStandings(found, memory) };
            raised = comparison.raised;

            const { differences, tallies } = comparison;
            const [first] = withStanding(differences, "open");
            const isNewBanner = Boolean(first) && recognise([first], felt).size === 0;
            if (isNewBanner) felt.push(memoOf(first, tallies));
            return {
                differences,
                tallies,
                raised,
                isNewBanner,
                banner: bannerOf(differences, game),
                progress: progressOf(comparison, {
                    game,
                    peer,
                    connected: link.link === "connected",
                }),
                theirEnd: peer.ended ? `${THEIR_END}.` : null,
                verdict: verdictOf(comparison, { game, kept, isCurrent: caughtUp || peer.ended }),
            };
        },

        /** The entry that keeping this phone's count would add to the record. */
        entryFor: (difference, { game, now }) => ({
            at: now,
            memo: memoOf(difference, comparison.tallies),
            note: noteOn(difference, game),
        }),

        keep(entries) {
            kept = [...kept, ...entries];
        },
    };
}
