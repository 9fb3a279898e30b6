import { SIDES } from "../game/setup";
import { playsNeeded, playsOf } from "../game/tally";

/** Whether a player is short on one phone's count. */
export const isShortOn = (tally, side, roster, player) =>
    playsNeeded(player, roster.minPlays, tally.counts[side]) > 0;

/** For each team, every player's total on each phone, as `{ plays, needs }`. */
export const totalsByTeam = (rosters, tallies) =>
    SIDES.map((side) => ({
        side,
        name: rosters[side].name,
        rows: rosters[side].players.map((player) => {
            const [ours, theirs] = SIDES.map((phone) => ({
                plays: playsOf(tallies[phone].counts[side], player.id),
                needs: playsNeeded(player, rosters[side].minPlays, tallies[phone].counts[side]),
            }));
            return { player, ours, theirs, differs: ours.plays !== theirs.plays };
        }),
    }));
