import { colord, extend } from "colord";
import a11y from "colord/plugins/a11y";

import schemes from "./schemes";

extend([a11y]);

const TEXT_ON_GROUND = ["onSurface", "onSurfaceVariant", "primary", "error", "jersey"];
const GROUNDS = ["groundTop", "groundBottom", "background", "surface", "tile"];
const PAIRS = [
    ["onPrimaryContainer", "primaryContainer"],
    ["onPrimary", "primary"],
    ["onErrorContainer", "errorContainer"],
    ["inverseOnSurface", "inverseSurface"],
    ...["goTop", "goBottom", "lampAmber", "lampGreen"].map((ground) => ["onGo", ground]),
    ...["onBoard", "lampAmber", "lampRed", "lampGreen"].map((text) => [text, "board"]),
];

function seenThrough(glass, ground) {
    const [top, under] = [colord(glass).toRgb(), colord(ground).toRgb()];
    const blend = (channel) => top[channel] * top.a + under[channel] * (1 - top.a);
    return { r: blend("r"), g: blend("g"), b: blend("b") };
}

describe.each(Object.entries(schemes))("the %s scheme", (_, colors) => {
    test.each(PAIRS)("%s on %s has a contrast of 7", (text, ground) => {
        expect(colord(colors[text]).contrast(colors[ground])).toBeGreaterThanOrEqual(7);
    });

    test.each(TEXT_ON_GROUND)("%s has a contrast of 7 on every ground and panel", (text) => {
        const grounds = GROUNDS.flatMap((name) => [
            colors[name],
            seenThrough(colors.panel, colors[name]),
        ]);
        const weakest = Math.min(...grounds.map((ground) => colord(colors[text]).contrast(ground)));
        expect(weakest).toBeGreaterThanOrEqual(7);
    });

    test("outlines have a contrast of 3", () => {
        expect(colord(colors.outline).contrast(colors.surface)).toBeGreaterThanOrEqual(3);
        expect(colord(colors.onFieldOutline).contrast(colors.tile)).toBeGreaterThanOrEqual(3);
    });
});
