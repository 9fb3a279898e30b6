import { pairedPhones, twoPhones } from "@/testing/pairedApps";
import { runSlips } from "@/testing/slips";
import { addTeam, kickOff, openTestApp } from "@/testing/testApp";

const A_MOMENT = 100;
// The wait, and the heartbeat that proves it.
const THE_WAIT = 34_000;

let phones, host, guest, clock, network, buzzes;

async function begin({ open = pairedPhones, team } = {}) {
    buzzes = { host: 0, guest: 0 };
    const haptics = (name) => ({ tick() {}, thump() {}, warn: () => (buzzes[name] += 1) });
    phones = await open({
        host: { team, haptics: haptics("host") },
        guest: { team, haptics: haptics("guest"), skew: 600_000 },
    });
    ({ host, guest, clock, network } = phones);
}

afterEach(() => phones?.close());

const comparison = (phone) => phone.app.comparison.getState();
const onBoth = (pick) => [host, guest].map((phone) => pick(comparison(phone)));
const banners = () => onBoth(({ banner }) => banner && `${banner.title}. ${banner.detail}`);
const progress = () => onBoth((state) => state.progress);
const lines = () => onBoth(({ verdict }) => verdict.line);
const twice = (value) => [value, value];
const firstKey = (phone) => comparison(phone).differences[0].key;

async function endBoth() {
    await Promise.all([host.game().end(), guest.game().end()]);
    await clock.advance(A_MOMENT);
}

