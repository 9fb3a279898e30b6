import { useRef } from "react";

import { newId } from "@/device/random";
import Refusal from "@/rules/Refusal";
import { capturedText, captureScript } from "@/rules/roster/webPages";

const PATIENCE_MS = 10_000;
const NO_ANSWER = "The page did not answer. Let it load and try again, or use a screenshot of it.";

/** `askForText()` resolves to the text of the web view in `page`, which must be given `onMessage`. */
export default function usePageText(page) {
    const asked = useRef(null);

    const askForText = () =>
        new Promise((resolve, reject) => {
            const ticket = newId();
            const timer = setTimeout(() => reject(new Refusal(NO_ANSWER)), PATIENCE_MS);
            asked.current = { ticket, timer, resolve };
            page.current.injectJavaScript(captureScript(ticket));
        });

    function onMessage({ nativeEvent }) {
        const text = capturedText(nativeEvent.data, asked.current?.ticket);
        if (text === undefined) return;
        clearTimeout(asked.current.timer);
        asked.current.resolve(text);
    }

    return { askForText, onMessage };
}
