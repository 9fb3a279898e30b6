import { addTeam } from "@/testing/testApp";

import { button, field } from "./screen";
import { openApp } from "./seed";

/** Opens one source of Add Players for the Hawks, who have these `players` already. */
export async function openSource(page, source, players = []) {
    await openApp(page, (app) => addTeam(app, { players }));
    await page.getByRole("button", { name: /^Hawks/ }).click();
    await button(page, "Add players").first().click();
    await button(page, source).click();
}

export async function reviewText(page, text) {
    await field(page, "Roster text").fill(text);
    await button(page, "Review").click();
}

export const includeToggle = (page, row) =>
    page.getByRole("checkbox", { name: `Include ${row}`, exact: true });
