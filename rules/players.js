import { MAX_PLAYERS } from "./inputs";
import Refusal from "./Refusal";

export const fullName = ({ firstName, lastName }) =>
    lastName ? `${firstName} ${lastName}` : firstName;

export const playerLabel = ({ jersey, firstName }) => `#${jersey} ${firstName}`;

export const numberAndName = (player) => `#${player.jersey} ${fullName(player)}`;

export const isAvailable = (player) => player.status === "available";

/** By number, and 0 before 00, 7 before 07. */
export const byJersey = (a, b) =>
    Number(a.jersey) - Number(b.jersey) || a.jersey.length - b.jersey.length;

export const inJerseyOrder = (players) => [...players].sort(byJersey);

/** The jerseys of the players with these ids, in the order of `players`. */
export function jerseysOf(players, ids) {
    const wanted = new Set(ids);
    return players.filter(({ id }) => wanted.has(id)).map(({ jersey }) => jersey);
}

export function requireFreeJersey(players, { id, jersey }) {
    const wearer = players.find((other) => other.jersey === jersey && other.id !== id);
    if (wearer) {
        throw new Refusal(`${fullName(wearer)} already wears #${jersey}.`, { field: "jersey" });
    }
}

export function requireRoomFor(playerCount) {
    if (playerCount > MAX_PLAYERS) {
        throw new Refusal(`A team holds up to ${MAX_PLAYERS} players; this makes ${playerCount}.`);
    }
}
