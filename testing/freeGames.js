import { FREE_GAMES } from "@/rules/allowance";

import { kickOff, runPlays } from "./testApp";

/** Plays and ends the free games, of one snap each, against "Rivals 1", "Rivals 2" and so on. */
export async function spendFreeGames(app, teamId) {
    const { players } = app.teams.getState().squads[teamId];
    for (let number = 1; number <= FREE_GAMES; number += 1) {
        await kickOff(app, teamId, { opponent: `Rivals ${number}` });
        await runPlays(app, players.slice(0, 11));
        await app.game.getState().end();
    }
}
