import { headCountDiffers, otherSide } from "./compare";
import { withStanding } from "./standing";
import { capitalised, detailOf, ON_SCREEN, playName, reasonOf, teamFacts } from "./wording";

const TEAMS = { ours: "Our team", theirs: "Their team" };

function shorterForTeam(difference, game) {
    const [team] = difference.teams;
    const { counts, jerseys } = teamFacts(team, difference, game);
    const names = [game.rosters[team.side].name, TEAMS[team.side]];
    const named = (words) => names.map((name) => `${name}: ${words}`);
    const least = headCountDiffers(team)
        ? [capitalised(counts + jerseys), capitalised(counts)]
        : [capitalised(counts), ...named("jerseys differ"), "Jerseys differ"];
    return [...named(counts + jerseys), ...named(counts), ...least];
}

/** Ever shorter ways to give a detail. Only a typed reason can be too long, so it comes last. */
function shorterDetails(difference, game) {
    const { kind, countedBy } = difference;
    if (kind === "marks") return shorterForTeam(difference, game);
    if (kind === "lone") return [`Only ${ON_SCREEN[countedBy]} counted it`];
    const recaller = ON_SCREEN[otherSide(countedBy)];
    const reason = reasonOf(difference);
    return [
        reason ? capitalised(`${recaller} recalled: ${reason}`) : `Only ${recaller} recalled it`,
    ];
}

/** The first open difference, or null. `wordings` has each line's choices, the fullest first. */
export function bannerOf(differences, game) {
    const [first, ...others] = withStanding(differences, "open");
    if (!first) return null;
    const name = playName(first, game);
    const title = `Counts differ on ${name}`;
    const detail = detailOf(first, game);
    const numbers = name.replace("play ", "");
    const oneNumber = first.ours ? `#${first.ours.number}` : numbers;
    return {
        title,
        detail,
        more: others.length,
        wordings: {
            title: [
                title,
                `Counts differ: ${numbers}`,
                `Differs: ${numbers}`,
                `Differs: ${oneNumber}`,
            ],
            detail: [detail, ...shorterDetails(first, game)],
        },
    };
}
