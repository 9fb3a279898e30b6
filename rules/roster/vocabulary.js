const either = (words) => words.trim().split(/\s+/).join("|").replaceAll("_", "[ -]?");

const wordSet = (words) => new Set(words.trim().split(/\s+/));

// `\b` knows only ASCII, so it would find "ss" at the end of "Süss".
const START = String.raw`(?<![\p{L}\p{M}\d'’])`;
const END = String.raw`(?![\p{L}\p{M}\d'’])`;

const POSITIONS = either(`qb rb wr cb ol dl lb db fb hb tb wb ss fs dt nt ot og lt rt lg rg ls
    olb ilb mlb ath kr quarter_back running_back half_back full_back tail_back wing_back line_backer
    corner_back wide_receiver receiver tight_end line_?m[ae]n [od]-line kicker punter
    (?:offensive|defensive)_(?:line(?:m[ae]n)?|back|end|tackle|guard) (?:free|strong)_safety
    (?:left|right|nose)_(?:end|tackle|guard) (?:inside|middle|outside)_line_backer split_end
    flanker h-back long_snapper (?:team_|co_)?captain`);
const MONTHS = either(`jan(?:uary)? feb(?:ruary)? mar(?:ch)? apr(?:il)? may june? july?
    aug(?:ust)? sep(?:t|tember)? oct(?:ober)? nov(?:ember)? dec(?:ember)?`);
const MONTHS_THAT_ARE_NO_NAME = either(`january feb(?:ruary)? apr jul aug sep(?:t|tember)?
    oct(?:ober)? nov(?:ember)? dec(?:ember)?`);
const STREETS = either(`st street ave avenue rd road dr drive ln blvd ct pkwy hwy`);
const MEASURES = either(`grade gr age aged weight wt height ht size class_of year yr room`);
const UNITS = either(`lbs? pounds kgs? cm ft yrs?(?:_old)? years?(?:_old)? y/?o grade`);
const DAY = String.raw`\d{1,2}(?:st|nd|rd|th)?`;

// Every repeat is bounded, so that one very long line takes no more than its share of time.
const DETAILS = [
    String.raw`[\w.+-]{1,64}@[\w.-]{1,64}`,
    String.raw`(?:https?://|www\.)\S{1,200}`,
    String.raw`(?:\+\d{1,3}[ .-]?|1[.-])?\(?\d{3}\)?[ .-]{0,2}\d{3}[ .-]\d{4}`,
    String.raw`\+\d[\d ]{6,16}\d`,
    String.raw`(?:${MONTHS})\.?[ -]${DAY},?[ -]\d{4}`,
    String.raw`${DAY}[ -](?:${MONTHS})\.?(?:,? \d{4}|-\d{2,4})`,
    String.raw`(?:${MONTHS_THAT_ARE_NO_NAME})\.? ${DAY}`,
    String.raw`\d{1,2}(?::\d\d){0,2} ?[ap]m`,
    String.raw`\d(?:['’′]| ?ft\.?) ?\d{1,2}(?:["”″'’′]{1,2}| ?in)?`,
    String.raw`(?:${MEASURES})\.?[ :=]{1,3}(?:\d{1,4}(?:st|nd|rd|th)?|k)(?: ?(?:${UNITS}))?(?![-/]\d)`,
    String.raw`\d{1,3}(?:\.\d)?[ -]?(?:${UNITS})`,
    String.raw`\d{1,3}(?:st|nd|rd|th)(?: grader?| gr)?`,
    String.raw`\d{1,5}(?: [a-z.]{1,20}){1,3} (?:${STREETS})(?!\.? [a-z])`,
    String.raw`\d{1,4}(?!\.0${END})(?:[-/:.]\d{1,4}){1,3}`,
    String.raw`\d{1,2}u|u-?\d{1,2}|\d{4,20}|\d{1,3}[#%'’"]|\$\d{1,5}(?:\.\d\d)?`,
    String.raw`(?:so|fr)\.|soph|sophomore|freshman|kindergarten|n/a`,
    POSITIONS,
];

/** What a roster says about a player besides the jersey and the name. */
export const DETAIL = new RegExp(`${START}(?:${DETAILS.join("|")})${END}`, "giu");

const LOOSE_DETAIL = new RegExp(
    `^(?:${either(`de te pr [cgtkps] center guard tackle safety corner end line offense defense
        starters subs bench backups special_teams
        yes no true false active paid male female [mf] y[smlx]l? a[sm] xl tb[ad]`)})$`,
    "i",
);

/** A position or value that is also an initial or part of a name. Al and Ng are only names. */
export const isLooseDetail = (text) => LOOSE_DETAIL.test(text) || /^(?:AL|NG)$/.test(text);

export const JERSEY_LABEL = new RegExp(
    String.raw`${START}(?:(?:jersey|uniform|shirt)(?: (?:number|num|no))?|number|num|no|nr|n°)[ .:#=]{0,4}(?=\d)`,
    "giu",
);

export const NAME_LABEL = /\b(?:(?:player|first|last|full) )?(?:name|player|athlete) ?:/gi;

/** A label whose value, up to the next comma, is never the player's name. */
export const OTHER_LABEL = new RegExp(
    String.raw`${START}(?:${either(`pos position school parents? guardian mom dad mother father
        contact phone cell email dob born birthday hometown team notes? allergies`)}) ?:[^,#]{0,80}`,
    "giu",
);

const STAFF_TITLES = either(`coach(?:es)? manager trainer coordinator director referee volunteer
    president treasurer secretary staff asst assistant team_(?:mom|dad|parent)`);

export const STAFF = new RegExp(`${START}(?:${STAFF_TITLES})${END}`, "iu");

export const RELATIVE = /^(?:parents?|guardian|mom|dad|mother|father)\b/i;

export const SCHOOL = /\b(?:elementary|elem|middle|school|academy|prep)\b/i;

export const SUFFIX = /^(?:jr|sr|ii|iii|iv)\.?$/i;

/** The small words of a surname, as in "Van Dyke" and "de la Cruz". */
export const PARTICLES = wordSet(
    "van von der den de del della di da dos du la le los st st. san mc",
);

/** One of these words makes text something other than a name. */
export const NEVER_IN_A_NAME = wordSet(`the and for of with from at on in is are was be by or our
    your you we us this that all not please bring needs needed vs roster rosters schedule
    standings team teams league division conference football cheer varsity season practice practices
    game games players athletes kids spots total updated copyright rights reserved privacy login
    register registration tickets sponsors news results scores stats photos videos comments likes
    views followers members items entries showing minutes mins hours ago points
    yards wins losses touchdowns plays minimum tournament playoffs championship stadium suite
    apt unknown vacant unassigned available jersey jerseys number`);

/** Text made of these words alone is no name, though "Jordan Page" is one. */
export const NO_NAME_ALONE =
    wordSet(`home away page week weeks field round day days group squad top next last
    first previous back more menu search about contact print share view profile bio full player name
    grade age weight height position pos class year level rank record score final quarter half box po
    route exit gate lot bus table sheet row step open none spring summer fall winter youth flag
    mon tue wed thu fri sat sun monday tuesday wednesday thursday friday saturday sunday jan march
    april may june july august am pm lte`);
