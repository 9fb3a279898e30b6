import { copyFileSync, readFileSync } from "node:fs";
import path from "node:path";

import { reportCsv } from "@/rules/report/csv";
import { buildReport } from "@/rules/report/report";
import { scratchFile } from "@/testing/scratch";
import { openTestApp } from "@/testing/testApp";

import { listGames } from "./loadGames";

const fixture = (name) => path.join(__dirname, "fixtures", name);

// A season of invented players: a locked paired game with two mismatches, an ended game with
// recalls, a correction and an injury, and a live one. Never write this database again.
test("a season stored by version 1 opens whole and gives the same exports", async () => {
    const file = scratchFile();
    copyFileSync(fixture("version1.db"), file);
    const app = await openTestApp({ file });
    expect(app.game.getState().game).toMatchObject({ opponent: "Owls", state: "live" });
    expect(app.game.getState().field.ours).toHaveLength(11);

    const [team] = app.teams.getState().teams;
    expect(app.teams.getState().squads[team.id].lineups).toMatchObject([{ name: "Punt" }]);
    const games = await listGames(app.database, team.id);
    expect(games.map(({ state }) => state).sort()).toEqual(["ended", "live", "locked"]);

    for (const { id, opponent, paired } of games) {
        await app.game.getState().open(id);
        const stored = readFileSync(fixture(`version1-${opponent}.csv`), "utf8");
        expect(reportCsv(buildReport(app.game.getState().game))).toBe(stored);
        if (paired) await expect(verdictOf(app)).resolves.toMatch(/differed/);
    }
    await app.close();
});

function verdictOf({ comparison }) {
    return new Promise((resolve) => {
        const settle = ({ verdict }) => verdict && resolve(verdict.line);
        settle(comparison.getState());
        comparison.subscribe(settle);
    });
}
