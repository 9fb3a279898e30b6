import { playsNeeded } from "@/rules/game/tally";

// Selectors of the game store. Each part watches only its own player, so most sit a tap out.

export const isOnField = ({ field }, side, player) => field[side].includes(player.id);

export const needsOf = ({ game, tally }, side, player) =>
    playsNeeded(player, game.rosters[side].minPlays, tally.counts[side]);

export const neediestFirst = ({ short }, side) => short[side].map(({ player }) => player);
