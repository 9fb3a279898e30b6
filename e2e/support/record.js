import { readFileSync } from "node:fs";

import { expect } from "@playwright/test";

import { button, sheetClosed } from "./screen";

/** From the Teams screen, opens the summary of the only team's only game. */
export async function openSummary(page) {
    await page.getByRole("button", { name: /^Hawks,/ }).click();
    await page.getByRole("button", { name: /^vs / }).click();
    await expect(button(page, "Export PDF")).toBeVisible();
}

/** From the live screen, ends the game and waits for its summary. */
export async function endGame(page) {
    await button(page, "End Game").click();
    await button(page, "End game").click();
    await sheetClosed(page);
    await expect(button(page, "Export PDF")).toBeVisible();
}

/** Scrolls a long list down until it has drawn the row, and resolves to the row. */
export async function scrollToRow(page, listId, rowId) {
    const list = page.getByTestId(listId);
    const row = list.getByTestId(rowId);
    await expect(async () => {
        if ((await row.count()) === 0) await list.evaluate((node) => node.scrollBy(0, 2000));
        await row.scrollIntoViewIfNeeded({ timeout: 100 });
    }).toPass({ intervals: [50] });
    return row;
}

/** Presses Export CSV, and resolves to the download's `{ name, text }`. */
export async function downloadCsv(page) {
    const [download] = await Promise.all([
        page.waitForEvent("download"),
        button(page, "Export CSV").click(),
    ]);
    const text = readFileSync(await download.path(), "utf8");
    return { name: download.suggestedFilename(), text };
}

/** Prints a report's page with Chromium, and resolves to the PDF's bytes. */
export async function printToPdf(context, html) {
    const sheet = await context.newPage();
    await sheet.setContent(html);
    const pdf = await sheet.pdf({ preferCSSPageSize: true });
    await sheet.close();
    return pdf;
}
