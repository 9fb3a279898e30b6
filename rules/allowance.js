export const FREE_GAMES = 3;
const OFFLINE_DAYS = 7;

const OFFLINE_MS = OFFLINE_DAYS * 24 * 60 * 60 * 1000;

export const NO_ENTITLEMENT = { pro: false, paired: false, expiresAt: null, lastVerified: null };

export const freeGamesLeft = (gamesStarted) => Math.max(0, FREE_GAMES - gamesStarted);

// A clock that was set back must not stretch the offline days for ever.
const isOverdue = ({ lastVerified }, now) => Math.abs(now - lastVerified) > OFFLINE_MS;

const hasExpired = ({ expiresAt }, now) => expiresAt !== null && now >= expiresAt;

/** Which of `{ pro, paired }` the last verified entitlement still grants. */
export function activeProducts(entitlement, now) {
    const holds = !hasExpired(entitlement, now) && !isOverdue(entitlement, now);
    return { pro: holds && entitlement.pro, paired: holds && entitlement.paired };
}

/** Why a game may not start, in words for the user, or null if it may. */
export function whyBlocked(game, { gamesStarted, entitlement, now }) {
    if (freeGamesLeft(gamesStarted) > 0) return null;
    const needed = game.paired ? ["pro", "paired"] : ["pro"];
    const active = activeProducts(entitlement, now);
    if (needed.every((id) => active[id])) return null;

    if (needed.every((id) => entitlement[id])) {
        return hasExpired(entitlement, now)
            ? "Your purchase has expired. Renew it to start this game."
            : `Your purchase has not been checked for over ${OFFLINE_DAYS} days. Connect to the internet, then tap Restore purchases.`;
    }
    if (active.pro) {
        return "A paired game needs the paired-mode unlock. Or turn paired mode off and start now.";
    }
    const missing = game.paired && !active.paired ? "Pro and the paired-mode unlock" : "Pro";
    return `You have used your ${FREE_GAMES} free games. This game needs ${missing}.`;
}
