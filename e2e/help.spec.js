import { expect, test } from "@playwright/test";

import SECTIONS from "@/assets/help/articles";

import { button } from "./support/screen";
import { openApp } from "./support/seed";

const heading = (page, name) => page.getByRole("heading", { name, exact: true });

test("the first launch shows four cards and then Teams, and the next goes straight there", async ({
    page,
}) => {
    await page.goto("/");
    await heading(page, "Every player gets their plays").hover();
    await page.mouse.wheel(390, 0);
    await expect(heading(page, "Tap who is in, then SNAP")).toBeInViewport({ ratio: 1 });
    await button(page, "Next").click();
    await expect(heading(page, "See who is still short")).toBeInViewport({ ratio: 1 });

    await page.setViewportSize({ width: 844, height: 390 });
    await expect(heading(page, "See who is still short")).toBeInViewport({ ratio: 1 });
    await button(page, "Next").click();
    await expect(page.getByText("4 of 4")).toBeVisible();
    await button(page, "Get started").click();
    await expect(page.getByText("Add your first team.")).toBeVisible();

    await button(page, "Add team").click();
    await page.reload();
    await expect(heading(page, "Teams")).toBeVisible();
});

test("Help replays the tour, and opens each article offline", async ({ page, context }) => {
    await openApp(page);
    await context.setOffline(true);
    await page.getByRole("tab", { name: "Help" }).click();
    await button(page, "Replay tour").click();
    await button(page, "Skip").click();
    await expect(heading(page, "Help")).toBeVisible();

    for (const { title, notes } of SECTIONS.flatMap(({ articles }) => articles)) {
        await button(page, title).click();
        await expect(page.getByText(notes[0].replaceAll("**", ""))).toBeVisible();
        await button(page, "Back").click();
    }
});
