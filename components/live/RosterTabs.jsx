import { StyleSheet, View } from "react-native";

import Label from "@/components/base/Label";
import Tappable from "@/components/base/Tappable";
import { schemeStyles } from "@/components/base/theme";
import { SIDES } from "@/rules/game/setup";

import TeamColors from "./TeamColors";
import useGameAfterPaint from "./useGameAfterPaint";

const NAMES = { ours: "Our roster", theirs: "Their roster" };

function RosterTab({ side, selected, onPress }) {
    const styles = useStyles();
    const onField = useGameAfterPaint((state) => state.field[side].length);
    return (
        <Tappable
            role="tab"
            aria-label={NAMES[side]}
            aria-selected={selected}
            onPress={onPress}
            style={[styles.tab, selected && styles.selected]}
        >
            <Label kind={selected ? "strong" : "body"} size={14} maxScale={1} numberOfLines={2}>
                {`${NAMES[side]} · ${onField} on`}
            </Label>
        </Tappable>
    );
}

export default function RosterTabs({ side, onChange }) {
    const styles = useStyles();
    return (
        <View role="tablist" style={styles.tabs}>
            {SIDES.map((each) => (
                <TeamColors key={each} side={each}>
                    <RosterTab
                        side={each}
                        selected={each === side}
                        onPress={() => onChange(each)}
                    />
                </TeamColors>
            ))}
        </View>
    );
}

const useStyles = schemeStyles((colors) =>
    StyleSheet.create({
        tabs: { flexDirection: "row", gap: 4 },
        tab: {
            flex: 1,
            alignItems: "center",
            justifyContent: "center",
            paddingBottom: 3,
            borderBottomWidth: 1,
            borderColor: colors.outline,
        },
        selected: { paddingBottom: 0, borderBottomWidth: 4, borderColor: colors.primary },
    }),
);
