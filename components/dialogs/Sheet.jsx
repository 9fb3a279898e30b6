import { use, useEffect, useState } from "react";
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GAP, MARGIN, READING_WIDTH } from "@/assets/styles/measures";
import Label from "@/components/base/Label";
import PinnedText from "@/components/base/PinnedText";
import { schemeStyles } from "@/components/base/theme";
import { useAnnouncement } from "@/components/base/useAnnouncement";
import { onBackButton } from "@/device/backButton";

import DiscardActions from "./DiscardActions";
import { NoticeMessageContext } from "./hooks";
import Notice from "./Notice";

/**
 * A dialog at the foot of the screen, under the thumb. Its content scrolls; its `actions` stay above
 * the keyboard. While it `holdsTyping`, a stray tap outside does nothing and Back asks first.
 */
export default function Sheet({ title, actions, holdsTyping, onClose, children }) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const notice = use(NoticeMessageContext);
    const [asking, setAsking] = useState(false);
    const goBack = () => (holdsTyping ? setAsking(!asking) : onClose());
    useEffect(() => onBackButton(goBack));
    useAnnouncement(title);

    return (
        <KeyboardAvoidingView
            behavior="padding"
            // The room that the sheet keeps for the home bar goes behind the keyboard.
            keyboardVerticalOffset={-insets.bottom}
            style={[styles.scrim, { paddingLeft: insets.left, paddingRight: insets.right }]}
        >
            <Pressable
                aria-hidden
                tabIndex={-1}
                onPress={holdsTyping ? undefined : onClose}
                style={[styles.outside, { minHeight: insets.top + GAP }]}
            />
            <View
                role="dialog"
                aria-modal
                aria-label={title}
                onAccessibilityEscape={goBack}
                style={[styles.sheet, { paddingBottom: insets.bottom + 12 }]}
            >
                {notice ? <Notice message={notice} style={styles.notice} /> : null}
                <ScrollView
                    tabIndex={0}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.content}
                >
                    <Label kind="lead" role="heading" aria-level={1} maxScale={1.5}>
                        {title}
                    </Label>
                    {children}
                </ScrollView>
                <PinnedText>
                    <View style={styles.actions}>
                        {asking ? (
                            <DiscardActions onKeep={() => setAsking(false)} onDiscard={onClose} />
                        ) : (
                            actions
                        )}
                    </View>
                </PinnedText>
            </View>
        </KeyboardAvoidingView>
    );
}

const useStyles = schemeStyles((colors) =>
    StyleSheet.create({
        scrim: { flex: 1, backgroundColor: colors.scrim },
        outside: { flexGrow: 1 },
        sheet: {
            flexShrink: 1,
            width: "100%",
            maxWidth: READING_WIDTH,
            alignSelf: "center",
            overflow: "hidden",
            borderTopLeftRadius: 24,
            borderTopRightRadius: 24,
            borderWidth: 1,
            borderBottomWidth: 0,
            borderColor: colors.outline,
            backgroundColor: colors.surface,
        },
        notice: { margin: MARGIN, marginBottom: 0 },
        content: { gap: 12, padding: MARGIN, paddingBottom: GAP },
        actions: { flexDirection: "row", gap: GAP, paddingHorizontal: MARGIN, paddingTop: GAP },
    }),
);