describe("what both phones show", () => {
    test("the records agree", async () => {
        await begin();
        await runSlips(phones, [null, null, null]);
        expect(progress()).toEqual(twice("In step through #3"));
        await endBoth();
        expect(onBoth(({ verdict }) => verdict)).toEqual(
            twice({ line: "The counts agreed on all 3 plays.", notes: [] }),
        );
        expect(buzzes).toEqual({ host: 0, guest: 0 });
    });

    test("a head count differs: the banner at once, with one haptic", async () => {
        await begin();
        await runSlips(phones, [null]);
        await Promise.all([host.snap({ theirs: 10 }), guest.snap()]);
        await clock.advance(A_MOMENT);
        const expected = [
            "Counts differ on play #2. Eagles: you 10, they 11 (#21)",
            "Counts differ on play #2. Eagles: you 11, they 10 (#21)",
        ];
        expect(banners()).toEqual(expected);

        await runSlips(phones, [null, "ourShort", null]);
        expect(banners()).toEqual(expected);
        expect(onBoth(({ banner }) => banner.more)).toEqual([1, 1]);
        expect(buzzes).toEqual({ host: 1, guest: 1 });
        expect(lines()).toEqual(twice("The counts differed on play #2 and play #4."));
    });

    test("other jerseys: a banner while one of those players is short, then a note", async () => {
        await begin({ team: { minPlays: 1 } });
        await runSlips(phones, ["swapped"]);
        expect(banners()).toEqual([
            "Counts differ on play #1. Eagles: you had #22, they had #00",
            "Counts differ on play #1. Eagles: you had #00, they had #22",
        ]);

        await Promise.all([host.snap({ theirs: 12 }), guest.snap({ ours: 12 })]);
        await clock.advance(A_MOMENT);
        expect(banners()).toEqual([null, null]);
        expect(progress()).toEqual(twice("Checked through #2 · 1 difference"));
        expect(comparison(host).verdict).toEqual({
            line: "The counts differed on play #1.",
            notes: ["Play #1: Eagles: this phone had #22, the other phone had #00."],
        });
    });

    test("one has tapped and the other not yet: a banner after 30 seconds, until it does", async () => {
        await begin();
        await host.snap();
        await clock.advance(29_900);
        expect(progress()).toEqual(twice("Waiting for #1"));
        expect(banners()).toEqual([null, null]);

        await clock.advance(THE_WAIT - 29_900);
        expect(banners()).toEqual([
            "Counts differ on play #1. You counted it, they did not",
            "Counts differ on play #1. They counted it, you did not",
        ]);
        await guest.snap();
        await host.snap();
        await clock.advance(A_MOMENT);
        expect(banners()).toEqual([null, null]);
        expect(progress()).toEqual(twice("Waiting for #2"));

        await host.snap();
        await clock.advance(A_MOMENT);
        expect(progress()).toEqual(["You are 2 plays ahead", "They are 2 plays ahead"]);
    });

    test("a game that ends inside the wait says which play was not matched", async () => {
        await begin();
        await runSlips(phones, [null]);
        await guest.snap();
        await host.game().end();
        await clock.advance(A_MOMENT);
        expect(comparison(host).verdict).toMatchObject({
            line: "The counts were checked only through #1. Not matched yet: 1 play.",
            notes: ["Not matched yet. Play #2: The other phone counted it, this phone did not."],
        });
    });

    test("the wait is over once both have ended", async () => {
        await begin();
        await host.snap();
        await host.game().end();
        await clock.advance(A_MOMENT);
        expect(banners()).toEqual([null, null]);
        await endBoth();
        expect(onBoth(({ banner }) => banner.title)).toEqual(twice("Counts differ on play #1"));
    });

    test("recalled on one phone: the banner after the same wait, with the reason", async () => {
        await begin();
        await runSlips(phones, [null, null, null]);
        await host.game().recall({ number: 2, reason: "Penalty" });
        await clock.advance(29_900);
        expect(progress()).toEqual([
            "#2 recalled on your phone only",
            "#2 recalled on their phone only",
        ]);
        expect(banners()).toEqual([null, null]);
        await clock.advance(THE_WAIT - 29_900);
        expect(banners()).toEqual([
            "Counts differ on play #2. You recalled it (Penalty), they did not",
            "Counts differ on play #2. They recalled it (Penalty), you did not",
        ]);
    });

    test("an Undo on one phone is named as that, also seconds after the play", async () => {
        await begin();
        await runSlips(phones, [null, null]);
        await Promise.all([host.snap(), guest.snap()]);
        await host.game().recall({ number: 3 });
        await clock.advance(A_MOMENT);
        expect(progress()).toEqual([
            "#3 recalled on your phone only",
            "#3 recalled on their phone only",
        ]);
    });

    test("after a double tap was undone, the next play is awaited from whoever lacks it", async () => {
        await begin();
        await Promise.all([host.snap(), guest.snap()]);
        await host.snap();
        await host.game().recall({ number: 2 });
        await clock.advance(28_000);
        await guest.snap();
        await clock.advance(A_MOMENT);
        expect(progress()).toEqual([
            "Waiting for you to tap their #2",
            "Waiting for them to tap your #2",
        ]);
    });

    test("a phone is told that the other has ended, after its own last tap, until it reopens", async () => {
        await begin();
        await guest.snap();
        await guest.game().end();
        await clock.advance(A_MOMENT);
        expect(comparison(host).progress).toBe("Waiting for #1");
        expect(onBoth(({ theirEnd }) => theirEnd)).toEqual(["They have ended their game.", null]);
        await host.snap();
        await clock.advance(A_MOMENT);
        expect(comparison(host).progress).toBe("They have ended their game");

        await guest.game().reopen();
        await clock.advance(A_MOMENT);
        expect(comparison(host)).toMatchObject({ progress: "In step through #1", theirEnd: null });
    });

    test("a narrow banner gives up the end of a reason, not what happened", async () => {
        await begin();
        await runSlips(phones, [null]);
        await host.game().recall({ number: 1, reason: "Offside on the defense, replay the down" });
        await clock.advance(THE_WAIT);
        expect(onBoth(({ banner }) => banner.wordings.detail.at(-1))).toEqual([
            "You recalled: Offside on the defense, replay the down",
            "They recalled: Offside on the defense, replay the down",
        ]);
    });

    test("recalled on both: nothing", async () => {
        await begin();
        await runSlips(phones, [null, null]);
        await host.game().recall({ number: 2 });
        await clock.advance(25_000);
        await guest.game().recall({ number: 2 });
        await runSlips(phones, [null]);
        expect(progress()).toEqual(twice("In step through #3"));
        expect(buzzes).toEqual({ host: 0, guest: 0 });
    });

    test("a double tap that was undone: in step, with both numbers", async () => {
        await begin();
        await runSlips(phones, [null, null, null, null]);
        await Promise.all([host.snap(), guest.snap()]);
        await guest.snap();
        await guest.game().recall({ number: 6, reason: "Tapped twice" });
        await clock.advance(45_000);
        await runSlips(phones, [null]);
        expect(progress()).toEqual([
            "In step: their #7 is your #6",
            "In step: their #6 is your #7",
        ]);
        expect(buzzes).toEqual({ host: 0, guest: 0 });

        await runSlips(phones, ["ourShort"]);
        expect(onBoth(({ banner }) => banner.title)).toEqual([
            "Counts differ on play #7 (their #8)",
            "Counts differ on play #8 (their #7)",
        ]);
    });

    test.each([
        ["missed", ["their play #3", "play #3"]],
        ["extra", ["play #3", "their play #3"]],
    ])("one %s play: one banner, not one for each later play", async (slip, names) => {
        await begin();
        await runSlips(phones, [null, null, slip, null, null, null, null]);
        expect(onBoth(({ banner }) => [banner.title, banner.more])).toEqual(
            names.map((name) => [`Counts differ on ${name}`, 0]),
        );
        expect(buzzes).toEqual({ host: 1, guest: 1 });
    });

    test("the link is down: how far the check reached, and no banner until caught up", async () => {
        await begin();
        await runSlips(phones, [null, null]);
        network.drop();
        await runSlips(phones, ["ourShort", null]);
        expect(progress()).toEqual(twice("Checked through #2"));
        expect(lines()).toEqual(twice("The counts were checked only through #2."));
        expect(buzzes).toEqual({ host: 0, guest: 0 });

        network.restore();
        await phones.synced();
        await clock.advance(A_MOMENT);
        expect(onBoth(({ banner }) => banner.title)).toEqual(twice("Counts differ on play #3"));
    });

    test("a link that dies without a word does not run out the wait", async () => {
        await begin();
        await host.snap();
        await clock.advance(24_000);
        network.drop();
        await guest.snap();
        await clock.advance(60_000);
        network.restore();
        await phones.synced();
        await clock.advance(THE_WAIT);
        expect(progress()).toEqual(twice("In step through #1"));
        expect(buzzes).toEqual({ host: 0, guest: 0 });
    });

    test("a banner outlasts a restart with the link down, without another haptic", async () => {
        await begin();
        await runSlips(phones, [null, "missed", null]);
        const before = banners();
        network.drop();
        await runSlips(phones, [null]);
        await host.restart();
        await clock.advance(A_MOMENT);
        expect(banners()).toEqual(before);
        expect(comparison(host).banner.more).toBe(0);
        expect(comparison(host).progress).toBe("Checked through #2");
        expect(buzzes).toEqual({ host: 1, guest: 1 });
    });

    test("plays from before pairing, and before the other phone started, are notes", async () => {
        await begin({ open: twoPhones });
        await host.game().start();
        await runSlips(phones, ["extra", "extra"]);
        expect(comparison(host).verdict.line).toMatch(/^The other phone never joined/);

        await guest.game().start();
        await runSlips(phones, [null]);
        await phones.pair();
        await runSlips(phones, [null]);
        expect(buzzes).toEqual({ host: 0, guest: 0 });
        expect(comparison(host).verdict).toEqual({
            line: "The counts agreed wherever both phones counted, on 2 plays.",
            notes: [
                "The other phone had not started for plays #1–#2.",
                "Eagles: not counted here on play #3.",
                "Hawks: not counted on the other phone on play #3.",
            ],
        });
    });
});

