import { simulateGame, summarise } from "./score";

const GAMES = 200;

test(`${GAMES} simulated games keep every promise`, async () => {
    const games = [];
    for (let index = 0; index < GAMES; index += 1) games.push(await simulateGame("unit", index));
    expect(games.flatMap(({ faults }) => faults)).toEqual([]);

    // Only 60 games have such a slip, so these floors allow for chance. The benchmark has the rates.
    const named = summarise(games)["missed or extra play"];
    expect(named["named exactly %"]).toBeGreaterThanOrEqual(80);
    expect(named["within one %"]).toBeGreaterThanOrEqual(95);
}, 600_000);
