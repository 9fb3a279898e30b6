import { useDialogs } from "@/components/dialogs/hooks";
import AttendanceSheet from "@/components/roster/AttendanceSheet";
import PlayerSheet from "@/components/roster/PlayerSheet";
import { useStores } from "@/stores/hooks";

import MinimumSheet from "./MinimumSheet";

/** Opens the sheets that change the open game's roster. */
export default function useRosterSheets() {
    const { openSheet } = useDialogs();
    const { setStatus, rename, addLateArrival, setMinimum } = useStores().game.getState();

    const fixPlayer = (player) =>
        openSheet(PlayerSheet, {
            title: "Fix number or name",
            note: "This changes only this game, and is listed in its record.",
            player,
            onSave: (edits) => rename({ playerId: player.id, ...edits }),
        });

    return {
        changeMinimum: (minPlays) => openSheet(MinimumSheet, { minPlays, onSave: setMinimum }),

        changeStatus: (player) =>
            openSheet(AttendanceSheet, {
                player,
                onSave: (attendance) => setStatus({ playerId: player.id, ...attendance }),
                onFix: () => fixPlayer(player),
            }),

        /** `teamPlayer` is given for one who is on the team already. */
        addPlayer: (teamPlayer) =>
            openSheet(PlayerSheet, {
                title: "Add late arrival",
                note: teamPlayer
                    ? "They join this game from now on."
                    : "They join this game and the team.",
                player: teamPlayer,
                onSave: (arrival) =>
                    addLateArrival({ ...(teamPlayer && { playerId: teamPlayer.id }), ...arrival }),
            }),
    };
}
