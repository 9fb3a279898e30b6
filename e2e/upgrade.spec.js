import { expect, test } from "@playwright/test";

import { spendFreeGames } from "@/testing/freeGames";
import { addTeam } from "@/testing/testApp";

import { downloadCsv } from "./support/record";
import { button, expectBoard, field, sheetClosed } from "./support/screen";
import { openApp } from "./support/seed";

const openHawks = (page) => page.getByRole("button", { name: /^Hawks/ }).click();
const upgradeSheet = (page) => page.getByRole("dialog", { name: "Upgrade" });

async function withNoFreeGames(app) {
    await spendFreeGames(app, (await addTeam(app)).teamId);
}

async function planGame(page) {
    await button(page, "New Game").click();
    await field(page, "Opponent").fill("Owls");
}

async function buy(page, product) {
    await page.getByRole("button", { name: `Buy ${product} for` }).click();
    await expect(page.getByText(`You own ${product}`)).toBeVisible();
}

test("Free limit", async ({ page }) => {
    await openApp(page, withNoFreeGames);
    await openHawks(page);
    await planGame(page);
    await expect(page.getByText("No free games left.")).toBeVisible();
    await button(page, "Start").click();
    await expect(upgradeSheet(page)).toContainText("You have used your 3 free games.");
    await expect(upgradeSheet(page)).toContainText("No money is charged.");
    await button(page, "Close").click();
    await sheetClosed(page);
    await expect(field(page, "Opponent")).toHaveValue("Owls");

    await button(page, "Back").click();
    await button(page, "Discard").click();
    await page.getByRole("button", { name: /Rivals 1/ }).click();
    const { text: csv } = await downloadCsv(page);
    expect(csv).toContain("jersey,name,status,total_plays");
    expect(csv).toContain("Avery Stone,available,1,");
});

test("Pro lifts the limit after a restart too, and paired mode is bought apart", async ({
    page,
}) => {
    await openApp(page, withNoFreeGames);
    await page.getByRole("tab", { name: "Help" }).click();
    await button(page, "Upgrade or restore purchases").click();
    await buy(page, "Pro");
    await expect(button(page, "Start game")).toHaveCount(0);

    await page.reload();
    await openHawks(page);
    await planGame(page);
    await expect(page.getByText(/free games left/)).toHaveCount(0);
    await page.getByRole("switch", { name: "Paired game" }).click();
    await button(page, "Start").click();
    await expect(upgradeSheet(page)).toContainText("A paired game needs the paired-mode unlock.");
    await buy(page, "Paired mode");
    await button(page, "Start game").click();
    await expect(page.getByRole("button", { name: /^Host/ })).toBeVisible();
});

test("once Pro is bought for a game, the way on is to start it", async ({ page }) => {
    await openApp(page, withNoFreeGames);
    await openHawks(page);
    await planGame(page);
    await button(page, "Start").click();
    await buy(page, "Pro");
    await expect(upgradeSheet(page).getByRole("button")).toHaveText([/Close/, /Start game/]);
    await button(page, "Start game").dblclick();
    await expect(page.getByRole("heading", { name: "Hawks vs Owls" })).toBeVisible();
    await button(page, "Back").click();
    await expect(page.getByRole("img", { name: "Games: 4" })).toBeVisible();
});

test("New Game counts the free games down", async ({ page }) => {
    await openApp(page, addTeam);
    await openHawks(page);
    await planGame(page);
    await expect(page.getByText("3 of 3 free games left")).toBeVisible();
    await button(page, "Start").click();
    await expectBoard(page, { playsRun: 0 });
    await button(page, "Back").click();
    await planGame(page);
    await expect(page.getByText("2 of 3 free games left")).toBeVisible();
});
