const QUARTER_TURN = Math.PI / 2;
const DEGREE = Math.PI / 180;
// Nearest to level first: 0, then half a degree either way, and so on up to 10 degrees.
const TILTS = Array.from({ length: 41 }, (_, at) => (Math.ceil(at / 2) * (-1) ** at * DEGREE) / 2);
// Both in heights of the text.
const SAME_ROW = 0.6;
const COLUMN_GAP = 1.2;

const sum = (values) => values.reduce((a, b) => a + b, 0);
const spread = (values) => Math.max(...values) - Math.min(...values);
const median = (values) => [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];
const step = (from, to) => ({ x: to.x - from.x, y: to.y - from.y });
const lengthOf = ({ x, y }) => Math.hypot(x, y);
const total = (steps) => ({ x: sum(steps.map(({ x }) => x)), y: sum(steps.map(({ y }) => y)) });
const angleOf = ({ x, y }) => Math.atan2(y, x);
const nearestQuarter = (angle) => Math.round(angle / QUARTER_TURN) * QUARTER_TURN;

const turnBack = ({ x, y }, angle) => ({
    x: x * Math.cos(angle) + y * Math.sin(angle),
    y: y * Math.cos(angle) - x * Math.sin(angle),
});

function cornersOf({ cornerPoints, frame }) {
    if (cornerPoints?.length === 4) return cornerPoints;
    if (!frame) return undefined;
    const { left, top, width, height } = frame;
    return [
        { x: left, y: top },
        { x: left + width, y: top },
        { x: left + width, y: top + height },
        { x: left, y: top + height },
    ];
}

function centreOf(part) {
    const { x, y } = total(cornersOf(part));
    return { x: x / 4, y: y / 4 };
}

const isPlaced = (part) => Boolean(cornersOf(part));

const hasPlacedWords = ({ elements }) => elements?.length > 0 && elements.every(isPlaced);

/** Lines with no place of their own share their block's, from top to bottom. */
function linesOf(block) {
    const corners = cornersOf(block);
    return block.lines.map((line, index) => {
        if (!corners || isPlaced(line) || hasPlacedWords(line)) return line;
        const down = (from, to, lines) => {
            const { x, y } = step(corners[from], corners[to]);
            const share = lines / block.lines.length;
            return { x: corners[from].x + x * share, y: corners[from].y + y * share };
        };
        const [top, bottom] = [index, index + 1];
        const cornerPoints = [
            down(0, 3, top),
            down(1, 2, top),
            down(1, 2, bottom),
            down(0, 3, bottom),
        ];
        return { ...line, cornerPoints };
    });
}

const firstToLast = (parts) => step(centreOf(parts[0]), centreOf(parts.at(-1)));

/** Which way the text runs, to the nearest quarter turn. */
function quarterOf(blocks) {
    const lines = blocks.flatMap((block) => block.lines);
    const byWords = total(
        lines.filter(hasPlacedWords).map(({ elements }) => firstToLast(elements)),
    );
    if (lengthOf(byWords) > 0) return nearestQuarter(angleOf(byWords));

    const boxes = lines.filter((line) => isPlaced(line) && line.text.length > 2).map(cornersOf);
    const along = total(boxes.map(([first, second]) => step(first, second)));
    const across = total(boxes.map(([, second, third]) => step(second, third)));
    if (lengthOf(along) >= lengthOf(across)) return nearestQuarter(angleOf(along));

    // Tall frames do not say which end is up, but a block's lines run down the page.
    const placed = blocks.map((block) => block.lines.filter(isPlaced));
    const down = total(placed.filter((some) => some.length > 0).map(firstToLast));
    return down.x > 0 ? -QUARTER_TURN : QUARTER_TURN;
}

/** Each piece's centre and size on the page, if that is turned by `quarter` and then by `tilt`. */
function straighten(pieces, quarter, tilt) {
    return pieces
        .map((piece) => {
            const corners = cornersOf(piece).map((corner) => turnBack(corner, quarter));
            const width = spread(corners.map(({ x }) => x));
            const tall = spread(corners.map(({ y }) => y));
            const height = Math.max(tall - width * Math.abs(Math.tan(tilt)), tall / 4);
            return {
                text: piece.text,
                width,
                height,
                ...turnBack(centreOf(piece), quarter + tilt),
            };
        })
        .sort((a, b) => a.y - b.y);
}

const textHeight = (pieces) => median(pieces.map(({ height }) => height));

/** How well the pieces line up: each pair counts for more, the nearer it is to level. */
function levelness(pieces, reach) {
    let score = 0;
    pieces.forEach(({ y }, at) => {
        for (let next = at + 1; pieces[next]?.y - y < reach; next += 1) {
            score += 1 - (pieces[next].y - y) / reach;
        }
    });
    return score;
}

/** Corner points show the tilt. Frames are always level, so with those alone each tilt is tried. */
function tiltOf(pieces, lines, quarter) {
    const edges = lines
        .filter(({ cornerPoints }) => cornerPoints?.length === 4)
        .map(({ cornerPoints: [first, second] }) => step(first, second))
        .map((edge) => turnBack(edge, nearestQuarter(angleOf(edge))));
    if (edges.length > 0) return angleOf(total(edges));

    const reach = textHeight(straighten(pieces, quarter, 0)) / 2;
    // Any two pieces line up at some tilt, so a steeper one has to do clearly better.
    const scores = TILTS.map(
        (tilt) => levelness(straighten(pieces, quarter, tilt), reach) * (1 - Math.abs(tilt)),
    );
    return TILTS[scores.indexOf(Math.max(...scores))];
}

function rowsOf(pieces, height) {
    const rows = [];
    for (const piece of pieces) {
        const row = rows.at(-1);
        const isInRow = row && piece.y - median(row.map(({ y }) => y)) < height * SAME_ROW;
        if (isInRow) row.push(piece);
        else rows.push([piece]);
    }
    return rows;
}

function rowText(row, height) {
    return row
        .sort((a, b) => a.x - b.x)
        .map(({ text, x, width }, at) => {
            if (at === 0) return text;
            const gap = x - row[at - 1].x - (width + row[at - 1].width) / 2;
            return (gap > height * COLUMN_GAP ? "\t" : " ") + text;
        })
        .join("");
}

/**
 * A text-recognition result as a line for each printed row, with tabs between columns. The
 * recogniser gives each column as a block of its own, so the rows come from where the words lie.
 */
export function textOfScan({ blocks }) {
    const lines = blocks.flatMap(linesOf);
    const parts = lines.flatMap((line) => (hasPlacedWords(line) ? line.elements : [line]));
    const unplaced = parts.filter((part) => !isPlaced(part)).map(({ text }) => text);
    const placed = parts.filter(isPlaced);
    const quarter = quarterOf(blocks);
    const tilt = tiltOf(
        placed,
        blocks.flatMap((block) => block.lines),
        quarter,
    );
    const pieces = straighten(placed, quarter, tilt);
    const height = textHeight(pieces);
    return [...rowsOf(pieces, height).map((row) => rowText(row, height)), ...unplaced].join("\n");
}
