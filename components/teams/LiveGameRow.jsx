import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import { PANEL_RADIUS } from "@/assets/styles/measures";
import Icon from "@/components/base/Icon";
import Label from "@/components/base/Label";
import Tappable from "@/components/base/Tappable";
import { schemeStyles } from "@/components/base/theme";
import { dateName } from "@/rules/wording";

/** The way back into a game that is still being counted. */
export default function LiveGameRow({ game: { teamName, opponent, date }, onPress }) {
    const styles = useStyles();
    return (
        <Tappable
            aria-label={`Resume ${teamName} vs ${opponent}, ${dateName(date)}`}
            onPress={onPress}
            style={[layout.row, styles.row]}
        >
            <View style={layout.fill}>
                <Label kind="section" size={15} maxScale={1.5} tone="onPrimaryContainer">
                    Live · {dateName(date)}
                </Label>
                <View style={styles.matchup}>
                    {[teamName, `vs ${opponent}`].map((part) => (
                        <Label
                            key={part}
                            kind="title"
                            size={24}
                            maxScale={1.5}
                            numberOfLines={1}
                            tone="onPrimaryContainer"
                            style={styles.part}
                        >
                            {part}
                        </Label>
                    ))}
                </View>
            </View>
            <View style={layout.centred}>
                <Icon name="play-circle" size={34} tone="lampGreen" />
                <Label kind="strong" size={14} maxScale={1.3} tone="onPrimaryContainer">
                    Resume
                </Label>
            </View>
        </Tappable>
    );
}

const useStyles = schemeStyles((colors) =>
    StyleSheet.create({
        row: {
            paddingHorizontal: 12,
            paddingVertical: 10,
            borderRadius: PANEL_RADIUS,
            borderWidth: 2,
            borderColor: colors.onFieldOutline,
            backgroundColor: colors.primaryContainer,
        },
        matchup: { flexDirection: "row", flexWrap: "wrap", columnGap: 5 },
        part: { maxWidth: "100%" },
    }),
);
