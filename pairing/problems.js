import { MAX_PLAYERS } from "@/rules/inputs";

import { MAX_MESSAGES } from "./limits";

/** Why one phone turns the other away, by the name that crosses the wire. */
export const REFUSALS = {
    version: "These phones run different versions. Update the app on both, then pair again.",
    code: "That is not the code on the host's screen. Check it and try again.",
    paused: "Too many wrong codes. Wait ten seconds, then enter the host's new code.",
    taken: "That host is already paired with another phone.",
    stale: "The phone at that address is not in this game. Ask them to open it, then try again.",
    malformed:
        "The link closed on a message that could not be read. Your count is safe. " +
        "Update the app on both phones, then try again.",
    limit:
        `The link closed on more than it can carry (${MAX_PLAYERS} players a team, ` +
        `${MAX_MESSAGES} changes a game, 64 KB a message). Your count is safe.`,
};

export const PROBLEMS = {
    ...REFUSALS,
    unreachable: "The host did not answer. Check that both phones are on the same Wi-Fi.",
    listen: "This phone can't host just now. Try again, or let the other phone host.",
    storage: "The pairing could not be saved on this phone. Free some space, then try again.",
};

/** Thrown on a message that ends the connection. `reason` is a key of REFUSALS. */
export class Breach extends Error {
    constructor(reason) {
        super(REFUSALS[reason]);
        this.reason = reason;
    }
}
