import { counted } from "../wording";
import { checkedThrough, withStanding } from "./standing";
import { playName } from "./wording";

export const THEIR_END = "They have ended their game";

function waitingFor(awaited, game, peer) {
    const [difference] = awaited;
    const { kind, countedBy, ours } = difference;
    const weCountIt = countedBy === "ours";
    if (kind === "marks") return `Checking ${playName(difference, game)}`;
    if (kind === "recalled")
        return `#${ours.number} recalled on ${weCountIt ? "their" : "your"} phone only`;
    if (weCountIt && peer.ended) return THEIR_END;

    const ahead = awaited.filter((one) => one.kind === kind && one.countedBy === countedBy).length;
    if (ahead > 1) return `${weCountIt ? "You" : "They"} are ${ahead} plays ahead`;

    const { number } = difference[countedBy];
    // The phone that lacks the play will give it its own next number.
    if (number === (weCountIt ? peer : game).plays.length + 1) return `Waiting for #${number}`;
    return weCountIt
        ? `Waiting for them to tap your #${number}`
        : `Waiting for you to tap their #${number}`;
}

/** The status row's line while there is no banner. */
export function progressOf(comparison, { game, peer, connected }) {
    const { differences, pairs } = comparison;
    const awaited = withStanding(differences, "waiting");
    const through = checkedThrough(comparison);
    if (connected && peer.startedAt === null) return "They have not started yet";
    if (connected && awaited.length > 0) return waitingFor(awaited, game, peer);
    if (peer.ended) return THEIR_END;
    if (!connected) return through > 0 ? `Checked through #${through}` : "No play checked yet";
    if (pairs.length === 0) return null;

    const standing = differences.filter(({ kind }) => kind !== "early").length;
    if (standing > 0) return `Checked through #${through} · ${counted(standing, "difference")}`;
    const { ours, theirs } = pairs.at(-1);
    return ours.number === theirs.number
        ? `In step through #${ours.number}`
        : `In step: their #${theirs.number} is your #${ours.number}`;
}
