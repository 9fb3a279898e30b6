import { useRef } from "react";

/** Wraps async `work` so that calls made while it runs do nothing: a double tap can beat a render. */
export default function useOneAtATime(work) {
    const running = useRef(false);
    return async (...details) => {
        if (running.current) return undefined;
        running.current = true;
        return work(...details).finally(() => (running.current = false));
    };
}
