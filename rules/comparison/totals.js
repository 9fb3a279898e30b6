import { SIDES } from "../game/setup";
import { playsNeeded, playsOf } from "../game/tally";

/** Whether a player is short on one phone's count. */
export const isShortOn = (tally, side, roster, player) =>
    playsNeeded(player, roster.minPlays, tally.counts[side]) > 0;

/** For each team, every player's total on each phone, as `{ plays, short }`. */
export const totalsByTeam = (rosters, tallies) =>
    SIDES.map((side) => ({
        side,
        name: rosters[side].name,
        rows: rosters[side].players.map((player) => {
            const [ours, theirs] = SIDES.map((phone) => ({
                plays: playsOf(tallies[phone].counts[side], player.id),
                short: isShortOn(tallies[phone], side, rosters[side], player),
            }));
            return { player, ours, theirs, differs: ours.plays !== theirs.plays };
        }),
    }));