describe("settling", () => {
    test.each([
        ["ourShort", "correct", 4],
        ["swapped", "correct", 4],
        ["extra", "recall", 3],
        ["recalled", "recount", 4],
        ["missed", "add", 4],
    ])(
        "%s, by a %s that changes one phone and clears both banners",
        async (slip, kind, playsRun) => {
            await begin();
            await runSlips(phones, [null, slip, null, null]);
            const theirs = guest.game().game;
            await comparison(host).settle([firstKey(host)]);
            await clock.advance(A_MOMENT);

            expect(banners()).toEqual([null, null]);
            expect(host.game().game.changes.at(-1)).toMatchObject({
                kind,
                reason: "To match the other phone",
            });
            expect(guest.game().game).toBe(theirs);
            await runSlips(phones, [null]);
            expect(lines()).toEqual(twice(`The counts agreed on all ${playsRun + 1} plays.`));
        },
    );

    test("an added play takes the next number, and the next difference takes its place", async () => {
        await begin();
        await runSlips(phones, ["missed", "missed", null, null, "ourShort"]);
        await comparison(host).settle([comparison(host).differences[1].key]);
        await comparison(host).settle([firstKey(host)]);
        await clock.advance(A_MOMENT);
        expect(host.game().game.plays.slice(3)).toMatchObject([
            { number: 4, addedAfter: 0 },
            { number: 5, addedAfter: 0 },
        ]);
        expect(onBoth(({ banner }) => [banner.title, banner.more])).toEqual([
            ["Counts differ on play #3 (their #5)", 0],
            ["Counts differ on play #5 (their #3)", 0],
        ]);
    });

    test("happens once when asked twice", async () => {
        await begin();
        await runSlips(phones, [null, "missed", null]);
        const key = firstKey(host);
        const outcomes = await Promise.allSettled([1, 2].map(() => comparison(host).settle([key])));
        expect(outcomes.map(({ status }) => status)).toEqual(["fulfilled", "rejected"]);
        expect(host.game().game.changes).toHaveLength(1);
    });

    test("is refused if the other phone has settled meanwhile", async () => {
        await begin();
        await runSlips(phones, [null, "missed", null]);
        const key = firstKey(host);
        await comparison(guest).settle([firstKey(guest)]);
        await clock.advance(A_MOMENT);
        await expect(comparison(host).settle([key])).rejects.toThrow("That difference has gone");
        expect(host.game().game.changes).toEqual([]);
    });

    test("of several is refused whole if one of them has changed", async () => {
        await begin();
        await runSlips(phones, ["ourShort", "ourShort"]);
        const keys = comparison(host).differences.map(({ key }) => key);
        await comparison(guest).settle([firstKey(guest)]);
        await clock.advance(A_MOMENT);
        await expect(comparison(host).settle(keys)).rejects.toThrow("Nothing was settled");
        expect(host.game().game.changes).toEqual([]);
    });

    test("needs an ended game to be reopened", async () => {
        await begin();
        await runSlips(phones, ["ourShort"]);
        await endBoth();
        await expect(comparison(host).settle([firstKey(host)])).rejects.toThrow("Reopen it");
    });

    test("keeping my count clears only my banner, for good, and is in the record", async () => {
        await begin();
        await runSlips(phones, [null, "missed", null]);
        await comparison(host).keep([firstKey(host)]);
        await host.restart();
        await runSlips(phones, [null, null]);
        expect(banners()).toEqual([null, expect.stringContaining("play #2")]);
        const keptNote = expect.stringMatching(
            /^Their play #2: The other phone counted it, this phone did not. This phone kept its count at \d/,
        );
        expect(comparison(host).verdict).toEqual({
            line: "The counts differed on their play #2.",
            notes: [keptNote],
        });

        await comparison(guest).settle([firstKey(guest)]);
        await clock.advance(A_MOMENT);
        expect(comparison(host).verdict).toEqual({
            line: "The counts agreed on all 4 plays.",
            notes: [keptNote],
        });
        await expect(host.app.database.commit([["DELETE FROM kept_counts"]])).rejects.toThrow(
            "never deleted",
        );
    });

    test("keeping covers neither the next slip nor a new difference on the same play", async () => {
        await begin();
        await runSlips(phones, ["ourShort", "missed"]);
        await comparison(host).keep(comparison(host).differences.map(({ key }) => key));
        await runSlips(phones, ["missed"]);
        expect(comparison(host).banner).toMatchObject({
            title: "Counts differ on play #3",
            more: 0,
        });

        await guest.game().correct({ number: 1, marks: { ours: [guest.players[0].id] } });
        await clock.advance(A_MOMENT);
        expect(comparison(host).banner).toMatchObject({
            title: "Counts differ on play #1",
            more: 1,
        });
    });
});

