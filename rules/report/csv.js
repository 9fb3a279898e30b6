import Papa from "papaparse";

const PLAYER_COLUMNS = [
    "jersey",
    "name",
    "status",
    "total_plays",
    "met_minimum",
    "play_numbers",
    "game_total_plays",
];
const MET_MINIMUM = { met: "yes", short: "no", excused: "excused" };

// Without it, Excel reads UTF-8 as the system's old code page and garbles accents.
const BYTE_ORDER_MARK = "\ufeff";
// Papa's own pattern misses a formula that holds a line break.
const FORMULA_START = /^[=+\-@\t\r]/;

const section = (title, columns, rows) => (rows.length > 0 ? [[], [title], columns, ...rows] : []);

const playerRows = ({ players }, totalPlays) =>
    players.map(({ jersey, name, status, total, outcome, playNumbers }) => [
        jersey,
        name,
        status,
        total,
        MET_MINIMUM[outcome],
        playNumbers.join(";"),
        totalPlays,
    ]);

function gameFacts({ team, opponent, date, locked, teams: [ours, theirs], comparison }) {
    const pairedCheck = comparison ? [comparison.line, ...comparison.notes] : [];
    return [
        ["team", team],
        ["opponent", opponent],
        ["date", date],
        ["minimum_plays", ours.minPlays],
        ...(theirs ? [["opponent_minimum_plays", theirs.minPlays]] : []),
        ["locked", locked ? "yes" : "no"],
        ...pairedCheck.map((line) => ["paired_check", line]),
    ];
}

/** The players' table, then a titled section for each other part of the record that has rows. */
export function reportCsv(report) {
    const { teams, totalPlays, recalled, changes } = report;
    const [ours, theirs] = teams;
    const rows = [
        PLAYER_COLUMNS,
        ...playerRows(ours, totalPlays),
        ...section(
            "Recalled plays",
            ["play_number", "reason", "jerseys", "snapped_at", "recalled_at"],
            recalled.map(({ number, recall, jerseys, time }) => [
                number,
                recall.reason,
                jerseys.join("; "),
                time,
                recall.time,
            ]),
        ),
        ...section(
            "Corrections and changes",
            ["time", "change", "before", "reason"],
            changes.map(({ time, what, before, reason }) => [time, what, before, reason]),
        ),
        ...section(
            "Players out",
            ["jersey", "name", "reason"],
            ours.players
                .filter(({ absence }) => absence)
                .map(({ jersey, name, absence }) => [jersey, name, absence]),
        ),
        ...section(
            "Opponent, as counted on this device",
            PLAYER_COLUMNS,
            theirs ? playerRows(theirs, totalPlays) : [],
        ),
        ...section("Game", ["item", "value"], gameFacts(report)),
    ];
    return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`;
}
