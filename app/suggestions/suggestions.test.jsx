import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import NetInfo from "@/device/netInfo";
import services from "@/stores/thisBuild";
import { launchApp, pressButton, sheetClosed } from "@/testing/launchApp";
import { testServices } from "@/testing/services";

let box;
beforeEach(() => {
    box = Object.assign(services, testServices()).suggestionBox;
    NetInfo.useNetInfo.mockReturnValue({ isConnected: true });
});

const shown = async (words) => expect(await screen.findByText(words)).toBeOnTheScreen();

async function openSuggestions() {
    const { user } = await launchApp();
    fireEvent.press(screen.getByLabelText("Help"));
    await screen.findByText("Suggestions");
    expect(box.calls).toEqual([]);
    await pressButton("Suggestions");
    return user;
}

test("a post is checked, kept through a refusal, sent again and voted for", async () => {
    const user = await openSuggestions();
    await shown("No suggestions yet");
    await pressButton("Suggest an idea");
    await user.type(screen.getByLabelText("Title"), "Kick");
    await pressButton("Post");
    await shown("Give a title of 5 to 80 characters.");

    box.switches.refusal = "Too many requests.";
    await user.type(screen.getByLabelText("Title"), "offs");
    await pressButton("Post");
    await shown("Not posted. Too many requests. Your draft is kept.");
    box.switches.refusal = null;
    await pressButton("Try again");
    await sheetClosed();

    await user.press(await screen.findByRole("checkbox", { name: "Vote for Kickoffs, 0 votes" }));
    await waitFor(() => expect(box.calls).toContain("vote"));
    box.switches.failing = true;
    await user.press(screen.getByRole("checkbox"));
    await shown(/Your vote was not saved/);
    expect(screen.getByRole("checkbox", { name: "Vote for Kickoffs, 1 vote" })).toBeChecked();
});

test("a list that fails says why, and loads on another try", async () => {
    box.switches.failing = true;
    await openSuggestions();
    await shown("The suggestion box could not be reached.");
    box.switches.failing = false;
    await pressButton("Try again");
    await shown("No suggestions yet");
});

test("Offline suggestions", async () => {
    NetInfo.useNetInfo.mockReturnValue({ isConnected: false });
    await openSuggestions();
    await shown("Suggestions need a connection.");
    expect(box.calls).toEqual([]);
});

test("a build with no server address says so", async () => {
    services.suggestionBox = null;
    await openSuggestions();
    await shown("This version has no suggestion box.");
});
