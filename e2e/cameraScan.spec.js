import { writeFileSync } from "node:fs";
import path from "node:path";

import { chromium, expect, test } from "@playwright/test";

import { scratchFolder } from "@/testing/scratch";

import { openSource } from "./support/imports";
import { button, expectAccessible } from "./support/screen";

// Chromium's own test picture has a running clock, which now and then reads as a jersey.
function filmOfGreyWall() {
    const file = path.join(scratchFolder(), "wall.y4m");
    const header = Buffer.from("YUV4MPEG2 W640 H480 F30:1 Ip A1:1 C420jpeg\nFRAME\n");
    writeFileSync(file, Buffer.concat([header, Buffer.alloc(640 * 480 * 1.5, 128)]));
    return file;
}

test("the camera captures, and a picture with no roster says so", async ({
    baseURL,
    launchOptions,
}) => {
    const browser = await chromium.launch({
        ...launchOptions,
        args: [
            ...launchOptions.args,
            "--use-fake-device-for-media-stream",
            `--use-file-for-fake-video-capture=${filmOfGreyWall()}`,
        ],
    });
    const context = await browser.newContext({ permissions: ["camera"] });
    const page = await context.newPage();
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
    await browser.close();
});
