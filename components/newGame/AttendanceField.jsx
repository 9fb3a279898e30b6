import { useController } from "react-hook-form";

import ListRow from "@/components/base/ListRow";
import { useDialogs } from "@/components/dialogs/hooks";
import AttendanceSheet from "@/components/roster/AttendanceSheet";
import JerseyGrid from "@/components/roster/JerseyGrid";
import SectionHeading from "@/components/teams/SectionHeading";
import { isAvailable, numberAndName } from "@/rules/players";
import { STATUS_NAMES } from "@/rules/wording";

const ICONS = { absent: "account-off-outline", injured: "bandage" };

/** The `attendance` field of a game's form: a tile for each who plays, a row for each who is out. */
export default function AttendanceField({ control, players }) {
    const { openSheet } = useDialogs();
    const { value: attendance, onChange } = useController({ control, name: "attendance" }).field;
    const roster = players.map((player) => ({
        ...player,
        status: "available",
        ...attendance[player.id],
    }));
    const available = roster.filter(isAvailable);
    const out = roster.filter((player) => !isAvailable(player));

    function mark(player) {
        const onSave = (marked) => onChange({ ...attendance, [player.id]: marked });
        openSheet(AttendanceSheet, { player, onSave });
    }

    return (
        <>
            <SectionHeading
                title={`Available · ${available.length}`}
                aside="Tap anyone absent or injured"
            />
            <JerseyGrid label="Available" players={available} onPress={mark} />
            {out.length > 0 && (
                <SectionHeading title={`Out · ${out.length}`} aside="Left out of the count" />
            )}
            {out.map((player) => (
                <ListRow
                    key={player.id}
                    icon={ICONS[player.status]}
                    title={numberAndName(player)}
                    detail={`${STATUS_NAMES[player.status]}: ${player.reason}`}
                    onPress={() => mark(player)}
                />
            ))}
        </>
    );
}
