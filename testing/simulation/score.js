import { isDeepStrictEqual } from "node:util";

import { isCounted } from "@/rules/game/tally";

import { playOut } from "./playOut";
import { GAME_KINDS, HARMLESS, PHONES, PLAY_SLIPS, scriptFor, trueDifferences } from "./script";

// Stands for a difference that was not named at all. JSON has no Infinity.
const FAR = 999;

const sideOf = (team, phone) => (team === phone ? "ours" : "theirs");

/** The numbers that a difference names, as `{ host, guest }`, leaving out a recalled play. */
function numbersOf(difference, phone) {
    const numberOn = (name) => {
        const play = difference[sideOf(name, phone)];
        return play && isCounted(play) ? play.number : null;
    };
    return { host: numberOn("host"), guest: numberOn("guest") };
}

function holdsTaps(plays, taps, { phone, outcome }) {
    const isTap = (play, { teams, recallAt }) =>
        isCounted(play) === !recallAt &&
        PHONES.every((team) =>
            isDeepStrictEqual(
                new Set(play.marks[sideOf(team, phone)]),
                new Set(teams[team].map((place) => outcome[team].players[place].id)),
            ),
        );
    return plays.length === taps.length && plays.every((play, index) => isTap(play, taps[index]));
}

/** Whether the reported differences add up to each player's gap between the monitors' taps. */
function explainsTotals({ taps }, outcome, phone) {
    const gaps = new Map();
    const add = (ids, step) => ids.forEach((id) => gaps.set(id, (gaps.get(id) ?? 0) + step));
    for (const name of PHONES) {
        const step = name === phone ? 1 : -1;
        for (const { teams } of taps[name].filter((tap) => !tap.recallAt)) {
            const idsOf = (team) => teams[team].map((place) => outcome[team].players[place].id);
            add(PHONES.flatMap(idsOf), step);
        }
        for (const difference of outcome[phone].differences) {
            const play = difference[sideOf(name, phone)];
            if (play && isCounted(play)) add([...play.marks.ours, ...play.marks.theirs], -step);
        }
    }
    return [...gaps.values()].every((gap) => gap === 0);
}

/** The promises that one game broke. */
function faultsOf(script, outcome, named) {
    const onBoth = (holds) => PHONES.every((phone) => holds(outcome[phone], phone));
    const isSound = ({ plays, copies }, phone) =>
        PHONES.every((name) =>
            holdsTaps(name === phone ? plays : copies, script.taps[name], { phone, outcome }),
        );
    const isShown = ({ loud, standing }) => standing === (loud ? "open" : "note");
    const isHarmless = HARMLESS.includes(script.kind);
    const promises = {
        "a play was lost or doubled": onBoth(isSound),
        "a banner without a slip": !isHarmless || onBoth(({ buzzes }) => buzzes === 0),
        "a total differs unreported": onBoth((_, phone) => explainsTotals(script, outcome, phone)),
        "a difference was not shown": onBoth(({ differences }) => differences.every(isShown)),
        "the phones name different plays": isDeepStrictEqual(named.host, named.guest),
        "one slip was not one difference":
            script.kind === "three slips" || named.host.length === (isHarmless ? 0 : 1),
        "settling left a difference": outcome.unsettled === 0,
    };
    return Object.keys(promises).filter((promise) => !promises[promise]);
}

/** For each true difference, how many plays away the nearest reported one of its sort is. */
function missesOf(script, named) {
    const distance = (a, b) =>
        Math.max(
            ...PHONES.map((phone) =>
                (a[phone] === null) === (b[phone] === null)
                    ? Math.abs(a[phone] - b[phone])
                    : Infinity,
            ),
        );
    return trueDifferences(script).map((truth) =>
        Math.min(FAR, ...named.map((numbers) => distance(truth, numbers))),
    );
}

/** Plays game number `index` of a `series`. The kinds of game take turns. */
export async function simulateGame(series, index) {
    const script = scriptFor(`${series} ${index}`, GAME_KINDS[index % GAME_KINDS.length]);
    const outcome = await playOut(script);
    const namedOn = (phone) => outcome[phone].differences.map((found) => numbersOf(found, phone));
    const named = { host: namedOn("host"), guest: namedOn("guest") };
    return {
        kind: script.kind,
        faults: faultsOf(script, outcome, named).map(
            (fault) => `${script.seed}, ${script.kind}: ${fault}`,
        ),
        misses: missesOf(script, named.host),
        buzzes: (outcome.host.buzzes + outcome.guest.buzzes) / 2,
    };
}

/** Figures for each kind of game, and for missed and extra plays together. */
export function summarise(games) {
    function figures(kinds) {
        const chosen = games.filter(({ kind }) => kinds.includes(kind));
        const misses = chosen.flatMap((game) => game.misses);
        const within = (plays) =>
            (100 * misses.filter((miss) => miss <= plays).length) / misses.length;
        return {
            games: chosen.length,
            "haptics a phone": chosen.reduce((sum, { buzzes }) => sum + buzzes, 0) / chosen.length,
            ...(misses.length > 0 && { "named exactly %": within(0), "within one %": within(1) }),
        };
    }
    return {
        ...Object.fromEntries(GAME_KINDS.map((kind) => [kind, figures([kind])])),
        "missed or extra play": figures(PLAY_SLIPS),
    };
}
