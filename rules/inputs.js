import * as z from "zod";

import { INVISIBLE } from "./invisible";
import Refusal from "./Refusal";

export const MAX_PLAYERS = 200;

const visible = (text) => text.replace(INVISIBLE, "").trim();

const asDigits = (text) => visible(text).normalize("NFKC");

const asOneLine = (text) =>
    visible(text)
        .normalize("NFC")
        .replace(/[\s\p{Cc}]+/gu, " ")
        .trim();

const tidied = (tidy, maxLength) =>
    z.string().overwrite(tidy).max(maxLength, `Use ${maxLength} characters or fewer.`);

const line = (maxLength) => tidied(asOneLine, maxLength);

// Null comes back in when a form's checked output is checked again by a store.
const optional = (text) => text.nullish().transform((value) => value || null);

function wholeNumber(min, max) {
    const message = `Enter a whole number from ${min} to ${max}.`;
    return z.coerce
        .string()
        .overwrite(asDigits)
        .regex(/^\d+$/, message)
        .transform(Number)
        .pipe(z.number(message).min(min, message).max(max, message));
}

/** Text, never a number: 0, 00, 7 and 07 are four jerseys. */
const jerseyInput = z
    .string()
    .overwrite((text) => asDigits(text).replace(/^#\s*/, ""))
    .regex(/^\d{1,3}$/, "Enter a number of 1 to 3 digits.");

export const minPlaysInput = wholeNumber(0, 99);

export const reasonInput = optional(tidied(visible, 200));

export const teamInput = z.object({
    name: line(40).min(1, "Enter the team's name."),
    minPlays: minPlaysInput,
    playersPerSide: wholeNumber(4, 12).default(11),
    season: optional(line(40)),
});

export const playerInput = z.object({
    jersey: jerseyInput,
    firstName: line(40).min(1, "Enter a name."),
    lastName: optional(line(40)),
});

export const lineupNameInput = line(30).min(1, "Enter a name for the lineup.");

export const lineupInput = z.object({
    name: lineupNameInput,
    playerIds: z.array(z.string()).min(1, "Tick at least one player."),
});

export const attendanceInput = z
    .object({ status: z.enum(["available", "absent", "injured"]), reason: reasonInput })
    .refine(({ status, reason }) => status === "available" || reason !== null, {
        path: ["reason"],
        message: "Give a reason.",
    })
    .transform(({ status, reason }) => ({
        status,
        reason: status === "available" ? null : reason,
    }));

export const gameInput = z.object({
    opponent: line(40).min(1, "Enter the opponent's name."),
    date: z.iso.date("Pick the game's date."),
    minPlays: minPlaysInput,
    paired: z.boolean().default(false),
    // By player id. A player who is not listed is available.
    attendance: z.record(z.string(), attendanceInput).default({}),
});

/** Returns the cleaned value, or refuses with the first problem. */
export function checkInput(schema, value) {
    const result = schema.safeParse(value);
    if (result.success) return result.data;
    const [{ message, path }] = result.error.issues;
    throw new Refusal(message, { field: path.join(".") || undefined });
}
