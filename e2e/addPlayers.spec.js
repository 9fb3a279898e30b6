import { expect, test } from "@playwright/test";

import { inventPlayers } from "@/testing/testApp";

import { includeToggle, openSource, reviewText } from "./support/imports";
import { button, field, sheetClosed } from "./support/screen";

const flags = (page) => page.getByText(/^Duplicate number/);

const savedPlayers = (page) => page.getByRole("button", { name: /^\d+ \p{L}/u });

async function editRow(page, row, values) {
    await button(page, `Edit ${row}`).click();
    for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
    await button(page, "Done").click();
    await sheetClosed(page);
}

test("Paste import", async ({ page }) => {
    await openSource(page, "Paste");
    await reviewText(page, "12 Sam\n7 Lee\nxx");

    await expect(page.getByRole("checkbox")).toHaveCount(3);
    await expect(includeToggle(page, "12 Sam")).toBeChecked();
    await expect(includeToggle(page, "7 Lee")).toBeChecked();
    await expect(includeToggle(page, "xx")).not.toBeChecked();

    await button(page, "Save 2 players").dblclick();
    await expect(savedPlayers(page)).toHaveCount(2);
    await page.reload();
    await page.getByRole("button", { name: /^Hawks/ }).click();
    await expect(savedPlayers(page)).toHaveText([/7\s*Lee/, /12\s*Sam/]);
});

test("Duplicate number", async ({ page }) => {
    await openSource(page, "Paste");
    await reviewText(page, "#7 Sam\n#7 Lee");

    await expect(flags(page)).toHaveCount(2);
    await expect(button(page, "Save 2 players")).toBeDisabled();

    await editRow(page, "7 Lee", { "Jersey number": "07" });
    await expect(flags(page)).toHaveCount(0);
    await button(page, "Save 2 players").click();
    await expect(savedPlayers(page)).toHaveText([/7\s*Sam/, /07\s*Lee/]);
});

test("a number on the saved roster is flagged, and a second import adds only the new", async ({
    page,
}) => {
    await openSource(page, "Paste", [{ jersey: "7", firstName: "Lee" }]);
    await reviewText(page, "7 Lee\n12 Sam");
    await expect(flags(page)).toHaveText(["Duplicate number: Lee already wears #7."]);

    await button(page, "Untick 1 already on the team").click();
    await button(page, "Save 1 player").click();
    await expect(savedPlayers(page)).toHaveCount(2);
});

test("a ticked row with no number blocks saving until it has one", async ({ page }) => {
    await openSource(page, "Paste");
    await reviewText(page, "12 Sam\nKai Tanaka");
    await includeToggle(page, "Kai Tanaka").click();
    await expect(page.getByText("Enter a number of 1 to 3 digits.")).toBeVisible();
    await expect(button(page, "Save 2 players")).toBeDisabled();

    await editRow(page, "Kai Tanaka", { "Jersey number": "00" });
    await button(page, "Save 2 players").click();
    await expect(savedPlayers(page)).toHaveText([/00\s*Kai/, /12\s*Sam/]);
});

test("Back keeps the pasted text, and Cancel saves nothing", async ({ page }) => {
    await openSource(page, "Paste");
    await reviewText(page, "12 Sam");
    await expect(includeToggle(page, "12 Sam")).toBeChecked();
    await button(page, "Back").click();
    await expect(field(page, "Roster text")).toHaveValue("12 Sam");

    await button(page, "Review").click();
    await button(page, "Cancel").click();
    await expect(page.getByRole("heading", { name: "Hawks" })).toBeVisible();
    await expect(savedPlayers(page)).toHaveCount(0);
});

test("a page's hundreds of other lines stay folded away", async ({ page }) => {
    const menu = Array.from({ length: 300 }, (_, index) => `News from week ${index}`);
    await openSource(page, "Paste");
    await reviewText(page, [...menu, "12 Sam Jones", "7 Lee Park"].join("\n"));
    await expect(page.getByText("300 other lines")).toBeVisible();
    await expect(page.getByRole("checkbox")).toHaveCount(2);

    await button(page, "Show other lines").click();
    await expect(includeToggle(page, "News from week 0")).not.toBeChecked();
});

test("too much text or too many players is refused, and the text stays", async ({ page }) => {
    await openSource(page, "Paste");
    await reviewText(page, "12 Sam Jones ".repeat(15_400));
    await expect(page.getByRole("alert")).toContainText("over 200,000 characters");

    const crowd = inventPlayers(201).map(({ jersey, firstName }) => `${jersey} ${firstName}`);
    await reviewText(page, crowd.join("\n"));
    await expect(page.getByRole("alert")).toContainText("A team holds up to 200 players");
    await expect(field(page, "Roster text")).toHaveValue(crowd.join("\n"));
});

test("25 players are typed without leaving the keyboard", async ({ page }) => {
    await openSource(page, "Type");
    for (const { jersey, firstName, lastName } of inventPlayers(25)) {
        await expect(field(page, "Jersey number")).toBeFocused();
        for (const [value, label] of [
            [jersey, "Jersey number"],
            [firstName, "First name"],
            [lastName, "Last name (optional)"],
        ]) {
            await expect(field(page, label)).toBeFocused();
            await page.keyboard.insertText(value);
            await page.keyboard.press("Enter");
        }
    }
    await expect(page.getByText("25 players so far")).toBeVisible();
    await button(page, "Review").click();
    await button(page, "Save 25 players").click();
    await expect(savedPlayers(page)).toHaveCount(25);
});

test("a half-typed player gets a message, and is not lost without a question", async ({ page }) => {
    await openSource(page, "Type");
    await field(page, "First name").fill("Sam");
    await button(page, "Review").click();
    await expect(page.getByRole("alert")).toContainText("Enter a number of 1 to 3 digits.");

    await button(page, "Back").click();
    await button(page, "Keep editing").click();
    await sheetClosed(page);
    await field(page, "Jersey number").fill("12");
    await button(page, "Review").click();
    await expect(includeToggle(page, "12 Sam")).toBeChecked();
    await button(page, "Cancel").click();
    await expect(page.getByRole("dialog", { name: "Discard these players?" })).toBeVisible();
});
