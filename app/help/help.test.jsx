import { fireEvent, screen } from "@testing-library/react-native";

import { launchApp, pressButton } from "@/testing/launchApp";

const heading = async (name) =>
    expect(await screen.findByRole("heading", { name })).toBeOnTheScreen();

test("a first launch swipes through the tour to Teams, and Help has articles and a replay", async () => {
    await launchApp(undefined, { tourSeen: false });
    const size = { width: 390, height: 600 };
    const cards = screen.getByTestId("tour-cards");
    fireEvent(cards, "layout", { nativeEvent: { layout: size } });
    await heading("Every player gets their plays");
    fireEvent.scroll(cards, {
        nativeEvent: { contentOffset: { x: 780 }, layoutMeasurement: size },
    });
    await heading("See who is still short");
    await pressButton("Next");
    await pressButton("Get started");
    await heading("Teams");

    fireEvent.press(screen.getByLabelText("Help"));
    await pressButton("Undo a snap");
    expect(await screen.findByText(/^Tap Undo\. It names/)).toBeOnTheScreen();
    await pressButton("Back");
    await pressButton("Replay tour");
    await pressButton("Skip");
    await heading("Help");
});
