import * as z from "zod";

import { MAX_TEXT_LENGTH } from "./review";

// The colon of "league.org:8080" starts a port.
const SCHEME = /^[a-z][a-z\d+.-]*:(?!\d)/i;

export const addressInput = z.object({
    address: z
        .string()
        .trim()
        .overwrite((text) => (SCHEME.test(text) ? text : `https://${text}`))
        .pipe(
            z.url({
                protocol: /^https?$/,
                hostname: /^[^.%]+(\.[^.%]+)+$/,
                normalize: true,
                error: "Enter a web address, such as myleague.org/hawks.",
            }),
        ),
});

/** Pages build their own frames from about:blank and about:srcdoc. */
export const mayLoad = (url) => /^(?:https?:\/\/|about:(?:blank|srcdoc)$)/i.test(url);

/**
 * A script that posts `ticket` and then the page's visible text, with that of the frames that the
 * page may read. It is a string because Hermes keeps no function's source.
 */
export const captureScript = (ticket) => `(function () {
    function textOf(page) {
        if (!page || !page.body) return "";
        var frames = Array.from(page.querySelectorAll("iframe")).filter(function (frame) {
            return frame.getClientRects().length > 0;
        });
        return frames.reduce(function (text, frame) {
            return text + "\\n" + textOf(frame.contentDocument);
        }, page.body.innerText);
    }
    var text = textOf(document).slice(0, ${MAX_TEXT_LENGTH + 1});
    window.ReactNativeWebView.postMessage(${JSON.stringify(ticket)} + text);
})();
true;`;

/** The text in a reply to `captureScript(ticket)`. Any frame can post, so others give undefined. */
export const capturedText = (message, ticket) =>
    ticket && message.startsWith(ticket) ? message.slice(ticket.length) : undefined;
