import { counted, dateName } from "../wording";
import { fileStem } from "./fileName";
import { markup } from "./markup";
import { printStyles } from "./printStyles";
import { printTable } from "./printTable";

const TIME_WIDTH = 60;

const heading = (title) => markup`<h2>${title}</h2>`;

const verdictBox = ({ verdict }) => markup`<p class="verdict"><b>${verdict}</b></p>`;

const playersTable = (team, lead) =>
    printTable({
        lead,
        columns: [
            { title: "No.", width: 23, figure: true },
            { title: "Player", width: 95 },
            { title: "Plays", width: 31, figure: true },
            { title: "Minimum", width: 52 },
            { title: "Play numbers" },
        ],
        rows: team.players.map(({ jersey, name, total, outcome, result, playNumbers }) => ({
            cells: [jersey, name, total, result, playNumbers.join(", ")],
            strong: outcome === "short",
        })),
    });

function playersOut({ players }) {
    const out = players
        .filter(({ absence }) => absence)
        .map(({ jersey, name, absence }) => markup`<p>#${jersey} ${name}. ${absence}</p>`);
    return out.length > 0 ? [heading("Players out"), out] : null;
}

const recalledTable = (recalled) =>
    printTable({
        lead: heading("Recalled plays (not counted)"),
        columns: [
            { title: "Play", width: 36 },
            { title: "Reason", width: 190 },
            { title: "Jerseys" },
            { title: "Snapped", width: TIME_WIDTH },
            { title: "Recalled", width: TIME_WIDTH },
        ],
        rows: recalled.map(({ number, recall, jerseys, time }) => ({
            cells: [
                `#${number}`,
                recall.reason ?? "None given",
                jerseys.join("; "),
                time,
                recall.time,
            ],
        })),
    });

const changesTable = (changes) =>
    printTable({
        lead: heading("Corrections and changes"),
        columns: [
            { title: "Change" },
            { title: "Before", width: 150 },
            { title: "Reason", width: 90 },
            { title: "Time", width: TIME_WIDTH },
        ],
        rows: changes.map(({ what, before, reason, time }) => ({
            cells: [what, before, reason, time],
        })),
    });

const pairedCheck = ({ line, notes }) => markup`
    <p><b>Paired check: ${line}</b></p>
    ${notes.map((note) => markup`<p>${note}</p>`)}`;

const opponentTable = (theirs, monitor) =>
    playersTable(theirs, [
        heading(`${theirs.name}, as counted by the ${monitor} monitor`),
        verdictBox(theirs),
    ]);

/** The page that is printed to PDF. It loads nothing and runs nothing. */
export function reportHtml(report) {
    const { team, opponent, date, locked, totalPlays, comparison } = report;
    const [ours, theirs] = report.teams;
    const signature = (name) => markup`<p>${name} monitor: name, signature and date</p>`;

    return markup`<!doctype html>
        <html lang="en">
        <head>
            <meta charset="utf-8">
            <meta name="viewport" content="width=device-width, initial-scale=1">
            <title>${fileStem(report)}</title>
            <style>${printStyles(fileStem(report))}</style>
        </head>
        <body>
            <header>
                <h1><bdi>${team}</bdi> vs <bdi>${opponent}</bdi></h1>
                <p>Mandatory play record</p>
            </header>
            <p class="facts">
                <span>Date: <b>${dateName(date)}</b></span>
                <span>Minimum: <b>${counted(ours.minPlays, "play")}</b></span>
                <span>Total plays: <b>${totalPlays}</b></span>
                <span>Record: <b>${locked ? "Locked, final" : "Not locked, can still change"}</b></span>
            </p>
            ${verdictBox(ours)}
            ${comparison && pairedCheck(comparison)}
            ${playersTable(ours)}
            ${playersOut(ours)}
            ${theirs && opponentTable(theirs, team)}
            ${recalledTable(report.recalled)}
            ${changesTable(report.changes)}
            <div class="signatures">${[team, opponent].map(signature)}</div>
        </body>
        </html>`.html;
}
