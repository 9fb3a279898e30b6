import { diceFor } from "./dice";

export const PHONES = ["host", "guest"];
export const ROSTER_SIZE = 20;

const EVERYONE = Array.from({ length: ROSTER_SIZE }, (_, index) => index);
const UNITS = [EVERYONE.slice(0, 11), EVERYONE.slice(6, 17)];

/** Slips after which the records still agree. */
export const HARMLESS = ["none", "recalled on both", "double tap undone"];
export const PLAY_SLIPS = ["missed play", "double tap left", "stray tap"];
const OTHER_SLIPS = ["head count", "wrong jersey", "recalled on one"];
const SLIPS = [...HARMLESS, ...PLAY_SLIPS, ...OTHER_SLIPS];
export const GAME_KINDS = [...SLIPS, "three slips"];

function substitute(unit, dice) {
    const out = dice.pick(unit);
    const bench = EVERYONE.filter((player) => !unit.includes(player));
    return [...unit.filter((player) => player !== out), dice.pick(bench)];
}

/** What happened on the field: drives of one lineup each, with the odd substitution and timeout. */
function truePlays(dice) {
    const plays = [];
    const total = dice.between(20, 40);
    let at = 0;
    for (let drive = 0; plays.length < total; drive += 1) {
        let teams = { host: UNITS[drive % 2], guest: UNITS[(drive + 1) % 2] };
        at += dice.seconds(0, 45);
        for (let left = dice.between(3, 10); left > 0 && plays.length < total; left -= 1) {
            const team = dice.pick(PHONES);
            if (dice.chance(0.15)) teams = { ...teams, [team]: substitute(teams[team], dice) };
            at += dice.seconds(26, 45) + (dice.chance(0.04) ? dice.seconds(30, 90) : 0);
            plays.push({ at, teams });
        }
    }
    return plays;
}

/** How long after each snap a monitor taps: promptly, late by habit, or any time in 25 seconds. */
function lagOf(dice) {
    const habit = dice.between(5, 20);
    const [low, high] = dice.pick([
        [0, 6],
        [habit - 5, habit + 5],
        [0, 25],
    ]);
    return () => dice.seconds(low, high);
}

/** Edits the two monitors' taps of one play. `own` belongs to the monitor who slips. */
function makeSlip(kind, { own, other, nextAt, dice }) {
    const recall = (tap) => (tap.recallAt = tap.at + dice.seconds(3, 12));
    const extra = (at) => ({ ...own, at, truth: null });
    const team = dice.pick(PHONES);
    const mark = (players) => (own.teams = { ...own.teams, [team]: players });

    if (kind === "missed play") return [];
    if (kind === "double tap left") return [own, extra(own.at + dice.between(200, 2000))];
    if (kind === "stray tap") return [own, extra(dice.between(own.at + 1, nextAt - 1))];
    if (kind === "double tap undone") {
        const twice = extra(own.at + dice.between(200, 2000));
        recall(twice);
        return [own, twice];
    }
    if (kind === "head count") mark(own.teams[team].slice(1));
    if (kind === "wrong jersey") mark(substitute(own.teams[team], dice));
    if (kind.startsWith("recalled")) recall(own);
    if (kind === "recalled on both") other.recallAt = other.at + (own.recallAt - own.at);
    return [own];
}

function mishaps(dice, length) {
    const some = (most, make) => Array.from({ length: dice.between(0, most) }, make);
    const at = () => dice.between(0, length);
    return [
        ...some(3, () => at()).flatMap((start) => [
            { at: start, type: "drop" },
            { at: start + dice.seconds(2, dice.chance(0.7) ? 20 : 240), type: "restore" },
        ]),
        ...some(2, () => ({ at: at(), type: "reset" })),
        ...some(2, () => ({ at: at(), type: "restart", phone: dice.pick(PHONES) })),
    ];
}

/**
 * One game as two monitors tap it.
 *
 * - `taps`: by phone, in order, `{ number, at, teams, truth, recallAt }`. `teams` has places in the
 *   host's and the guest's roster, and `truth` is which real play it was, or null.
 * - `mishaps`: what befalls the network and the apps. `conditions` and `skews` hold throughout.
 */
export function scriptFor(seed, kind) {
    const dice = diceFor(seed);
    const plays = truePlays(dice);
    const slots = Object.fromEntries(
        PHONES.map((phone) => {
            const lag = lagOf(dice);
            return [phone, plays.map(({ at, teams }, truth) => [{ at: at + lag(), teams, truth }])];
        }),
    );

    const kinds = kind === "three slips" ? [1, 2, 3].map(() => dice.pick(SLIPS.slice(1))) : [kind];
    const slipped = new Set();
    for (const slip of kinds) {
        const index = dice.pick([...plays.keys()].filter((truth) => !slipped.has(truth)));
        slipped.add(index);
        const [own, other] = dice.chance(0.5) ? PHONES : PHONES.toReversed();
        const [tap] = slots[own][index];
        const nextAt = slots[own][index + 1]?.[0]?.at ?? tap.at + 30_000;
        slots[own][index] = makeSlip(slip, {
            own: tap,
            other: slots[other][index][0],
            nextAt,
            dice,
        });
    }

    const numbered = (phone) =>
        slots[phone]
            .flat()
            .sort((a, b) => a.at - b.at)
            .map((tap, index) => ({ ...tap, number: index + 1 }));
    const skew = () => (dice.chance(0.5) ? dice.seconds(-3, 3) : dice.seconds(-3600, 3600));
    return {
        seed,
        kind,
        taps: { host: numbered("host"), guest: numbered("guest") },
        mishaps: mishaps(dice, plays.at(-1).at),
        conditions: { delay: dice.pick([5, 200, 2000]), split: 0.1, repeat: 0.03 },
        skews: { host: skew(), guest: skew() },
    };
}

/** What a perfect comparison would report: the two phones' numbers for each play that differs. */
export function trueDifferences({ taps }) {
    const [host, guest] = PHONES.map((phone) => taps[phone].filter((tap) => !tap.recallAt));
    const partner = (tap, others) =>
        others.find(({ truth }) => truth !== null && truth === tap.truth);
    const agree = (a, b) => PHONES.every((team) => a.teams[team] === b.teams[team]);
    return [
        ...host.flatMap((tap) => {
            const other = partner(tap, guest);
            return other && agree(tap, other)
                ? []
                : { host: tap.number, guest: other?.number ?? null };
        }),
        ...guest.flatMap((tap) => (partner(tap, host) ? [] : { host: null, guest: tap.number })),
    ];
}
