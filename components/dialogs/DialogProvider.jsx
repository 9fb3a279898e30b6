import { use, useEffect, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import layout from "@/assets/styles/layout";

import ConfirmSheet from "./ConfirmSheet";
import { DialogContext, NoticeMessageContext, useDismissNotice } from "./hooks";

// A closing sheet shields the screen for longer than a double tap takes, so that the second tap
// on "Remove play" cannot land on SNAP beneath it.
const CLOSING_MS = 400;
const OPENING_MS = 120;

function Overlay({ closing, children }) {
    const opacity = useSharedValue(0);
    useEffect(() => {
        opacity.set(withTiming(closing ? 0 : 1, { duration: closing ? CLOSING_MS : OPENING_MS }));
    }, [closing, opacity]);
    const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));

    return (
        <View testID="sheet" collapsable={false} style={StyleSheet.absoluteFill}>
            <Animated.View style={[layout.fill, fade]}>{children}</Animated.View>
            {closing && <View collapsable={false} style={StyleSheet.absoluteFill} />}
        </View>
    );
}

let sheetsOpened = 0;

function dialogActions(setSheet, setClosingKey, dismissNotice) {
    function openSheet(Component, props) {
        const key = (sheetsOpened += 1);
        function onClose() {
            Keyboard.dismiss();
            setClosingKey(key);
        }
        Keyboard.dismiss();
        dismissNotice();
        setSheet({ key, content: <Component {...props} onClose={onClose} /> });
    }
    const confirm = (question) =>
        new Promise((onAnswer) => openSheet(ConfirmSheet, { ...question, onAnswer }));
    return { openSheet, confirm };
}

/** Shows one sheet at a time; opening another replaces it. */
export default function DialogProvider({ children }) {
    const [sheet, setSheet] = useState(null);
    const [closingKey, setClosingKey] = useState(null);
    const dismissNotice = useDismissNotice();
    const [actions] = useState(() => dialogActions(setSheet, setClosingKey, dismissNotice));
    const notice = use(NoticeMessageContext);
    const closing = sheet?.key === closingKey;

    useEffect(() => {
        if (!closing) return undefined;
        // Another sheet may have been opened, but not yet drawn, when the time is up.
        const remove = () => setSheet((latest) => (latest?.key === closingKey ? null : latest));
        const timer = setTimeout(remove, CLOSING_MS);
        return () => clearTimeout(timer);
    }, [closing, closingKey]);

    const covered = sheet !== null;
    const sheetInFront = covered && !closing;
    return (
        <DialogContext value={actions}>
            <View collapsable={false} aria-hidden={covered} inert={covered} style={layout.fill}>
                <NoticeMessageContext value={sheetInFront ? null : notice}>
                    {children}
                </NoticeMessageContext>
            </View>
            {sheet && (
                <Overlay key={sheet.key} closing={closing}>
                    <NoticeMessageContext value={sheetInFront ? notice : null}>
                        {sheet.content}
                    </NoticeMessageContext>
                </Overlay>
            )}
        </DialogContext>
    );
}
