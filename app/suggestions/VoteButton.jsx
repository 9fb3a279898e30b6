import { StyleSheet } from "react-native";

import { RADIUS } from "@/assets/styles/measures";
import Icon from "@/components/base/Icon";
import Label from "@/components/base/Label";
import Tappable from "@/components/base/Tappable";
import { schemeStyles } from "@/components/base/theme";
import { counted } from "@/rules/wording";

export default function VoteButton({ suggestion: { title, votes, voted }, onPress }) {
    const styles = useStyles();
    const tone = voted ? "onPrimaryContainer" : "onSurface";
    return (
        <Tappable
            role="checkbox"
            aria-checked={voted}
            aria-label={`Vote for ${title}, ${counted(votes, "vote")}`}
            onPress={onPress}
            style={[styles.button, voted && styles.voted]}
        >
            <Icon name={voted ? "check-bold" : "chevron-up"} size={20} tone={tone} />
            <Label kind="jersey" size={24} maxScale={1.3} tone={voted ? tone : "jersey"}>
                {votes}
            </Label>
            <Label size={13} maxScale={1.3} tone={tone}>
                {voted ? "Voted" : "Vote"}
            </Label>
        </Tappable>
    );
}

const useStyles = schemeStyles((colors) =>
    StyleSheet.create({
        button: {
            alignItems: "center",
            minWidth: 64,
            padding: 6,
            borderRadius: RADIUS,
            borderWidth: 1,
            borderColor: colors.outline,
            backgroundColor: colors.tile,
        },
        voted: {
            padding: 4,
            borderWidth: 3,
            borderColor: colors.onFieldOutline,
            backgroundColor: colors.primaryContainer,
        },
    }),
);
