import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

import { checkInput, lineupInput, playerInput, teamInput } from "@/rules/inputs";
import { requireFreeName } from "@/rules/lineups";
import { requireFreeJersey, requireRoomFor } from "@/rules/players";
import Refusal from "@/rules/Refusal";
import { listGames, listLiveGames } from "@/storage/loadGames";
import { deleteUnstartedGames } from "@/storage/saveGames";
import * as stored from "@/storage/teams";

// Screens read afresh whenever they come to the front. What has not changed is not drawn again.
const unlessSame = (known, read) => (JSON.stringify(known) === JSON.stringify(read) ? known : read);

/** Teams and live games; and by team id, once loaded, `squads` (players, lineups) and `games`. */
export function createTeamsStore({ database, now, newId }) {
    return createStore((set, get) => {
        async function load() {
            const teams = await stored.listTeams(database);
            const liveGames = await listLiveGames(database);
            set({
                teams: unlessSame(get().teams, teams),
                liveGames: unlessSame(get().liveGames, liveGames),
            });
        }

        function keep(kind, teamId, read) {
            const known = get()[kind];
            set({ [kind]: { ...known, [teamId]: unlessSame(known[teamId], read) } });
            return read;
        }

        const loadSquad = async (teamId) =>
            keep("squads", teamId, await stored.loadSquad(database, teamId));

        const loadGames = async (teamId) =>
            keep("games", teamId, await listGames(database, teamId));

        // Each change is worked out from the squad that the one before it left.
        const inTurn = pLimit(1);

        async function changeSquad(teamId, statementsFor) {
            await inTurn(async () =>
                database.commit(statementsFor(await stored.loadSquad(database, teamId))),
            );
            await Promise.all([loadSquad(teamId), load()]);
        }

        return {
            teams: [],
            liveGames: [],
            squads: {},
            games: {},
            load,
            loadSquad,

            /** Reads all that a team's screens show, since a game may have changed any of it. */
            open: (teamId) => Promise.all([loadGames(teamId), loadSquad(teamId), load()]),

            /** Creates a team when `teamId` is null. Resolves to the team's id. */
            async saveTeam(teamId, input) {
                const team = checkInput(teamInput, input);
                const id = teamId ?? newId();
                await database.commit([
                    teamId ? stored.updateTeam(id, team) : stored.insertTeam(id, team, now()),
                ]);
                await load();
                return id;
            },

            async deleteTeam(teamId) {
                if ((await loadGames(teamId)).length > 0) {
                    throw new Refusal("This team has game records, so it stays.");
                }
                await database.commit([deleteUnstartedGames(), stored.deleteTeam(teamId)]);
                await load();
            },

            addPlayers: (teamId, inputs) =>
                changeSquad(teamId, ({ players }) => {
                    requireRoomFor(players.length + inputs.length);
                    const added = inputs.map((input) => ({
                        ...checkInput(playerInput, input),
                        id: newId(),
                    }));
                    added.forEach((player) => requireFreeJersey([...players, ...added], player));
                    return added.map((player) => stored.insertPlayer(teamId, player));
                }),

            editPlayer: (teamId, playerId, input) =>
                changeSquad(teamId, ({ players }) => {
                    const player = checkInput(playerInput, input);
                    requireFreeJersey(players, { ...player, id: playerId });
                    return [stored.updatePlayer(playerId, player)];
                }),

            /** Deletes a player, or archives one who has game records. */
            removePlayer: (teamId, playerId) =>
                changeSquad(teamId, ({ players, lineups }) => [
                    // A pairing that was abandoned before kickoff still lists the player.
                    deleteUnstartedGames(),
                    players.find(({ id }) => id === playerId)?.hasRecords
                        ? stored.archivePlayer(playerId)
                        : stored.deletePlayer(playerId),
                    ...lineups.map(({ id, name, playerIds }) =>
                        stored.updateLineup(id, {
                            name,
                            playerIds: playerIds.filter((other) => other !== playerId),
                        }),
                    ),
                ]),

            /** Creates a lineup when `lineupId` is null. */
            saveLineup: (teamId, lineupId, input) =>
                changeSquad(teamId, ({ lineups }) => {
                    const lineup = checkInput(lineupInput, input);
                    requireFreeName(lineups, { ...lineup, id: lineupId });
                    return [
                        lineupId
                            ? stored.updateLineup(lineupId, lineup)
                            : stored.insertLineup(teamId, newId(), lineup),
                    ];
                }),

            deleteLineup: (teamId, lineupId) =>
                changeSquad(teamId, () => [stored.deleteLineup(lineupId)]),
        };
    });
}
