import { screen } from "@testing-library/react-native";

import { launchApp } from "@/testing/launchApp";

test("a phone that has seen the tour opens on Teams", async () => {
    await launchApp();
    expect(screen.getByRole("heading", { name: "Teams" })).toBeOnTheScreen();
});
