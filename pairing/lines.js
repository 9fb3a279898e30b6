import { Buffer } from "buffer";

import { MAX_LINE_BYTES } from "./limits";
import { Breach } from "./problems";

const NEWLINE = 10;

/**
 * Returns a function that takes chunks of bytes and calls `onLine` with each whole line. Text is
 * decoded only once its line is whole, since a chunk may end inside a character.
 */
export function lineReader(onLine) {
    let parts = [];
    let length = 0;

    function keep(part) {
        length += part.length;
        if (length > MAX_LINE_BYTES) throw new Breach("limit");
        parts.push(part);
    }

    return function read(bytes) {
        let rest = Buffer.from(bytes);
        for (let end = rest.indexOf(NEWLINE); end >= 0; end = rest.indexOf(NEWLINE)) {
            keep(rest.slice(0, end));
            const line = Buffer.concat(parts, length).toString();
            parts = [];
            length = 0;
            rest = rest.slice(end + 1);
            onLine(line);
        }
        if (rest.length > 0) keep(rest);
    };
}
