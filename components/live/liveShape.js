import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const TABLET_SHORT_SIDE = 600;
const ROOM_FOR_TWO_ROSTERS = 1000;

// As height runs out the board and the gaps give way, and then the grid scrolls. Targets never do.
function upright(width, height) {
    if (height < 620) return { gap: 4, boardHeight: 50, snapHeight: 88 };
    if (height < 730) return { gap: 5, boardHeight: 62, snapHeight: 88 };
    if (width < TABLET_SHORT_SIDE) return { gap: 6, boardHeight: 78, snapHeight: 92 };
    return { gap: 10, boardHeight: 124, snapHeight: 132, roomy: true };
}

/**
 * How the live screen is laid out in this window. Its `form` is "upright", "sideways" (a phone on
 * its side) or "column" (a tablet on its side).
 */
export function useLiveShape() {
    const { width, height } = useWindowDimensions();
    const { top, bottom } = useSafeAreaInsets();
    if (width <= height) return { form: "upright", ...upright(width, height - top - bottom) };
    if (height < TABLET_SHORT_SIDE) {
        return {
            form: "sideways",
            gap: 4,
            boardHeight: 58,
            columnWidth: Math.min(260, width * 0.4),
        };
    }
    return {
        form: "column",
        gap: 8,
        boardHeight: height < 740 ? 72 : 96,
        snapHeight: Math.round(height * 0.22),
        columnWidth: Math.min(400, Math.round(width / 3)),
        fitsBothRosters: width >= ROOM_FOR_TWO_ROSTERS,
    };
}