test("a snap is neither sent nor compared until it has had time to be painted", async () => {
    await begin();
    await clock.advance(A_MOMENT);
    network.recording.length = 0;
    await host.snap();
    await clock.advance(16);
    expect(network.recording).toEqual([]);
    expect(progress()).toEqual([null, null]);
    await clock.advance(34);
    expect(progress()).toEqual(twice("Waiting for #1"));
});

test("the verdict is frozen at lock", async () => {
    await begin();
    await runSlips(phones, [null, "ourShort"]);
    await endBoth();
    await host.game().lock();
    const { verdict } = comparison(host);
    expect(verdict.line).toBe("The counts differed on play #2.");

    await guest.game().reopen();
    await comparison(guest).settle([firstKey(guest)]);
    await host.restart();
    await clock.advance(THE_WAIT);
    expect(comparison(host)).toMatchObject({ verdict, banner: null });
    await expect(comparison(host).keep([firstKey(host)])).rejects.toThrow("locked");
    await expect(host.app.database.commit([["UPDATE verdicts SET line = ''"]])).rejects.toThrow(
        "locked",
    );
});

test("a solo game has nothing to compare", async () => {
    phones = await openTestApp();
    await kickOff(phones, (await addTeam(phones)).teamId);
    expect(phones.comparison.getState()).toMatchObject({
        banner: null,
        progress: null,
        verdict: null,
    });
});
