import { useNotify } from "@/components/dialogs/hooks";
import { playersOutAmong } from "@/rules/game/field";
import { playerLabel } from "@/rules/players";
import { useGame, useStores, useTeams } from "@/stores/hooks";

/**
 * Everything that sets the field of one of `sides` in a tap, each as `{ id, name, marks }`: this
 * game's packages for both teams, then our lineups, then their packages.
 */
export function usePackages(sides) {
    const teamId = useGame((state) => state.game.teamId);
    const packages = useGame((state) => state.game.packages);
    const lineups = useTeams((state) => state.squads[teamId].lineups);
    return [
        ...packages.filter(({ marks }) => marks.ours),
        ...lineups.map(({ id, name, playerIds }) => ({ id, name, marks: { ours: playerIds } })),
        ...packages.filter(({ marks }) => !marks.ours),
    ].filter(({ marks }) => sides.some((side) => marks[side]));
}

/** Returns the way to apply a package, which names any player whom it skips. */
export function useApplyPackage() {
    const stores = useStores();
    const notify = useNotify();
    return function applyPackage({ name, marks }) {
        const { latest, setField } = stores.game.getState();
        setField({ marks });
        const skipped = playersOutAmong(latest, marks);
        if (skipped.length > 0)
            notify(`${name} is on, without ${skipped.map(playerLabel).join(", ")} (out).`);
    };
}
