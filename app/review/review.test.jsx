import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { pressButton, sheetClosed, startApp } from "@/testing/launchApp";
import { wipePhone } from "@/testing/nativeSqlite";
import { saveGameWithSlips } from "@/testing/slips";

// The other phone is away, so what is compared is what was stored.
jest.mock("@/device/localNetwork", () => require("@/testing/network").emptyNetwork());

async function openReview(slips) {
    await saveGameWithSlips(wipePhone(), slips);
    startApp();
    const banner = await screen.findByTestId("mismatch-banner");
    await userEvent.setup().press(banner);
    await screen.findByTestId("difference");
}

async function backOnLive(playsRun) {
    await sheetClosed();
    await waitFor(() => expect(screen.queryByTestId("difference")).not.toBeOnTheScreen());
    expect(screen.getByTestId("plays-run")).toHaveAccessibleName(new RegExp(`: ${playsRun}\\b`));
    expect(screen.queryByTestId("mismatch-banner")).toBeNull();
}

test("the banner is announced, and Review shows both records and both totals", async () => {
    const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibilityWithOptions");
    await openReview([null, "ourShort"]);
    expect(announce).toHaveBeenCalledWith(
        "Counts differ on play #2. Hawks: you 10, they 11 (#21)",
        { queue: true },
    );
    expect(screen.getByLabelText(/^Hawks: 10\. 00, 2/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Hawks: 11\. Only here: 21/)).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/: you \d/)).toHaveLength(1);
    await pressButton("Show every player");
    expect(screen.getAllByLabelText(/: you \d/)).toHaveLength(50);
});

test.each([
    ["Correct my play", "Correct it", "ourShort", 3],
    ["Recall my play", "Recall it", "extra", 2],
    ["Count my play again", "Count it", "recalled", 3],
    ["Add the play I missed", "Add it", "missed", 3],
    ["Keep my count", "Keep it", "missed", 2],
])("%s", async (way, verb, slip, playsRun) => {
    await openReview([null, slip, null]);
    await pressButton(way);
    await pressButton(verb);
    await backOnLive(playsRun);
});

test.each([
    ["Correct all 3 plays like this", "Correct them", "swapped"],
    ["Add all 3 plays I missed here", "Add them", "missed"],
])("%s", async (way, verb, slip) => {
    await openReview([null, slip, slip, slip, null]);
    await pressButton(way);
    expect(screen.getByText(/plays #2–#4/)).toBeOnTheScreen();
    await pressButton(verb);
    await backOnLive(5);
});

test("unlike differences are not settled together", async () => {
    await openReview(["ourShort", "missed", null, "missed", null, "swapped"]);
    expect(screen.queryByRole("button", { name: /^Correct all/ })).toBeNull();
    await pressButton(/^Their play #2/);
    await screen.findByRole("button", { name: "Add the play I missed" });
    expect(screen.queryByRole("button", { name: /^Add all/ })).toBeNull();
});

test.each([
    ["Change the field", 11],
    ["Leave it", 10],
])("correcting the last play asks about the field: %s", async (answer, onField) => {
    await openReview([null, "ourShort"]);
    await pressButton("Correct my play");
    await pressButton("Correct it");
    await screen.findByText("For the next play. Hawks: add #21.");
    await pressButton(answer);
    await backOnLive(2);
    expect(screen.getByTestId("on-field")).toHaveAccessibleName(`On field: ${onField}`);
    expect(screen.queryAllByText("10 of 11 on")).toHaveLength(11 - onField);
});

test("Cancel changes nothing", async () => {
    await openReview([null, "extra", null]);
    await pressButton("Recall my play");
    await pressButton("Cancel");
    await sheetClosed();
    expect(screen.getByText("You counted it, they did not")).toBeOnTheScreen();
});
