import { openApp } from "./seed";

/** Rows and cards say their details after their name. */
export const buttonStarting = (page, words) =>
    page.getByRole("button", { name: new RegExp(`^${words}`) });

export const problems = (page) => page.getByRole("alert");

/** Opens the app on the screen of the Hawks, whom `prepare(app)` must add. */
export async function openTeam(page, prepare) {
    await openApp(page, prepare);
    await buttonStarting(page, "Hawks").click();
}
