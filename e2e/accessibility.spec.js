import { test } from "@playwright/test";

import { playShortSeason, walkEveryScreen } from "./support/everyScreen";
import { expectAccessible } from "./support/screen";
import { openApp } from "./support/seed";

for (const scheme of ["night", "daylight"]) {
    test(`axe finds nothing on any screen or sheet, by ${scheme}`, async ({ page }) => {
        test.slow();
        await openApp(page, async (app) => {
            await playShortSeason(app);
            if (scheme === "daylight") await app.settings.getState().switchScheme();
        });
        await walkEveryScreen(page, (name) => test.step(name, () => expectAccessible(page)));
    });
}
