import { randomBytes, randomUUID } from "node:crypto";

import { openStores } from "@/stores/openStores";

import { emptyNetwork } from "./network";
import { testServices } from "./services";
import { sqliteConnection } from "./sqliteConnection";

const FIRST_NAMES = `Avery Bo Caleb Dante Eli Finn Gus Hugo Isa Jalen Kai Lee Mateo Noor Omar Pax
    Quinn Rory Sam Theo Uri Vic Wes Xavi Zane`.split(/\s+/);
const JERSEYS = "00 2 3 5 7 9 10 12 15 18 21 22 24 28 32 33 44 50 54 56 62 70 77 84 88".split(" ");
const LAST_NAMES = ["Stone", "Peña", "Okafor", "Lindqvist", "Navarro", "Tanaka", "Haddad"];

const nothing = () => {};

/** The whole app without its screens, in plain Node. `device` overrides any part of the phone. */
export const openTestApp = ({ file = ":memory:", ...device } = {}) =>
    openStores({
        connect: async () => sqliteConnection(file),
        now: () => Date.now(),
        newId: () => randomUUID(),
        randomBytes: (length) => new Uint8Array(randomBytes(length)),
        haptics: { tick: nothing, thump: nothing, warn: nothing },
        onForeground: () => nothing,
        localNetwork: emptyNetwork(),
        services: testServices(),
        ...device,
    });

/** Invented players. Past the first 25, jerseys have three digits. */
export const inventPlayers = (count) =>
    Array.from({ length: count }, (_, index) => ({
        jersey: JERSEYS[index] ?? String(75 + index),
        firstName: FIRST_NAMES[index % FIRST_NAMES.length],
        lastName: LAST_NAMES[index % LAST_NAMES.length],
    }));

/** Resolves to `{ teamId, players }`, the players in jersey order with their ids. */
export async function addTeam(app, { players = inventPlayers(25), ...team } = {}) {
    const { saveTeam, addPlayers } = app.teams.getState();
    const teamId = await saveTeam(null, { name: "Hawks", minPlays: 8, ...team });
    await addPlayers(teamId, players);
    return { teamId, players: app.teams.getState().squads[teamId].players };
}

/** Starts a game and leaves it open. Resolves to its id. */
export async function kickOff(app, teamId, input = {}) {
    const { minPlays } = app.teams.getState().teams.find(({ id }) => id === teamId);
    const { create, start } = app.game.getState();
    const id = await create(teamId, { opponent: "Eagles", date: "2027-09-11", minPlays, ...input });
    await start();
    return id;
}

/** Snaps `count` plays with exactly these players of ours on the field. */
export async function runPlays(app, players, count = 1) {
    const { setField, snap } = app.game.getState();
    await setField({ marks: { ours: players.map(({ id }) => id) } });
    for (let play = 0; play < count; play += 1) await snap();
}
