import { cellsOf, delimiterOf } from "./lines";

const CHILD = "player|athlete|participant|child|student|kid";
const WHOSE = `(?:(?:${CHILD}|member)s? ?)`;
const NUMBER = "(?:#|number|num|nbr|no|nr)";

// The first role that fits a heading is its role. A "count" is a column of other small numbers.
const ROLES = Object.entries({
    jersey: `(?:what is (?:your|the) )?${WHOSE}?(?:home |assigned |current )?(?:(?:jersey|uniform|uni) ?${NUMBER}?|shirt ?${NUMBER})|dorsal|camiseta`,
    number: `${WHOSE}?${NUMBER}|n°|n[uú]mero`,
    first: `${WHOSE}?(?:(?:first|given) ?(?:name)?|f ?name|forename)`,
    last: `${WHOSE}?(?:last ?(?:name)?|family name|l ?name|surname)|apellidos?`,
    name: `${WHOSE}?(?:full ?)?names?(?: last first)?|last first|${WHOSE}|nombre|jugador`,
    suffix: "suffix",
    role: "role|(?:member )?type",
    count: "grade|gr|grd|age|weight|wt|wgt|lbs|row|rank|id|gp|edad|grado|peso",
    other: `pos|positions?|posici[oó]n|height|ht|hgt|class|cl|year|yr|school|hometown|team|dob|notes|photo|e ?mail|(?:parent|guardian)s?(?: name)?|(?:phone|cell)(?: ${NUMBER})?|birth ?(?:date|day)|(?:jersey |shirt )?size`,
}).map(([role, pattern]) => ({ role, pattern: new RegExp(`^(?:${pattern})$`) }));

const NAME_ROLES = ["name", "first", "last"];
const NUMERIC_ROLES = ["jersey", "number", "count"];
const LONGEST_HEADER = 2000;
const SAYS_WHOSE = new RegExp(`^(?:${CHILD}).*(?:name|first|last)`);
const SAYS_NUMBER = new RegExp(`${NUMBER}$`);

const plain = (heading) =>
    heading
        .toLowerCase()
        .replace(/\((?:lbs?|kg|yrs?)\.?\)|['’]s/g, "")
        .replace(/[^\p{L}\d#°]+/gu, " ")
        .trim();

export function roleOf(heading) {
    const text = plain(heading);
    return ROLES.find(({ pattern }) => pattern.test(text))?.role;
}

/** Beside "Player Name", a bare "Name" is the parent's. Beside "Jersey No.", "Jersey" is a size. */
function rolesOfCells(cells) {
    const columns = cells.map((cell) => ({ role: roleOf(cell), heading: plain(cell) }));
    const roles = columns.map(({ role }) => role);
    if (firstRepeat(roles)) return roles;

    const has = (wanted, words) =>
        columns.some(({ role, heading }) => role === wanted && words.test(heading));
    const namesChild =
        has("name", SAYS_WHOSE) || (has("first", SAYS_WHOSE) && has("last", SAYS_WHOSE));
    const others = columns.filter(
        ({ role, heading }) => NAME_ROLES.includes(role) && !SAYS_WHOSE.test(heading),
    );
    // A lone "Last Name" is the rest of the player's.
    const namesParent = namesChild && others.some(({ role }) => role !== "last");
    const hasJerseyNumber = has("jersey", SAYS_NUMBER);

    return columns.map((column) => {
        if (namesParent && others.includes(column)) return "other";
        const isSize = column.role === "jersey" && !SAYS_NUMBER.test(column.heading);
        return hasJerseyNumber && isSize ? "other" : column.role;
    });
}

/** Headings that only spaces part, longest first. Every word must belong to one. */
function rolesOfWords(text) {
    const words = plain(text).split(" ");
    const roles = [];
    while (words.length > 0) {
        const roleOfFirst = (count) => roleOf(words.slice(0, count).join(" "));
        // In "Player #" with no other name heading, the player and the # are two columns.
        const sizes = /name/.test(text.toLowerCase()) ? [3, 2, 1] : [1];
        const size = sizes.find(roleOfFirst);
        if (!size) return [];
        roles.push(roleOfFirst(size));
        words.splice(0, size);
    }
    return roles;
}

/** A printout with two columns of players repeats its headings. */
function firstRepeat(roles) {
    const named = roles.filter(Boolean);
    const size = named.indexOf(named[0], 1);
    const repeats = size > 1 && named.every((role, at) => role === named[at % size]);
    return repeats && named.length % size === 0 ? named.slice(0, size) : undefined;
}

/**
 * Describes the table under headings of these roles, if they make a header. `numbers` counts its
 * numeric columns on each side of the name, and `slot` is the jersey's place among them.
 */
export function headerOf(allRoles, delimiter) {
    const repeat = firstRepeat(allRoles);
    const roles = repeat ?? allRoles;
    const nameAt = roles.findIndex((role) => NAME_ROLES.includes(role));
    if (nameAt < 0 || roles.filter(Boolean).length < 2) return undefined;

    // Beside "Jersey" or a later "No.", a column headed "#" counts the rows.
    const jerseyAt = roles.includes("jersey")
        ? roles.indexOf("jersey")
        : roles.lastIndexOf("number");
    const numeric = roles.flatMap((role, at) => (NUMERIC_ROLES.includes(role) ? [at] : []));
    const before = numeric.filter((at) => at < nameAt).length;
    return {
        roles,
        delimiter: repeat ? undefined : delimiter,
        jerseyAt,
        numbers: { before, after: numeric.length - before },
        slot: numeric.indexOf(jerseyAt),
        surnameFirst: roles.includes("last") ? roles[nameAt] === "last" : undefined,
    };
}

export function readHeader(text) {
    if (text.length > LONGEST_HEADER || /(?:^|[\t|;,#])[ "]?\d/.test(text)) return undefined;
    const delimiter = delimiterOf(text) ?? (text.includes(",") ? "," : undefined);
    const byCell = delimiter && headerOf(rolesOfCells(cellsOf(text, delimiter)), delimiter);
    if (byCell) return byCell;
    if (/\d/.test(text) || roleOf(text)) return undefined;
    return headerOf(text.trim().split(/ {2,}/).map(roleOf)) ?? headerOf(rolesOfWords(text));
}
