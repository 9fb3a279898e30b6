import { once } from "node:events";
import { createServer } from "node:http";

import { expect, test } from "@playwright/test";

import { capturedText, captureScript } from "@/rules/roster/webPages";
import { includedPlayers } from "@/testing/rosters";

import { includeToggle, openSource } from "./support/imports";
import { button, field } from "./support/screen";

const PLAYERS = [
    ["00", "Avery Stone"],
    ["3", "Eli Navarro"],
    ["7", "Gus Haddad"],
    ["12", "Noor Tanaka"],
    ["44", "Owen Van Dyke"],
    ["88", "Theo Okafor"],
].map(([jersey, name]) => ({ jersey, name }));
const LABELS = PLAYERS.map(({ jersey, name }) => `${jersey} ${name}`);

const TABLE = `<table cellpadding="10"><tr><th>No.<th>Name<th>Position<th>Grade
    ${PLAYERS.map(({ jersey, name }) => `<tr><td>${jersey}<td>${name}<td>Linebacker<td>6`).join("")}
    </table>`;

async function choosePicture(page, buffer) {
    const choosing = page.waitForEvent("filechooser");
    await button(page, "Choose a picture").click();
    await (await choosing).setFiles({ name: "roster.png", mimeType: "image/png", buffer });
}

test("a picture goes through real OCR to the review, with no outside request", async ({
    page,
    context,
    baseURL,
}) => {
    const printout = await context.newPage();
    await printout.setViewportSize({ width: 1000, height: 760 });
    await printout.setContent(`<body style="font: 30px sans-serif; word-spacing: 6px; margin: 50px; rotate: 2deg">
        <h3>Hawks 10U Roster</h3>${TABLE}`);
    const picture = await printout.screenshot();
    await printout.close();

    const requests = [];
    context.on("request", (request) => requests.push(request.url().replace(/^blob:/, "")));
    await openSource(page, "Screenshot");
    expect(requests.filter((url) => url.includes("/ocr/"))).toEqual([]);

    await choosePicture(page, picture);
    await expect(button(page, `Save ${PLAYERS.length} players`)).toBeEnabled({ timeout: 90_000 });
    for (const label of LABELS) await expect(includeToggle(page, label)).toBeChecked();
    expect(requests.filter((url) => !url.startsWith(baseURL))).toEqual([]);
});

test("a file that is no picture gets a message", async ({ page }) => {
    await openSource(page, "Screenshot");
    await choosePicture(page, Buffer.from("12 Sam"));
    await expect(page.getByRole("alert")).toContainText("could not be read", { timeout: 90_000 });
});

test("without the camera, Camera scan points to Settings", async ({ page }) => {
    await openSource(page, "Camera scan");
    await expect(page.getByText("Enable camera in Settings")).toBeVisible();
    await page.getByRole("link", { name: "Open Settings" }).click();
    await expect(page.getByTestId("notice")).toContainText("site settings");
});

test("in a browser, League website offers Paste", async ({ page }) => {
    await openSource(page, "League website");
    await expect(page.getByText("Copy the page, then paste it")).toBeVisible();
    await button(page, "Paste").click();
    await expect(field(page, "Roster text")).toBeVisible();
});

const AROUND = (roster) => `<nav><p>Home<p>Schedule<p>Standings</nav><p>Hawks 21<p>Eagles 14
    <h1>Hawks 10U Roster</h1>${roster}<p hidden>99 Hidden Player</p>
    <footer><p>Page 1 of 1<p>120 Oak Street<p>555-010-0142</footer>`;

const PAGES = {
    "/table": AROUND(TABLE),
    "/frame": AROUND(`<iframe src="/inner"></iframe>`),
    "/inner": TABLE,
    "/cards": AROUND(
        PLAYERS.map(
            ({ jersey, name }) =>
                `<div><h3>${name}</h3><div>#${jersey}</div><div>LB · Grade 6</div></div>`,
        ).join(""),
    ),
};

for (const path of ["/table", "/frame", "/cards"]) {
    test(`the capture script reads the visible roster at ${path}`, async ({ page }) => {
        const site = createServer(({ url }, response) =>
            response.writeHead(200, { "content-type": "text/html; charset=utf-8" }).end(PAGES[url]),
        ).listen(0, "127.0.0.1");
        await once(site, "listening");
        await page.goto(`http://127.0.0.1:${site.address().port}${path}`);
        site.close();

        await page.evaluate(
            "window.ReactNativeWebView = { postMessage: (m) => (window.sent = m) }",
        );
        await page.evaluate(captureScript("ticket"));
        expect(includedPlayers(capturedText(await page.evaluate("window.sent"), "ticket"))).toEqual(
            LABELS,
        );
    });
}
