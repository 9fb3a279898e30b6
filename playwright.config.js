const { defineConfig } = require("@playwright/test");

const { findBrowser, QUIET_BROWSER } = require("./scripts/browser");

const port = Number(process.env.TEST_PORT ?? 8190);

module.exports = defineConfig({
    testDir: "e2e",
    globalSetup: require.resolve("./testing/scratchSetup"),
    timeout: 120_000,
    expect: { timeout: 15_000 },
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: "list",
    use: {
        baseURL: `http://127.0.0.1:${port}`,
        viewport: { width: 390, height: 844 },
        actionTimeout: 20_000,
        launchOptions: { executablePath: findBrowser(), args: QUIET_BROWSER },
    },
    webServer: {
        command: "node scripts/preview/start.js",
        env: { PORT: String(port), DATABASE_FILE: ":memory:" },
        url: `http://127.0.0.1:${port}`,
        timeout: 900_000,
        gracefulShutdown: { signal: "SIGTERM", timeout: 5000 },
    },
});
