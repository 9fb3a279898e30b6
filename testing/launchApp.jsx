import { render, screen, userEvent, waitFor } from "@testing-library/react-native";
import { Profiler } from "react";

import Root from "@/app/Root";

import { wipePhone } from "./nativeSqlite";
import { openTestApp } from "./testApp";

function strayText(node) {
    if (typeof node === "string") return [node];
    return node.type === "Text" ? [] : (node.children ?? []).flatMap(strayText);
}

/** Starts the real app. Text outside a Text is a console error, as it is on a phone. */
export function startApp() {
    let app = null;
    function checkText() {
        for (const text of strayText(app?.toJSON() ?? {})) {
            console.error(`"${text}" is outside a Text.`);
        }
    }
    app = render(
        <Profiler id="app" onRender={checkText}>
            <Root />
        </Profiler>,
    );
}

/**
 * Launches the real app on a new phone, past the tour. `prepare(app)` first fills the phone's
 * database through the stores; its result comes back as `prepared`.
 */
export async function launchApp(prepare = () => {}, { tourSeen = true } = {}) {
    const file = wipePhone();
    const app = await openTestApp({ file });
    if (tourSeen) await app.settings.getState().finishTour();
    const prepared = await prepare(app);
    await app.close();

    startApp();
    await screen.findAllByRole("button");
    return { prepared, file, user: userEvent.setup() };
}

/** Waits for the button with this accessible name to be there and enabled, then presses it. */
export async function pressButton(name) {
    const button = await screen.findByRole("button", { name, disabled: false });
    await userEvent.setup().press(button);
}

// `toBeNull` would print the element's whole fiber tree on every failed poll.
export const sheetClosed = () =>
    waitFor(() => expect(screen.queryByTestId("sheet")).not.toBeOnTheScreen());
