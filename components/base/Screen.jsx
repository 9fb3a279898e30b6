import { useNavigation } from "@react-navigation/native";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import { GAP, MARGIN, READING_WIDTH } from "@/assets/styles/measures";
import { useNoticeMessage } from "@/components/dialogs/hooks";
import Notice from "@/components/dialogs/Notice";

import Ground from "./Ground";
import IconButton from "./IconButton";
import Label from "./Label";

function ScreenNotice() {
    const message = useNoticeMessage();
    return message ? (
        <View style={[styles.column, styles.footer]}>
            <Notice message={message} />
        </View>
    ) : null;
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
                {footer ? <View style={[styles.column, styles.footer]}>{footer}</View> : null}
            </KeyboardAvoidingView>
        </Ground>
    );
}

const styles = StyleSheet.create({
    column: { width: "100%", maxWidth: READING_WIDTH, alignSelf: "center" },
    header: { flexDirection: "row", alignItems: "center", minHeight: 56, paddingRight: GAP },
    tabHeader: { paddingLeft: MARGIN },
    content: { gap: 12, paddingHorizontal: MARGIN, paddingTop: GAP, paddingBottom: MARGIN },
    footer: { gap: GAP, paddingHorizontal: MARGIN, paddingVertical: GAP },
});

export const screenContent = [styles.column, styles.content];
