import { Buffer } from "buffer";
import ipaddr from "ipaddr.js";
import * as z from "zod";

import { PROTOCOL_VERSION } from "./limits";

const LOCAL_RANGES = ["private", "linkLocal", "carrierGradeNat", "loopback"];
const MAX_NAME_BYTES = 63;
const MAX_HOSTS_LISTED = 20;

// A roster must not leave the field, so nothing on the internet is ever dialled.
const isLocalAddress = (host) =>
    typeof host === "string" &&
    ipaddr.IPv4.isValidFourPartDecimal(host) &&
    LOCAL_RANGES.includes(ipaddr.IPv4.parse(host).range());

const isPort = (port) => Number.isInteger(port) && port > 0 && port <= 65_535;

export const addressText = ({ host, port }) => `${host}:${port}`;

/** Any punctuation may part the five numbers, since keypads differ in what they offer. */
export function readAddress(text) {
    const numbers = text.match(/\d+/g)?.map(Number) ?? [];
    if (numbers.length !== 5 || /\p{L}/u.test(text)) return null;
    return { host: numbers.slice(0, 4).join("."), port: numbers[4] };
}

const typed = z.string().overwrite((text) => text.normalize("NFKC").trim());

const addressInput = typed
    .refine((text) => isPort(readAddress(text)?.port), {
        message: "Enter all five numbers from the host's screen, like 192.168.1.20:50123.",
        abort: true,
    })
    .refine(
        (text) => isLocalAddress(readAddress(text).host),
        "That is not an address on a local Wi-Fi network. Check the host's screen.",
    );

const codeInput = typed
    .overwrite((text) => text.replace(/\s/g, ""))
    .regex(/^\d{4}$/, "Enter the 4 digits on the host's screen.");

export const joinInput = z.object({ address: addressInput, code: codeInput });

export const redialInput = z.object({ address: addressInput });

/** What a host publishes. TXT values must be ASCII and never null, and the code is not among them. */
export function advertFor({ teamName, port, address, pairingId }) {
    const letters = [...teamName];
    while (Buffer.byteLength(letters.join("")) > MAX_NAME_BYTES) letters.pop();
    const txt = {
        v: String(PROTOCOL_VERSION),
        ...(address && { ip: address }),
        ...(pairingId && { id: pairingId }),
    };
    return { name: letters.join(""), port, txt };
}

/** The hosts among resolved services, whose own address lists are unsorted and may be all IPv6. */
export function hostsAmong(services) {
    return services
        .map(({ name, port, txt, addresses = [] }) => ({
            name,
            port,
            host: txt?.v && [txt.ip, ...addresses].find(isLocalAddress),
            pairingId: txt?.id ?? null,
        }))
        .filter(({ host, port }) => host && isPort(port))
        .slice(0, MAX_HOSTS_LISTED);
}
