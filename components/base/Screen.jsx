import { useNavigation } from "@react-navigation/native";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import { GAP, MARGIN, READING_WIDTH } from "@/assets/styles/measures";
import { useNoticeMessage } from "@/components/dialogs/hooks";
import Notice from "@/components/dialogs/Notice";

import Ground from "./Ground";
import IconButton from "./IconButton";
import Label from "./Label";
import PinnedText from "./PinnedText";
import { schemeStyles } from "./theme";

function Footer({ children }) {
    const { edge } = useEdge();
    return (
        <View style={edge}>
            <View style={[styles.column, styles.footer]}>
                <PinnedText>{children}</PinnedText>
            </View>
        </View>
    );
}

function ScreenNotice() {
    const message = useNoticeMessage();
    return message ? <Notice message={message} style={styles.notice} /> : null;
}

/**
 * The frame of every screen but the live one: a header, content that scrolls, and a `footer` that
 * stays under the thumb and above the keyboard. A screen with its own list passes
 * `scrolls={false}`, and gives the list `contentContainerStyle={screenContent}`.
 */
export default function Screen({
    title,
    subtitle,
    actions,
    footer,
    isTab,
    scrolls = true,
    children,
}) {
    const navigation = useNavigation();
    return (
        <Ground aboveTabs={isTab}>
            <KeyboardAvoidingView behavior="padding" style={layout.fill}>
                <View style={[styles.column, styles.header, isTab && styles.tabHeader]}>
                    {!isTab && (
                        <IconButton
                            icon="chevron-left"
                            label="Back"
                            onPress={() => navigation.goBack()}
                        />
                    )}
                    <View style={layout.fill}>
                        <Label
                            kind="title"
                            role="heading"
                            aria-level={1}
                            maxScale={1.3}
                            numberOfLines={2}
                        >
                            {title}
                        </Label>
                        {subtitle ? (
                            <Label
                                kind="small"
                                tone="onSurfaceVariant"
                                maxScale={1.3}
                                numberOfLines={2}
                            >
                                {subtitle}
                            </Label>
                        ) : null}
                    </View>
                    {actions}
                </View>
                {scrolls ? (
                    <ScrollView
                        tabIndex={0}
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={screenContent}
                    >
                        {children}
                    </ScrollView>
                ) : (
                    <View style={layout.fill}>{children}</View>
                )}
                <ScreenNotice />
                {footer ? <Footer>{footer}</Footer> : null}
            </KeyboardAvoidingView>
        </Ground>
    );
}

const styles = StyleSheet.create({
    column: { width: "100%", maxWidth: READING_WIDTH, alignSelf: "center" },
    header: {
        flexDirection: "row",
        alignItems: "center",
        minHeight: 56,
        paddingVertical: 4,
        paddingRight: GAP,
    },
    tabHeader: { paddingLeft: MARGIN },
    content: {
        flexGrow: 1,
        gap: 12,
        paddingHorizontal: MARGIN,
        paddingTop: GAP,
        paddingBottom: MARGIN,
    },
    notice: {
        alignSelf: "center",
        maxWidth: READING_WIDTH,
        marginHorizontal: MARGIN,
        marginVertical: GAP,
    },
    footer: { gap: GAP, paddingHorizontal: MARGIN, paddingVertical: GAP },
});

const useEdge = schemeStyles((colors) =>
    StyleSheet.create({ edge: { borderTopWidth: 1, borderColor: colors.outlineVariant } }),
);

export const screenContent = [styles.column, styles.content];
