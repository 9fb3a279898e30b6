import { useIsFocused } from "@react-navigation/native";
import { createContext, use } from "react";

import { explain } from "@/components/base/explain";

export const DialogContext = createContext(null);
export const NoticeContext = createContext(null);
export const NoticeMessageContext = createContext(null);

/**
 * - `openSheet(Component, props)` shows a component that renders a Sheet, and gives it `onClose`.
 * - `confirm({ title, message, confirmLabel, cancelLabel, danger })` resolves to the answer.
 */
export const useDialogs = () => use(DialogContext);

/** `notify(message)` shows a passing line. Raised in the same step as a navigation, it goes along. */
export const useNotify = () => use(NoticeContext).notify;

/** Returns a function that takes down the notice in view, for when the user moves on. */
export const useDismissNotice = () => use(NoticeContext).dismissSeen;

/** The message for this screen to show in a Notice, or null. */
export function useNoticeMessage() {
    const message = use(NoticeMessageContext);
    return useIsFocused() ? message : null;
}

/** `attempt(promise)` tells the user if an action fails, and resolves to whether it did not. */
export function useAttempt() {
    const notify = useNotify();
    return (action, failure) =>
        action.then(
            () => true,
            (error) => {
                notify(explain(error, failure));
                return false;
            },
        );
}
