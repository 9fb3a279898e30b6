const TEXT_HEIGHT = 30;
const LETTER_WIDTH = 15;
const ROW_PITCH = 46;
const COLUMN_GAP = 90;

/**
 * What ML Kit answers for a printed table: a block for each column. `degrees` turns the page, and
 * `keep` picks what the answer holds of "frame", "cornerPoints" and "elements".
 */
export function scanOf(table, { degrees = 0, keep = ["frame", "cornerPoints", "elements"] } = {}) {
    const angle = (degrees * Math.PI) / 180;
    const turned = ([x, y]) => ({
        x: Math.round(2000 + x * Math.cos(angle) - y * Math.sin(angle)),
        y: Math.round(2000 + x * Math.sin(angle) + y * Math.cos(angle)),
    });

    function part(text, left, top, width = text.length * LETTER_WIDTH, height = TEXT_HEIGHT) {
        const [right, bottom] = [left + width, top + height];
        const cornerPoints = [
            [left, top],
            [right, top],
            [right, bottom],
            [left, bottom],
        ].map(turned);
        const [xs, ys] = [cornerPoints.map(({ x }) => x), cornerPoints.map(({ y }) => y)];
        const frame = { left: Math.min(...xs), top: Math.min(...ys) };
        frame.width = Math.max(...xs) - frame.left;
        frame.height = Math.max(...ys) - frame.top;
        return {
            text,
            ...(keep.includes("frame") && { frame }),
            ...(keep.includes("cornerPoints") && { cornerPoints }),
        };
    }

    function line(text, left, top) {
        const words = [...text.matchAll(/\S+/g)].map(({ 0: word, index }) =>
            part(word, left + index * LETTER_WIDTH, top),
        );
        return { ...part(text, left, top), elements: keep.includes("elements") ? words : [] };
    }

    let left = 0;
    const blocks = table[0].map((_, column) => {
        const cells = table.map((row) => row[column] ?? "");
        const width = Math.max(...cells.map((cell) => cell.length)) * LETTER_WIDTH;
        const lines = cells.flatMap((cell, row) => (cell ? line(cell, left, row * ROW_PITCH) : []));
        const text = lines.map((each) => each.text).join("\n");
        const height = (cells.length - 1) * ROW_PITCH + TEXT_HEIGHT;
        const block = { ...part(text, left, 0, width, height), lines };
        left += width + COLUMN_GAP;
        return block;
    });
    return { text: blocks.map(({ text }) => text).join("\n"), blocks };
}
