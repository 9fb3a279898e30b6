import { expect, test } from "@playwright/test";

import { button } from "./support/screen";
import { openApp } from "./support/seed";

test("a second tab says why it cannot open, and opens once the first is closed", async ({
    page,
    context,
}) => {
    await openApp(page);
    const second = await context.newPage();
    await second.goto("/");
    await expect(second.getByText("Play Counter is open in another tab.")).toBeVisible();

    await page.close();
    await button(second, "Try again").click();
    await expect(second.getByRole("heading", { name: "Teams" })).toBeVisible();
});
