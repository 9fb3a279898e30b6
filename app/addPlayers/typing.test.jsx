import { screen } from "@testing-library/react-native";

import { pressButton } from "@/testing/launchApp";
import { fillIn, launchAtSource } from "@/testing/rosterSources";

test("a pasted roster is reviewed and saved", async () => {
    await launchAtSource("Paste");
    await fillIn("Roster text", "Jersey\tName\tGrade\n00\tPeña, José\t5\n7\t李明\t6\nxx");
    await pressButton("Review");
    await screen.findByRole("checkbox", { name: "Include xx", checked: false });
    await pressButton("Save 2 players");
    await screen.findByRole("button", { name: "00 José Peña" });
    await screen.findByRole("button", { name: "7 李明" });
});

test("name columns with no headings can be swapped, except in a row fixed by hand", async () => {
    await launchAtSource("Paste");
    await fillIn("Roster text", "12,Jones Jr.,Sam\n7,Park,Lee");
    await pressButton("Review");
    await pressButton("Edit 7 Park Lee");
    await fillIn("First name", "Leo");
    await fillIn("Last name (optional)", "Park");
    await pressButton("Done");
    await pressButton("Swap first and last names");
    await pressButton("Save 2 players");
    await screen.findByRole("button", { name: "12 Sam Jones Jr." });
    await screen.findByRole("button", { name: "7 Leo Park" });
});

test("players are typed one after another, and the last needs no Next", async () => {
    await launchAtSource("Type");
    await fillIn("Jersey number", "12");
    await fillIn("First name", "Sam");
    await pressButton("Next player");
    await screen.findByText("1 player so far");
    await fillIn("Jersey number", "7");
    await fillIn("First name", "Lee");
    await pressButton("Review");
    await pressButton("Save 2 players");
    await screen.findByRole("button", { name: "7 Lee" });
});
