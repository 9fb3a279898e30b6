const { execSync } = require("node:child_process");
const { existsSync } = require("node:fs");

const { chromium } = require("@playwright/test");
const which = require("which");

const USUAL_PLACES = [
    "chromium",
    "chromium-browser",
    "google-chrome",
    "google-chrome-stable",
    "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

const QUIET_BROWSER = [
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-sync",
    "--disable-quic",
];

function installBrowser() {
    try {
        execSync("npx playwright install chromium", { stdio: "inherit" });
    } catch (cause) {
        throw new Error(
            "The browser tests need Chromium or Chrome. Install one (on Debian: " +
                "apt-get install chromium), or set CHROMIUM_PATH to its program.",
            { cause },
        );
    }
}

function findBrowser() {
    if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
    const found = USUAL_PLACES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
    if (found) return found;
    if (!existsSync(chromium.executablePath())) installBrowser();
    return chromium.executablePath();
}

module.exports = { findBrowser, QUIET_BROWSER };
