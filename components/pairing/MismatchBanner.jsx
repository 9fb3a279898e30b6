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

const ROOMY_FROM = 300;
// The mean width of a letter, for each point of its size.
const LETTER = { strong: 0.49, body: 0.47 };

// In the browser, a screen that is covered is laid out with no width.
const onWidth =
    (set) =>
    ({ nativeEvent: { layout: box } }) =>
        box.width > 0 && set(box.width);

/** One line of the banner: the fullest of its `wordings` that fits `room`. */
function Line({ wordings, room, size, kind }) {
    const fits = (words) => words.length * size * LETTER[kind] <= room;
    return (
        <Label kind={kind} size={size} tone="onErrorContainer" numberOfLines={1} maxScale={1}>
            {wordings.find(fits) ?? wordings.at(-1)}
        </Label>
    );
}

/** The first open difference, in one row that opens Review. */
export default function MismatchBanner({ gameId, style }) {
    const styles = useStyles();
    const navigation = useNavigation();
    const banner = useComparison((state) => state.banner);
    const [width, setWidth] = useState(ROOMY_FROM);
    const [room, setRoom] = useState(Infinity);

    const words = banner && `${banner.title}. ${banner.detail}`;
    useAnnouncement(words);

    if (!banner) return null;
    const others = banner.more > 0 ? ` And ${counted(banner.more, "other difference")}.` : "";
    const roomy = width >= ROOMY_FROM;
    return (
        <Tappable
            testID="mismatch-banner"
            aria-label={`${words}.${others} Review`}
            onPress={() => navigation.navigate("Review", { gameId })}
            onLayout={onWidth(setWidth)}
            style={[styles.banner, !roomy && styles.tight, style]}
        >
            <Icon name="alert-octagon" size={roomy ? 20 : 16} tone="onErrorContainer" />
            <View onLayout={onWidth(setRoom)} style={layout.fill}>
                <Line
                    kind="strong"
                    size={roomy ? 15 : 13}
                    room={room}
                    wordings={banner.wordings.title}
                />
                <Line
                    kind="body"
                    size={roomy ? 14 : 13}
                    room={room}
                    wordings={banner.wordings.detail}
                />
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
            gap: 6,
            maxHeight: TARGET,
            paddingLeft: 8,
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
            paddingHorizontal: 8,
            borderRadius: RADIUS - 3,
            backgroundColor: colors.onErrorContainer,
        },
        count: { paddingHorizontal: 5 },
    }),
);
