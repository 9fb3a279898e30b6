const { existsSync, readdirSync, statSync, utimesSync } = require("node:fs");
const path = require("node:path");

const { expo, ROOT } = require("./expo");
const { checkPhoneBundle } = require("./native/phoneBundle");
const { copyOcrFiles } = require("./ocrFiles");

const WEB_FOLDER = path.join(ROOT, "dist", "web");
const WEB_PAGE = path.join(WEB_FOLDER, "index.html");
const NOT_SOURCE = /^(\..*|node_modules|dist|docs|e2e|server|test-results|testing|ios|android)$/;

const exportTo = (platform, flags = []) =>
    expo(["export", "--platform", platform, "--output-dir", `dist/${platform}`, ...flags]);

function buildWeb() {
    const startedAt = new Date();
    exportTo("web");
    copyOcrFiles(WEB_FOLDER);
    // An edit made during the export must still count as newer.
    utimesSync(WEB_PAGE, startedAt, startedAt);
}

// Hermes's compiler has no build for Linux on Arm.
const NO_HERMES_COMPILER = process.platform === "linux" && process.arch !== "x64";

function buildPhone(platform) {
    const listings = ["--source-maps", "--dump-assetmap"];
    exportTo(platform, NO_HERMES_COMPILER ? [...listings, "--no-bytecode"] : listings);
    checkPhoneBundle(path.join(ROOT, "dist", platform));
}

function lastEdited(folder) {
    const times = readdirSync(folder, { withFileTypes: true })
        .filter(({ name }) => !NOT_SOURCE.test(name))
        .map((entry) => {
            const file = path.join(folder, entry.name);
            return entry.isDirectory() ? lastEdited(file) : statSync(file).mtimeMs;
        });
    return Math.max(0, ...times);
}

function buildWebIfStale() {
    if (!existsSync(WEB_PAGE) || statSync(WEB_PAGE).mtimeMs < lastEdited(ROOT)) buildWeb();
}

if (require.main === module) {
    const asked = process.argv.slice(2);
    for (const platform of asked.length > 0 ? asked : ["web", "ios", "android"]) {
        if (platform === "web") buildWeb();
        else buildPhone(platform);
    }
}

module.exports = { buildWebIfStale, WEB_FOLDER };
