import { attendanceInput, checkInput, minPlaysInput, playerInput } from "../inputs";
import { inJerseyOrder, isAvailable, requireFreeJersey, requireRoomFor } from "../players";
import Refusal from "../Refusal";
import { noteChange } from "./changes";
import { availableAmong, withOnField } from "./field";
import { requireState } from "./states";

// Whoever has just gone out leaves the field, also that of an ended game, which may be reopened.
function withRoster(game, side, edits) {
    const roster = { ...game.rosters[side], ...edits };
    if (edits.players) roster.players = inJerseyOrder(edits.players);
    return {
        ...game,
        rosters: { ...game.rosters, [side]: roster },
        field: withOnField(game.field, side, availableAmong(roster, game.field[side])),
    };
}

function changePlayer(game, { playerId, kind, at }, after, extras = () => ({})) {
    requireState(game, "live");
    const { players } = game.rosters.ours;
    const player = players.find(({ id }) => id === playerId);
    if (!player) throw new Refusal("That player is not in this game.");

    const keys = Object.keys(after);
    if (keys.every((key) => player[key] === after[key])) return game;
    const before = Object.fromEntries(keys.map((key) => [key, player[key]]));
    const changed = { ...player, ...after, ...extras(player) };
    return withRoster(noteChange(game, { kind, at, playerId, before, after }), "ours", {
        players: players.map((other) => (other === player ? changed : other)),
    });
}

export function setPlayerStatus(game, { playerId, at, ...input }) {
    const after = checkInput(attendanceInput, input);
    // A tile's place outlives its player's exit, so that the other tiles stay put.
    const keepTile = (player) => ({ hasTile: player.hasTile || isAvailable(after) });
    return changePlayer(game, { playerId, kind: "status", at }, after, keepTile);
}

export function renamePlayer(game, { playerId, at, ...input }) {
    const after = checkInput(playerInput, input);
    requireFreeJersey(game.rosters.ours.players, { id: playerId, jersey: after.jersey });
    return changePlayer(game, { playerId, kind: "rename", at }, after);
}

export function addLateArrival(game, { playerId, at, ...input }) {
    requireState(game, "live");
    const after = checkInput(playerInput, input);
    const { players } = game.rosters.ours;
    if (players.some(({ id }) => id === playerId)) return game;
    requireFreeJersey(players, after);
    requireRoomFor(players.length + 1);
    const player = { id: playerId, ...after, status: "available", reason: null, hasTile: true };
    return withRoster(noteChange(game, { kind: "arrive", at, playerId, after }), "ours", {
        players: [...players, player],
    });
}

export function setMinimum(game, { minPlays, at }) {
    requireState(game, "live");
    const before = game.rosters.ours.minPlays;
    const after = checkInput(minPlaysInput, minPlays);
    if (after === before) return game;
    const noted = noteChange(game, { kind: "minimum", at, before, after });
    return withRoster(noted, "ours", { minPlays: after });
}

/** Takes the paired phone's roster. Anyone it no longer lists stays, as absent, with their plays. */
export function setOpponentRoster(game, { roster }) {
    if (game.state === "locked") return game;
    const known = game.rosters.theirs?.players ?? [];
    const hadTile = new Set(known.filter(({ hasTile }) => hasTile).map(({ id }) => id));
    const listed = new Set(roster.players.map(({ id }) => id));
    const dropped = known
        .filter(({ id }) => !listed.has(id))
        .map((player) => ({ ...player, status: "absent" }));
    const players = [...roster.players, ...dropped].map((player) => ({
        ...player,
        hasTile: hadTile.has(player.id) || isAvailable(player),
    }));
    return withRoster(game, "theirs", { ...roster, players });
}
