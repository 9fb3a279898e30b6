import { attendanceInput, checkInput, playerInput, teamInput } from "./inputs";

// Contacts and messaging apps wrap what is copied from them in direction marks.
const copied = (text) => `\u202a\u200e${text}\u202c`;

test("pasted text reads as it looks", () => {
    const player = {
        jersey: copied("#7"),
        firstName: copied("Jo\u00adse\u0301"),
        lastName: "\u2060",
    };
    expect(checkInput(playerInput, player)).toEqual({
        jersey: "7",
        firstName: "José",
        lastName: null,
    });
    expect(checkInput(teamInput, { name: "Hawks", minPlays: copied("８") }).minPlays).toBe(8);
});

test("text that shows as nothing is no name and no reason", () => {
    const blank = copied("\u200b ");
    expect(() => checkInput(teamInput, { name: blank, minPlays: 8 })).toThrow("Enter the team's");
    expect(() => checkInput(attendanceInput, { status: "absent", reason: blank })).toThrow(
        "Give a reason.",
    );
});

test("a name keeps the joiners that its script or emoji needs", () => {
    const name = "علی\u200cرضا 🐦\u200d🔥";
    expect(checkInput(teamInput, { name, minPlays: 8 }).name).toBe(name);
});
