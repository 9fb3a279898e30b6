import { lastPlayed } from "./order";

/**
 * Appends to the game's trail of changes after kickoff.
 *
 * | kind    | names      | before and after                         |
 * | ------- | ---------- | ---------------------------------------- |
 * | recall  | playNumber |                                          |
 * | recount | playNumber | before: { recallReason, recalledAt }     |
 * | correct | playNumber | the play's marks                         |
 * | add     | playNumber | after: the play's marks                  |
 * | status  | playerId   | { status, reason }                       |
 * | rename  | playerId   | { jersey, firstName, lastName }          |
 * | arrive  | playerId   | after: { jersey, firstName, lastName }   |
 * | minimum |            | the number                               |
 * | reopen  |            |                                          |
 */
export function noteChange(game, details) {
    const { kind, at, playNumber = null, playerId = null } = details;
    const { reason = null, before = null, after = null } = details;
    const afterPlay = lastPlayed(game.plays)?.number ?? 0;
    const change = { kind, at, afterPlay, playNumber, playerId, reason, before, after };
    return { ...game, changes: [...game.changes, change] };
}
