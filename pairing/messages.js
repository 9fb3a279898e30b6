import { Buffer } from "buffer";
import * as z from "zod";

import { MAX_PLAYERS, playerInput, reasonInput, teamInput } from "@/rules/inputs";

import { MAX_MESSAGES, PROTOCOL_VERSION } from "./limits";
import { Breach, REFUSALS } from "./problems";

// About the year 2286. A difference between two clocks has the same bounds.
const MAX_TIME = 1e13;
const PAST_A_LIMIT = "limit";

const time = z.int().min(-MAX_TIME).max(MAX_TIME);
const count = z.int().min(0).max(MAX_MESSAGES, PAST_A_LIMIT);
const ordinal = count.min(1);
const key = z.string().min(1).max(64);
const secret = z.string().regex(/^[0-9a-f]{32}$/);

const distinct = (values) => new Set(values).size === values.length;
const teamOf = (member) => z.array(member).max(MAX_PLAYERS, PAST_A_LIMIT);
const keys = teamOf(key).refine(distinct);

const PAYLOADS = {
    knock: z.object({
        version: z.literal(PROTOCOL_VERSION),
        token: secret,
        code: z.string().max(4).nullable(),
        clock: time,
    }),
    beat: z.object({
        pairingId: secret,
        stored: count,
        sent: count,
        clock: time,
        lag: time.nullable(),
        offset: time,
        startedAt: time.nullable(),
        ended: z.boolean(),
        locked: z.boolean(),
    }),
    // A reason that we have never heard of comes from a later version.
    refusal: z.object({ refusal: z.enum(Object.keys(REFUSALS)).catch("version") }),
    roster: teamInput.omit({ season: true }).extend({
        players: teamOf(playerInput.extend({ key, playing: z.boolean() })).refine((players) =>
            ["key", "jersey"].every((name) => distinct(players.map((player) => player[name]))),
        ),
    }),
    play: z.object({
        number: ordinal,
        at: time,
        quarter: z.int().min(1).max(9).nullable(),
        marks: z.object({ ours: keys, theirs: keys }),
        addedAfter: count.nullable(),
        placedAt: time.nullable(),
    }),
    recall: z.object({ number: ordinal, at: time, reason: reasonInput }),
};

const envelope = z.discriminatedUnion("type", [
    z.object({ type: z.literal("hello"), seq: z.literal(0), payload: z.looseObject({}) }),
    z.object({ type: z.enum(["roster", "play", "recall"]), seq: ordinal, payload: z.unknown() }),
]);

function checked(schema, value) {
    const { success, data, error } = schema.safeParse(value);
    if (success) return data;
    const pastLimit = error.issues.some(({ message }) => message === PAST_A_LIMIT);
    throw new Breach(pastLimit ? "limit" : "malformed");
}

function parsed(line) {
    try {
        return JSON.parse(line);
    } catch {
        throw new Breach("malformed");
    }
}

function kindOfHello(payload) {
    if ("refusal" in payload) return "refusal";
    if (!("version" in payload)) return "beat";
    // Asked before the rest is read, since another version's knock may have any shape.
    if (payload.version !== PROTOCOL_VERSION) throw new Breach("version");
    return "knock";
}

/** A checked message. Its `kind` is its type, or for a `hello` "knock", "beat" or "refusal". */
export function decode(line) {
    const { type, seq, payload } = checked(envelope, parsed(line));
    const kind = type === "hello" ? kindOfHello(payload) : type;
    return { type, kind, seq, payload: checked(PAYLOADS[kind], payload) };
}

export const encode = ({ type, seq, payload }) =>
    Buffer.from(`${JSON.stringify({ type, seq, payload })}\n`);

export const hello = (payload) => ({ type: "hello", seq: 0, payload });

/** 128 random bits, for a token or a pairing id. */
export const newSecret = (randomBytes) => Buffer.from(randomBytes(16)).toString("hex");
