const { execFileSync } = require("node:child_process");
const path = require("node:path");

const ROOT = path.resolve(__dirname, "..");

/** Runs the Expo CLI with no telemetry and no network. Returns its output when `stdio` is "pipe". */
const expo = (args, { stdio = "inherit" } = {}) =>
    execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
        cwd: ROOT,
        encoding: "utf8",
        stdio,
        env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    });

module.exports = { expo, ROOT };
