import { StyleSheet } from "react-native";

import { RADIUS } from "@/assets/styles/measures";
import CornerCheck from "@/components/base/CornerCheck";
import Label from "@/components/base/Label";
import Tappable from "@/components/base/Tappable";
import { schemeStyles } from "@/components/base/theme";
import { availableAmong, sameIds } from "@/rules/game/field";
import { useGame } from "@/stores/hooks";

import useGameAfterPaint from "./useGameAfterPaint";
import { useApplyPackage } from "./usePackages";

/** Keeps its size when it becomes the field, so that the chips beside it stay put. */
export default function PackageChip({ saved }) {
    const styles = useStyles();
    const applyPackage = useApplyPackage();
    const rosters = useGame((state) => state.game.rosters);
    const sets = Object.entries(saved.marks).map(([side, ids]) => [
        side,
        availableAmong(rosters[side], ids),
    ]);
    const isOn = useGameAfterPaint(({ field }) =>
        sets.every(([side, ids]) => ids.length > 0 && sameIds(ids, field[side])),
    );

    return (
        <Tappable
            aria-label={saved.name}
            accessibilityHint={isOn ? "On the field now." : "Puts this lineup on the field."}
            onPress={() => applyPackage(saved)}
            style={[styles.chip, isOn && styles.on]}
        >
            <Label
                kind="strong"
                size={15}
                maxScale={1.3}
                numberOfLines={1}
                style={styles.name}
                tone={isOn ? "onPrimaryContainer" : "onSurface"}
            >
                {saved.name}
            </Label>
            {isOn && <CornerCheck size={15} />}
        </Tappable>
    );
}

const useStyles = schemeStyles((colors) =>
    StyleSheet.create({
        chip: {
            flexGrow: 1,
            alignItems: "center",
            justifyContent: "center",
            paddingHorizontal: 9,
            borderRadius: RADIUS,
            borderWidth: 1,
            borderColor: colors.outline,
            backgroundColor: colors.panel,
        },
        name: { maxWidth: 130 },
        on: {
            paddingHorizontal: 8,
            borderWidth: 2,
            borderColor: colors.onFieldOutline,
            backgroundColor: colors.primaryContainer,
        },
    }),
);
