import { NO_ENTITLEMENT, whyBlocked } from "./allowance";

const DAY = 24 * 60 * 60 * 1000;
const now = Date.UTC(2027, 8, 11);

const OK = null;
const PRO = /This game needs Pro\.$/;
const BOTH = /needs Pro and the paired-mode unlock/;
const UNLOCK = /^A paired game needs the paired-mode unlock/;
const EXPIRED = /has expired/;
const UNCHECKED = /not been checked for over 7 days/;

// prettier-ignore
test.each([
    // owns         started  expires in  offline  solo       paired
    ["nothing",     0,       null,       0,       OK,        OK],
    ["nothing",     2,       null,       400,     OK,        OK],
    ["nothing",     3,       null,       0,       PRO,       BOTH],
    ["nothing",     50,      null,       0,       PRO,       BOTH],
    ["pro",         2,       null,       0,       OK,        OK],
    ["pro",         3,       null,       0,       OK,        UNLOCK],
    ["pro",         500,     null,       7,       OK,        UNLOCK],
    ["pro",         3,       null,       7.001,   UNCHECKED, BOTH],
    ["pro",         3,       -1,         0,       EXPIRED,   BOTH],
    ["paired",      2,       null,       0,       OK,        OK],
    ["paired",      3,       null,       0,       PRO,       PRO],
    ["pro paired",  3,       null,       0,       OK,        OK],
    ["pro paired",  3,       null,       7,       OK,        OK],
    ["pro paired",  3,       null,       7.001,   UNCHECKED, UNCHECKED],
    ["pro paired",  2,       -1,         30,      OK,        OK],
    ["pro paired",  3,       0.001,      6,       OK,        OK],
    ["pro paired",  3,       0,          0,       EXPIRED,   EXPIRED],
    ["pro paired",  3,       -1,         3,       EXPIRED,   EXPIRED],
    ["pro paired",  3,       30,         8,       UNCHECKED, UNCHECKED],
    // The clock was set back since the last check.
    ["pro paired",  3,       null,       -1,      OK,        OK],
    ["pro paired",  3,       null,       -365,    UNCHECKED, UNCHECKED],
])(
    "owning %s, with %d games started, expiry in %s days and %d days offline",
    (owns, gamesStarted, expiresIn, daysOffline, solo, paired) => {
        const entitlement = {
            pro: owns.includes("pro"),
            paired: owns.includes("paired"),
            expiresAt: expiresIn === null ? null : now + expiresIn * DAY,
            lastVerified: now - daysOffline * DAY,
        };
        const answers = [false, true].map((isPaired) =>
            whyBlocked({ paired: isPaired }, { gamesStarted, entitlement, now }),
        );
        expect(answers).toEqual([solo, paired].map((why) => why && expect.stringMatching(why)));
    },
);

test("a phone that has never reached a store has its free games and no more", () => {
    const after = (gamesStarted) =>
        whyBlocked({ paired: true }, { gamesStarted, entitlement: NO_ENTITLEMENT, now });
    expect(after(2)).toBe(OK);
    expect(after(3)).toMatch(BOTH);
});
