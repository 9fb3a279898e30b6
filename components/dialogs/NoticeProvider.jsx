import { useEffect, useRef, useState } from "react";

import { announce } from "@/device/announce";

import { NoticeContext, NoticeMessageContext } from "./hooks";

const readingTime = (message) => 2500 + message.length * 50;

/** Holds the one notice. The screen or sheet in front finds it a place. */
export default function NoticeProvider({ children }) {
    const [notice, setNotice] = useState(null);
    const seen = useRef(null);

    const notify = (message) => setNotice({ message });

    // One that was raised together with a change of screen is not seen yet, and goes along.
    function dismissSeen() {
        const stale = seen.current;
        setNotice((latest) => (latest === stale ? null : latest));
    }

    useEffect(() => {
        if (!notice) return undefined;
        seen.current = notice;
        announce(notice.message);
        const timer = setTimeout(() => setNotice(null), readingTime(notice.message));
        return () => clearTimeout(timer);
    }, [notice]);

    const [actions] = useState({ notify, dismissSeen });
    return (
        <NoticeContext value={actions}>
            <NoticeMessageContext value={notice?.message ?? null}>{children}</NoticeMessageContext>
        </NoticeContext>
    );
}
