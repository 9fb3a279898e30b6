import { screen, userEvent } from "@testing-library/react-native";

import { launchApp, pressButton } from "./launchApp";
import { addTeam } from "./testApp";

/** Launches the app, and opens one source of Add Players for a team with no players. */
export async function launchAtSource(source) {
    await launchApp((app) => addTeam(app, { players: [] }));
    await pressButton(/^Hawks/);
    await pressButton("Add players");
    await pressButton(source);
}

export const fillIn = async (label, text) =>
    userEvent.paste(await screen.findByLabelText(label), text);
