import { once } from "node:events";
import { cpSync } from "node:fs";
import http from "node:http";

import { expect, test } from "@playwright/test";
import sirv from "sirv";

import { WEB_FOLDER } from "@/scripts/build";
import { scratchFolder } from "@/testing/scratch";

import { downloadCsv, endGame } from "./support/record";
import { button, expectBoard, field } from "./support/screen";
import { buttonStarting } from "./support/teams";

test("a copy of the web export counts a whole game, and asks for nothing but its own files", async ({
    page,
    context,
}) => {
    const folder = scratchFolder();
    cpSync(WEB_FOLDER, folder, { recursive: true });
    const server = http.createServer(sirv(folder)).listen(0, "127.0.0.1");
    await once(server, "listening");
    const origin = `http://127.0.0.1:${server.address().port}`;
    const strays = [];
    context.on("request", (request) => {
        if (request.method() !== "GET" || new URL(request.url()).origin !== origin)
            strays.push(request.url());
    });
    context.on("response", (response) => response.status() >= 400 && strays.push(response.url()));
    page.on("websocket", (socket) => strays.push(socket.url()));

    await page.goto(origin);
    await button(page, "Skip").click();
    await button(page, "Add team").click();
    await field(page, "Team name").fill("Hawks");
    await field(page, "Minimum plays").fill("2");
    await button(page, "Save team").click();
    await buttonStarting(page, "Hawks").click();
    await button(page, "Add players").click();
    await buttonStarting(page, "Paste").click();
    await field(page, "Roster text").fill("12 Sam\n7 Lee");
    await button(page, "Review").click();
    await button(page, "Save 2 players").click();
    await button(page, "New Game").click();
    await field(page, "Opponent").fill("Eagles");
    await button(page, "Start").click();

    for (const testId of ["tile-12", "snap", "tile-7", "snap", "snap"])
        await page.getByTestId(testId).click();
    await button(page, "Undo #3").click();
    await page.getByRole("radio", { name: "Penalty" }).click();
    await button(page, "Remove play #3").click();
    await expectBoard(page, { playsRun: 2, stillShort: 1 });
    await endGame(page);

    const { text } = await downloadCsv(page);
    expect(text).toMatch(/7,Lee,available,1,no,2,2/i);
    expect(text).toMatch(/12,Sam,available,2,yes,1;2,2/i);
    expect(text).toContain("Penalty");
    expect(strays).toEqual([]);
    server.close().closeAllConnections();
});
