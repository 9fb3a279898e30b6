import { expect, test } from "@playwright/test";

import { gameUnderWay } from "@/testing/games";

import { openSource, reviewText } from "./support/imports";
import { button, DEVICES, emulateDevice } from "./support/screen";
import { openApp } from "./support/seed";

const notice = (page) => page.getByTestId("notice");

/** The names of the controls that show under the notice, read in one go since it soon leaves. */
const coveredControls = (page) =>
    notice(page).evaluate((element) => {
        const { left, right, top, bottom } = element.getBoundingClientRect();
        const covered = new Set();
        for (let x = left + 1; x < right; x += 8) {
            for (let y = top + 1; y < bottom; y += 8) {
                for (const under of document.elementsFromPoint(x, y)) {
                    if (
                        under.matches("[role=button], [role=checkbox], [role=heading], [role=img]")
                    ) {
                        covered.add(under.ariaLabel ?? under.textContent);
                    }
                }
            }
        }
        return [...covered];
    });

test("a notice covers nothing, and stays on the screen that it is about", async ({ page }) => {
    await openSource(page, "Paste");
    await reviewText(page, "12 Sam\n7 Lee");
    await button(page, "Save 2 players").click();
    expect(await coveredControls(page)).toEqual([]);

    await button(page, "Back").click();
    await expect(page.getByRole("heading", { name: "Teams" })).toBeVisible();
    // Counted once: waiting would also pass when the notice merely timed out.
    expect(await notice(page).count()).toBe(0);
});

test("a notice does not follow the user into a sheet", async ({ page }) => {
    await openSource(page, "Paste");
    await reviewText(page, "12 Sam");
    await button(page, "Save 1 player").click();
    await expect(notice(page)).toHaveText("1 player added.");
    await button(page, "12 Sam").click();
    await expect(page.getByRole("dialog")).toBeVisible();
    expect(await notice(page).count()).toBe(0);
});

test("a notice covers nothing on the live screen, and moves no tile", async ({ page }) => {
    await openApp(page, async (app) => {
        const { players } = await gameUnderWay(app);
        const injury = { playerId: players[0].id, status: "injured", reason: "Ankle" };
        await app.game.getState().setStatus(injury);
    });
    for (const device of [DEVICES.smallPhone, DEVICES.phoneOnItsSide, DEVICES.tabletOnItsSide]) {
        await emulateDevice(page, device);
        await button(page, "Offense").click();
        const tile = page.getByTestId("tile-2");
        const before = await tile.boundingBox();
        await button(page, "Punt").click();
        expect(await coveredControls(page)).toEqual([]);
        expect(await tile.boundingBox()).toEqual(before);
    }
});
