import { Buffer } from "node:buffer";

import { readAddress } from "@/pairing/addresses";
import { lineReader } from "@/pairing/lines";

/** The far end of a channel, which a test speaks for. `heard` lists the messages that came. */
export function rawPeer(channel) {
    const peer = {
        heard: [],
        closed: false,
        write: (text) => channel.send(Buffer.from(text)),
        say: (type, seq, payload) => peer.write(`${JSON.stringify({ type, seq, payload })}\n`),
        refusal: () => peer.heard.at(-1)?.payload.refusal,
    };
    channel.listen({
        onBytes: lineReader((line) => peer.heard.push(JSON.parse(line))),
        onClose: () => (peer.closed = true),
    });
    return peer;
}

/** Dials `address` from a new phone on a memory network. */
export const dialRaw = async (network, address) =>
    rawPeer(await network.join().dial(readAddress(address)));
