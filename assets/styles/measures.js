/** The smallest side of anything that can be tapped. */
export const TARGET = 48;
export const RADIUS = 14;
export const PANEL_RADIUS = 18;
export const GAP = 8;
export const MARGIN = 16;
/** Text and forms stop growing here on a tablet. */
export const READING_WIDTH = 720;
