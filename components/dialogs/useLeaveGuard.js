import { useIsFocused, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import discardQuestion from "./discardQuestion";
import { useDialogs } from "./hooks";

/**
 * Asks before Back throws away a screen's unsaved typing. Returns `allowLeaving`, to call just
 * before navigating away after a save.
 */
export default function useLeaveGuard(hasUnsavedTyping) {
    const navigation = useNavigation();
    const { confirm } = useDialogs();
    const allowed = useRef(false);

    // Under another screen, such as the review of an import, that one does the asking.
    usePreventRemove(useIsFocused() && hasUnsavedTyping, async ({ data }) => {
        if (allowed.current || (await confirm(discardQuestion))) navigation.dispatch(data.action);
    });

    return function allowLeaving() {
        allowed.current = true;
    };
}
