import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import { RADIUS, TARGET } from "@/assets/styles/measures";
import Icon from "@/components/base/Icon";
import Label from "@/components/base/Label";
import Tappable from "@/components/base/Tappable";
import { schemeStyles } from "@/components/base/theme";
import { useAnnouncement } from "@/components/base/useAnnouncement";
import { counted } from "@/rules/wording";
import { useComparison } from "@/stores/hooks";

// The play's number ends the title, so the title must never be cut short.
const ROOMY = { from: 300, besideText: 120, letter: 7.4 };
const TIGHT = { besideText: 60, letter: 6.4 };
const WRAPS_BELOW = 195;
const WRAPPED = { kind: "small", size: 11, numberOfLines: 2 };

/** The first open difference, in one row that opens Review. */
export default function MismatchBanner({ gameId, style }) {
    const styles = useStyles();
    const navigation = useNavigation();
    const banner = useComparison((state) => state.banner);
    const [width, setWidth] = useState(ROOMY.from);

    const words = banner && `${banner.title}. ${banner.detail}`;
    useAnnouncement(words);

    if (!banner) return null;
    const others = banner.more > 0 ? ` And ${counted(banner.more, "other difference")}.` : "";
    const roomy = width >= ROOMY.from;
    const { besideText, letter } = roomy ? ROOMY : TIGHT;
    const titleFits = banner.title.length * letter <= width - besideText;
    const line = { tone: "onErrorContainer", numberOfLines: 1, maxScale: 1 };
    return (
        <Tappable
            testID="mismatch-banner"
            aria-label={`${words}.${others} Review`}
            onPress={() => navigation.navigate("Review", { gameId })}
            onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
            style={[styles.banner, !roomy && styles.tight, style]}
        >
            <Icon name="alert-octagon" size={roomy ? 22 : 16} tone="onErrorContainer" />
            <View style={layout.fill}>
                <Label kind="strong" size={roomy ? 15 : 13} {...line}>
                    {titleFits ? banner.title : banner.shortTitle}
                </Label>
                <Label size={roomy ? 14 : 13} {...line} {...(width < WRAPS_BELOW && WRAPPED)}>
                    {banner.detail}
                </Label>
            </View>
            {(roomy || banner.more > 0) && (
                <View style={[styles.review, !roomy && styles.count]}>
                    {roomy && (
                        <Label kind="strong" size={15} tone="errorContainer" maxScale={1}>
                            Review
                        </Label>
                    )}
                    {banner.more > 0 && (
                        <Label kind="strong" size={12} tone="errorContainer" maxScale={1}>
                            {roomy ? `+${banner.more} more` : `+${banner.more}`}
                        </Label>
                    )}
                </View>
            )}
        </Tappable>
    );
}

const useStyles = schemeStyles((colors) =>
    StyleSheet.create({
        banner: {
            flex: 1,
            flexDirection: "row",
            alignItems: "center",
            gap: 8,
            maxHeight: TARGET,
            paddingLeft: 10,
            paddingRight: 3,
            borderRadius: RADIUS,
            borderWidth: 1,
            borderColor: colors.error,
            backgroundColor: colors.errorContainer,
        },
        tight: { gap: 4, paddingLeft: 5 },
        review: {
            alignItems: "center",
            justifyContent: "center",
            height: TARGET - 8,
            paddingHorizontal: 10,
            borderRadius: RADIUS - 3,
            backgroundColor: colors.onErrorContainer,
        },
        count: { paddingHorizontal: 5 },
    }),
);
