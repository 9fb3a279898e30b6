import { TARGET } from "@/assets/styles/measures";

const NARROWEST = 54;
const HEIGHT_WHEN_SCROLLING = 56;
const TALLEST = 190;

/** The grid that shows `count` tiles largest in a box, or one that scrolls if none fits. */
export function fitTiles({ width, height }, count, gap) {
    const share = (length, parts) => Math.floor((length + gap) / parts - gap);
    const mostColumns = Math.max(1, Math.floor((width + gap) / (NARROWEST + gap)));

    let best = { width: share(width, mostColumns), height: HEIGHT_WHEN_SCROLLING, size: 0 };
    for (let columns = 1; columns <= mostColumns; columns += 1) {
        const tileWidth = share(width, columns);
        const rowHeight = share(height, Math.ceil(count / columns));
        const size = Math.min(tileWidth, rowHeight, TALLEST);
        if (rowHeight >= TARGET && size >= best.size) {
            best = { width: tileWidth, height: Math.min(rowHeight, Math.round(size * 1.15)), size };
        }
    }
    return { width: best.width, height: best.height };
}
