import Refusal from "../Refusal";
import { noteChange } from "./changes";

const WHY_NOT = {
    setup: "This game has not started.",
    live: "This game is still live.",
    ended: "This game has ended. Reopen it to make changes.",
    locked: "This game is locked and can't be changed.",
};

export function requireState(game, state) {
    if (game.state !== state) throw new Refusal(WHY_NOT[game.state]);
}

// Repeating a move is harmless, since a button may be hit twice.
function move(game, from, to, finish = (moved) => moved) {
    if (game.state === to) return game;
    requireState(game, from);
    return finish({ ...game, state: to });
}

export const startGame = (game, { at }) =>
    move(game, "setup", "live", (moved) => ({ ...moved, startedAt: at }));

export const endGame = (game) => move(game, "live", "ended");

export const reopenGame = (game, { at }) =>
    move(game, "ended", "live", (moved) => noteChange(moved, { kind: "reopen", at }));

export const lockGame = (game) => move(game, "ended", "locked");
