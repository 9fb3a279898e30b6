import { useEffect } from "react";

import { announce } from "@/device/announce";

/** Has a screen reader say `words` when they first appear, and each time they change. */
export function useAnnouncement(words) {
    useEffect(() => {
        if (words) announce(words);
    }, [words]);
}
