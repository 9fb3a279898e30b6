import { useCallback } from "react";

import Loaded from "@/components/base/Loaded";
import { useTeams } from "@/stores/hooks";

/** Reads a team afresh whenever its screen comes to the front, for `children({ team, players, lineups })`. */
export default function OpenTeam({ teamId, title, children }) {
    const open = useTeams((state) => state.open);
    const team = useTeams((state) => state.teams.find(({ id }) => id === teamId));
    const squad = useTeams((state) => state.squads[teamId]);
    const load = useCallback(() => open(teamId), [open, teamId]);
    const ready = Boolean(team && squad);
    return (
        <Loaded title={title} load={load} ready={ready}>
            {ready && children({ team, ...squad })}
        </Loaded>
    );
}
