import { expect } from "@playwright/test";

import { gameUnderWay } from "@/testing/games";
import { meetOpponent } from "@/testing/playedGame";
import { kickOff, runPlays } from "@/testing/testApp";

import { reviewText } from "./imports";
import { button, closeSheet, field } from "./screen";
import { buttonStarting } from "./teams";

/** The Hawks' free games: one locked, one paired and ended, and one live with a recall and an injury. */
export async function playShortSeason(app, { opponent = "Eagles", ...team } = {}) {
    const taps = () => app.game.getState();
    const { teamId, players } = await gameUnderWay(app, {
        plays: 20,
        season: "Fall",
        game: { opponent: "Owls", date: "2027-08-28" },
        ...team,
    });
    await taps().end();
    await taps().lock();
    await kickOff(app, teamId, { opponent: "Bears", date: "2027-09-04", paired: true });
    await meetOpponent(app, 3);
    await runPlays(app, players.slice(0, 11), 9);
    await taps().end();
    await kickOff(app, teamId, { opponent });
    await runPlays(app, players.slice(0, 11), 4);
    await taps().recall({ number: 4, reason: "Penalty" });
    await taps().setStatus({ playerId: players[1].id, status: "injured", reason: "Ankle" });
}

const press = (page, name) => buttonStarting(page, name).first().click();

const back = (page) => button(page, "Back").click();

async function discard(page) {
    await back(page);
    await closeSheet(page, "Discard");
}

async function besideTheLiveGame(page, visit) {
    await press(page, "Play log");
    await visit("Play Log", "Play Log");
    await page.getByTestId("play-3").click();
    await visit("Play sheet", "Play #3");
    await press(page, "Correct players");
    await visit("Correction sheet", "Who was in play #3?");
    await closeSheet(page, "Cancel");
    await press(page, "Add missed play");
    await visit("Missed play sheet", "Add a missed play");
    await closeSheet(page, "Cancel");
    await back(page);

    await press(page, "Players$");
    await visit("Players", "Players");
    await press(page, "2 Bo");
    await visit("Attendance sheet", "#2 Bo");
    await closeSheet(page, "Cancel");
    await press(page, "Minimum");
    await visit("Minimum sheet", "This game's minimum");
    await closeSheet(page, "Cancel");
    await back(page);
    await back(page);
}

async function teamScreens(page, visit) {
    await visit("Teams", "Teams");
    await press(page, "Hawks");
    await visit("Team", "Roster");
    await press(page, "2 Bo");
    await visit("Player sheet", "Edit #2");
    await closeSheet(page, "Cancel");
    await press(page, "Edit team");
    await field(page, "Minimum plays").fill("100");
    await press(page, "Save team");
    await visit("Edit team", "Edit team");
    await back(page);
    await visit("Discard sheet", "Discard what you entered?");
    await closeSheet(page, "Discard");
    await press(page, "Lineups");
    await visit("Lineups", "Lineups");
    await press(page, "Offense");
    await visit("Edit lineup", "Edit lineup");
    await back(page);
    await back(page);
    await press(page, "vs Bears");
    await visit("Game Summary", "Game Summary");
    await back(page);
}

async function newGame(page, visit) {
    await press(page, "New Game");
    await field(page, "Opponent").fill("Wolves");
    await visit("New Game", "New Game");
    await press(page, "Date");
    await visit("Date sheet", "Date of the game");
    await closeSheet(page, "Cancel");
    await press(page, "Start");
    await visit("Still live sheet", "A game is still live");
    await press(page, "Start anyway");
    await expect(buttonStarting(page, "Buy Pro")).toBeVisible();
    await visit("Upgrade sheet", "Upgrade");
    await press(page, "Buy Pro");
    await expect(button(page, "Start game")).toBeVisible();
    await visit("Upgrade sheet, bought", "Upgrade");
    await closeSheet(page, "Close");
    await discard(page);
}

async function addingPlayers(page, visit) {
    await press(page, "Add players");
    await visit("Add players", "Add players");
    for (const [source, title] of [
        ["Camera scan", "Scan a roster"],
        ["Screenshot", "Read a screenshot"],
        ["League website", "League website"],
    ]) {
        await press(page, source);
        await visit(source, title);
        await back(page);
    }
    await press(page, "Type");
    await field(page, "Jersey number").fill("91");
    await field(page, "First name").fill("Ada");
    await press(page, "Next player");
    await visit("Type", "1 player so far");
    await discard(page);
    await press(page, "Paste");
    await visit("Paste", "Paste a roster");
    await reviewText(page, "Fall roster\n91 Ada Brook\n92 Ben Ortiz\n2 Cy Moss\nKai Tanaka");
    await visit("Review players", "Review players");
    await press(page, "Cancel");
    await back(page);
}

async function help(page, visit) {
    await page.getByRole("tab", { name: "Help" }).click();
    await visit("Help", "Help");
    await press(page, "Count the plays");
    await visit("Help article", "Count the plays");
    await back(page);
    await press(page, "Suggestions");
    await visit("Suggestions", "Suggestions");
    await press(page, "Suggest an idea");
    await visit("Post sheet", "Suggest an idea");
    await closeSheet(page, "Close");
    await back(page);
    await press(page, "Replay tour");
    await visit("Tour", "Every player gets their plays");
}

/**
 * From the live game of `playShortSeason`, opens every screen and sheet but the live and paired
 * ones, and awaits `look(name)` on each.
 */
export async function walkEveryScreen(page, look) {
    async function visit(name, heading) {
        await expect(page.getByRole("heading", { name: heading }).first()).toBeVisible();
        for (const sheet of await page.getByTestId("sheet").locator("> *").all()) {
            await expect(sheet).toHaveCSS("opacity", "1");
        }
        await look(name);
    }
    for (const part of [besideTheLiveGame, teamScreens, newGame, addingPlayers, help]) {
        await part(page, visit);
    }
}
