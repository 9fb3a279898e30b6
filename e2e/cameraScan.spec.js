import { expect, test } from "@playwright/test";

import { findBrowser, QUIET_BROWSER } from "../scripts/browser";
import { openSource } from "./support/imports";
import { button, expectAccessible } from "./support/screen";

test.use({
    permissions: ["camera"],
    launchOptions: {
        executablePath: findBrowser(),
        args: [...QUIET_BROWSER, "--use-fake-device-for-media-stream"],
    },
});

test("the camera captures, and a picture with no roster says so", async ({
    page,
    context,
    baseURL,
}) => {
    const requests = [];
    context.on("request", (request) => requests.push(request.url()));
    await openSource(page, "Camera scan");
    await page.waitForFunction(() => document.querySelector("video")?.readyState === 4);
    await expectAccessible(page);

    await button(page, "Capture").click();
    await expect(page.getByRole("alert")).toContainText("No players were found", {
        timeout: 90_000,
    });
    expect(requests.filter((url) => /^http/.test(url) && !url.startsWith(baseURL))).toEqual([]);
});
