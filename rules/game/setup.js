import { checkInput, gameInput } from "../inputs";
import { inJerseyOrder, isAvailable } from "../players";
import Refusal from "../Refusal";

export const SIDES = ["ours", "theirs"];

/** The sides that have a roster: ours, and theirs once a paired phone has sent it. */
export const sidesOf = ({ rosters }) => SIDES.filter((side) => rosters[side]);

/**
 * A game in setup. It copies what it needs from the team, so that later edits to the team never
 * change it. Games are immutable: a rule returns a new game that shares every untouched part.
 */
export function setUpGame({ id, team, players, at }, input) {
    const { opponent, date, minPlays, paired, attendance } = checkInput(gameInput, input);
    const roster = inJerseyOrder(players).map(({ id, jersey, firstName, lastName }) => {
        const { status = "available", reason = null } = attendance[id] ?? {};
        return { id, jersey, firstName, lastName, status, reason, hasTile: status === "available" };
    });
    if (!roster.some(isAvailable)) throw new Refusal("A game needs at least one available player.");

    const { name, playersPerSide } = team;
    return {
        id,
        teamId: team.id,
        opponent,
        date,
        state: "setup",
        paired,
        createdAt: at,
        startedAt: null,
        quarter: null,
        rosters: { ours: { name, minPlays, playersPerSide, players: roster }, theirs: null },
        field: { ours: [], theirs: [] },
        packages: [],
        plays: [],
        changes: [],
    };
}
