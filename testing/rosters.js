import { fullName } from "@/rules/players";
import { parseRoster } from "@/rules/roster/parseRoster";

/** The players that the parser includes, each as "12 Sam Jones". */
export const includedPlayers = (text) =>
    parseRoster(text)
        .filter(({ include }) => include)
        .map((row) => `${row.jersey} ${fullName(row)}`);
