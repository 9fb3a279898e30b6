import { View } from "react-native";

import layout from "@/assets/styles/layout";
import Button from "@/components/base/Button";
import IconButton from "@/components/base/IconButton";
import Label from "@/components/base/Label";
import ListRow from "@/components/base/ListRow";
import { useAttempt, useDialogs } from "@/components/dialogs/hooks";
import Sheet from "@/components/dialogs/Sheet";
import SheetButton from "@/components/dialogs/SheetButton";
import { hasMarks } from "@/rules/game/plays";
import { SIDES } from "@/rules/game/setup";
import { jerseyLines } from "@/rules/report/plays";
import { useGame } from "@/stores/hooks";

import SavePackageSheet from "./SavePackageSheet";
import { useApplyPackage, usePackages } from "./usePackages";

const whoIsIn = (game, marks) => jerseyLines(game, marks, Object.keys(marks)).join("\n");

export default function PackageSheet({ side, onClose }) {
    const { openSheet, confirm } = useDialogs();
    const attempt = useAttempt();
    const applyPackage = useApplyPackage();
    const packages = usePackages(SIDES);
    const { game, field, setField, deletePackage } = useGame((state) => state);

    function apply(saved) {
        applyPackage(saved);
        onClose();
    }

    function clear() {
        setField({ marks: { [side]: [] } });
        onClose();
    }

    async function askToDelete({ id, name }) {
        const question = { title: `Delete ${name}?`, confirmLabel: "Delete", danger: true };
        if (await confirm(question)) attempt(deletePackage({ id }));
    }

    return (
        <Sheet
            title="Package"
            onClose={onClose}
            actions={<SheetButton label="Close" onPress={onClose} />}
        >
            {packages.length === 0 && (
                <Label>No lineups yet. Mark a group on the field, then save it here.</Label>
            )}
            {packages.map((saved) => (
                <View key={saved.id} style={layout.row}>
                    <ListRow
                        title={saved.name}
                        detail={whoIsIn(game, saved.marks)}
                        trailingIcon={null}
                        onPress={() => apply(saved)}
                        style={layout.fill}
                    />
                    {game.packages.includes(saved) && (
                        <IconButton
                            icon="delete-outline"
                            label={`Delete ${saved.name}`}
                            onPress={() => askToDelete(saved)}
                        />
                    )}
                </View>
            ))}
            <Button
                icon="content-save-outline"
                label="Save this field"
                disabled={!hasMarks(field)}
                onPress={() => openSheet(SavePackageSheet)}
            />
            <Button
                icon="broom"
                label={
                    game.rosters.theirs
                        ? `Clear the field for ${game.rosters[side].name}`
                        : "Clear the field"
                }
                disabled={field[side].length === 0}
                onPress={clear}
            />
        </Sheet>
    );
}
