const { mkdtempSync, rmSync } = require("node:fs");
const { tmpdir } = require("node:os");
const path = require("node:path");

/** Gives a run of Jest or Playwright one folder for its scratch files, which goes when it ends. */
module.exports = () => {
    const folder = mkdtempSync(path.join(tmpdir(), "play-counter-tests-"));
    process.env.SCRATCH_FOLDER = folder;
    process.once("exit", () => rmSync(folder, { recursive: true, force: true }));
};
