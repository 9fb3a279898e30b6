import UpgradeNeeded from "@/rules/UpgradeNeeded";
import { createNoBilling } from "@/services/noBilling";
import { spendFreeGames } from "@/testing/freeGames";
import { scratchFile } from "@/testing/scratch";
import { buyEverything, testServices } from "@/testing/services";
import { addTeam, kickOff, openTestApp, runPlays } from "@/testing/testApp";

const DAY = 24 * 60 * 60 * 1000;
const NOTHING = { pro: false, paired: false };

let app, phone, teamId, players, switches, time;
const onFront = new Set();
const comeToFront = () => Promise.all([...onFront].map((listener) => listener()));
const purchases = () => app.purchases.getState();
const game = () => app.game.getState();
const settled = () => new Promise(setImmediate);

async function restart(changes) {
    await app.close();
    app = await openTestApp({ ...phone, ...changes });
    await settled();
}

beforeEach(async () => {
    const services = testServices();
    switches = services.billingSwitches;
    time = Date.UTC(2027, 8, 11);
    phone = {
        file: scratchFile(),
        services,
        now: () => time,
        onForeground(listener) {
            onFront.add(listener);
            return () => onFront.delete(listener);
        },
    };
    app = await openTestApp(phone);
    ({ teamId, players } = await addTeam(app));
});
afterEach(() => app.close());

test("a game counts once: not while it waits to pair, and not again when reopened", async () => {
    await game().create(teamId, {
        opponent: "Owls",
        date: "2027-09-11",
        minPlays: 8,
        paired: true,
    });
    await purchases().refresh();
    expect(purchases().freeGames).toBe(3);

    await game().start();
    await game().end();
    await game().reopen();
    await purchases().refresh();
    expect(purchases().freeGames).toBe(2);
});

test("past the limit a new game is refused, and an old one is still reopened and counted", async () => {
    await spendFreeGames(app, teamId);
    await expect(kickOff(app, teamId)).rejects.toThrow(UpgradeNeeded);
    await game().reopen();
    await runPlays(app, players.slice(0, 11));
    expect(game().game.plays).toHaveLength(2);
});

test.each(["cancel", "failure", "pending"])(
    "a purchase ending in %s changes nothing",
    async (outcome) => {
        await spendFreeGames(app, teamId);
        switches.outcome = outcome;
        expect(await purchases().purchase("pro")).toBe(outcome);
        await restart();
        expect(await purchases().restore()).toBe("nothingToRestore");
        await expect(kickOff(app, teamId)).rejects.toThrow(UpgradeNeeded);
    },
);

test("a purchase holds through restarts for 7 days offline, and returns with the store", async () => {
    await spendFreeGames(app, teamId);
    await purchases().purchase("pro");
    switches.offline = true;
    time += 7 * DAY;
    await restart();
    await kickOff(app, teamId);

    time += 1;
    await expect(kickOff(app, teamId)).rejects.toThrow("not been checked");
    expect(await purchases().restore()).toBe("unreachable");
    await runPlays(app, players.slice(0, 11));
    expect(game().game.plays).toHaveLength(1);

    switches.offline = false;
    await expect(kickOff(app, teamId)).resolves.toEqual(expect.any(String));
});

test.each([
    ["launch", () => restart()],
    ["return to the foreground", () => comeToFront()],
])("each %s starts the offline days afresh", async (_, check) => {
    await buyEverything(app);
    time += 6 * DAY;
    await check();
    switches.offline = true;
    time += 6 * DAY;
    await restart();
    expect(purchases().owned).toEqual({ pro: true, paired: true });
});

test("an expiry is noticed on returning to the foreground", async () => {
    await buyEverything(app);
    switches.expiresAt = time;
    await comeToFront();
    expect(purchases().owned).toEqual(NOTHING);
});

test("a release build sells nothing, and ignores what a development build bought", async () => {
    await spendFreeGames(app, teamId);
    await buyEverything(app);
    await restart({ services: { ...phone.services, createBilling: createNoBilling } });
    expect(await purchases().purchase("pro")).toBe("failure");
    await expect(kickOff(app, teamId)).rejects.toThrow(UpgradeNeeded);
});

describe("with a store that is slow to answer", () => {
    let answer;
    beforeEach(async () => {
        await spendFreeGames(app, teamId);
        const createBilling = (receipts) => ({
            ...phone.services.createBilling(receipts),
            getEntitlement: () => new Promise((resolve) => (answer = resolve)),
        });
        await restart({ services: { ...phone.services, createBilling } });
    });

    test("a blocked Start still gets its answer", async () => {
        await expect(kickOff(app, teamId)).rejects.toThrow(UpgradeNeeded);
    });

    test("a check from before a purchase does not undo it", async () => {
        await purchases().purchase("pro");
        answer({ ...NOTHING, expiresAt: null });
        await settled();
        expect(purchases().owned.pro).toBe(true);
    });
});
