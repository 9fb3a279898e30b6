import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

export const button = (page, name) => page.getByRole("button", { name, exact: true });

export const field = (page, name) => page.getByRole("textbox", { name, exact: true });

export const sheetClosed = (page) => expect(page.getByTestId("sheet")).toHaveCount(0);

/** Presses one of the open sheet's buttons, and waits until the sheet is gone. */
export async function closeSheet(page, label) {
    await button(page.getByRole("dialog"), label).click();
    await sheetClosed(page);
}

/** Checks scoreboard values by their accessible labels. */
export async function expectBoard(page, { playsRun, stillShort, onField }) {
    const lamps = [
        ["plays-run", "Plays run", playsRun],
        ["still-short", "Still short", stillShort],
        ["on-field", "On field", onField],
    ];
    for (const [testId, label, value] of lamps.filter(([, , value]) => value !== undefined)) {
        await expect(page.getByTestId(testId)).toHaveAccessibleName(
            new RegExp(`^${label}: ${value}\\b`),
        );
    }
}

export async function expectAccessible(page) {
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(
        violations.flatMap(({ id, nodes }) =>
            nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
        ),
    ).toEqual([]);
}

const devToolsSessions = new WeakMap();

// One for each page: a second session would clear the first one's insets.
export function devToolsOf(page) {
    if (!devToolsSessions.has(page)) devToolsSessions.set(page, page.context().newCDPSession(page));
    return devToolsSessions.get(page);
}

/** Sizes the window as a device, with its notch and home bar. */
export async function emulateDevice(page, { width, height, insets = {} }) {
    await page.setViewportSize({ width, height });
    const devTools = await devToolsOf(page);
    await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
}

export const DEVICES = {
    smallPhone: { width: 320, height: 568, insets: { top: 20 } },
    phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
    phoneOnItsSide: { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
    tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
    tabletOnItsSide: { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
};

/** The browser's default font size stands in for the system's text size. Call before opening. */
export async function scaleText(page, scale) {
    const devTools = await devToolsOf(page);
    await devTools.send("Page.setFontSizes", { fontSizes: { standard: 16 * scale } });
}
