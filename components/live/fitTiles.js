import { TARGET } from "@/assets/styles/measures";

const LARGEST = 190;
const USUAL_SIDE = 56;

export const placedPlayers = (roster) => roster.players.filter(({ hasTile }) => hasTile);

/** The largest tiles that show `count` players in a box; or, if none fit, tiles that scroll. */
export function fitTiles({ width, height }, count, gap) {
    const share = (length, parts) => Math.floor((length + gap) / parts - gap);
    const howMany = (length, side) => (length + gap) / (side + gap);

    let best = null;
    for (let columns = 1; columns <= howMany(width, TARGET); columns += 1) {
        const tile = {
            width: share(width, columns),
            height: share(height, Math.ceil(count / columns)),
        };
        const side = Math.min(tile.width, tile.height, LARGEST);
        if (side >= TARGET && side > (best?.side ?? 0)) best = { ...tile, side };
    }
    if (best)
        return { width: best.width, height: Math.min(best.height, Math.round(best.side * 1.15)) };

    // Half a row shows at the foot, so that nobody overlooks the players below it.
    const rows = Math.max(1.5, Math.floor(howMany(height, TARGET) - 0.5) + 0.5);
    return {
        width: share(width, Math.max(1, Math.floor(howMany(width, USUAL_SIDE)))),
        height: Math.max(TARGET, share(height, rows)),
    };
}
