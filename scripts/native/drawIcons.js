// Draws the icons and the splash into assets/images: node scripts/native/drawIcons.js
const { readFileSync } = require("node:fs");
const path = require("node:path");

const { chromium } = require("@playwright/test");

const night = require("../../assets/themes/night.json");
const stadium = require("../../assets/themes/stadium.json");
const { findBrowser, QUIET_BROWSER } = require("../browser");
const { ROOT } = require("../expo");

const SEGMENTS = readFileSync(path.join(ROOT, "assets/fonts/DSEG7Classic-Bold.ttf"), "base64");
const BALL = "M -47 0 C -30 -41 30 -41 47 0 C 30 41 -30 41 -47 0 Z";
const LACES = "M -11 -21 H 11 M -7 -23.5 v 5 M 0 -23.5 v 5 M 7 -23.5 v 5";
const STRIPES = "M -29.5 -20.5 Q -34 0 -29.5 20.5 M 29.5 -20.5 Q 34 0 29.5 20.5";

const digits = (text, paint) =>
    `<text y="18" font-family="Segments" font-size="29" text-anchor="middle" ${paint}>${text}</text>`;

const lamps = ({ outline, laces, count }) => `
    <path d="${STRIPES}" fill="none" stroke="${laces}" stroke-width="3.5" />
    <path d="${BALL}" fill="none" stroke="${outline}" stroke-width="4" stroke-linejoin="round" />
    <path d="${LACES}" stroke="${laces}" stroke-width="2" stroke-linecap="round" />
    ${digits("24", `fill="${count}"`)}`;

const LIT = lamps({ outline: stadium.lampGreen, laces: stadium.onBoard, count: stadium.lampAmber });

/** A football as a black scoreboard, with its count lit. It is 100 units wide. */
const BOARD = `
    <path d="${BALL}" fill="${stadium.board}" />
    ${digits("88", `fill="${stadium.lampAmber}" opacity="0.12"`)}
    <g filter="url(#glow)" opacity="0.7">${LIT}</g>
    ${LIT}`;

const STENCIL = lamps({ outline: "white", laces: "white", count: "white" });

// `span` is the picture's side in the drawing's units. Android masks all but the middle 61%.
const PICTURES = [
    { name: "icon", side: 1024, span: 112, drawing: BOARD, onTurf: true },
    { name: "adaptive-icon", side: 512, span: 164, drawing: BOARD },
    { name: "themed-icon", side: 512, span: 164, drawing: STENCIL },
    { name: "splash", side: 768, span: 112, drawing: BOARD },
    { name: "favicon", side: 48, span: 100, drawing: BOARD },
];

const TURF = `linear-gradient(${night.primaryContainer}, ${night.groundBottom})`;

const pageOf = ({ span, drawing, onTurf }) => `
    <style>
        @font-face { font-family: Segments; src: url(data:font/ttf;base64,${SEGMENTS}); }
        body { margin: 0; }
        svg { display: block; background: ${onTurf ? TURF : "none"}; }
    </style>
    <svg viewBox="${-span / 2} ${-span / 2} ${span} ${span}">
        <filter id="glow"><feGaussianBlur stdDeviation="1.8" /></filter>
        ${drawing}
    </svg>`;

async function drawIcons() {
    const browser = await chromium.launch({ executablePath: findBrowser(), args: QUIET_BROWSER });
    const page = await browser.newPage();
    for (const picture of PICTURES) {
        await page.setViewportSize({ width: picture.side, height: picture.side });
        await page.setContent(pageOf(picture));
        await page.evaluate(() => document.fonts.ready);
        const file = path.join(ROOT, "assets/images", `${picture.name}.png`);
        await page.screenshot({ path: file, omitBackground: !picture.onTurf });
    }
    await browser.close();
}

drawIcons();
