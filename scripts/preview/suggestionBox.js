const { execFile } = require("node:child_process");
const path = require("node:path");
const { promisify } = require("node:util");

const { ROOT } = require("../expo");

const SERVER = path.join(ROOT, "server");
const NOT_RUNNING = "The suggestion box did not start. The preview's terminal says why.";

async function installAndBuild() {
    await promisify(execFile)(process.execPath, [require.resolve("../install"), SERVER]);
    const { buildApp } = require("../../server/app");
    const { readSettings } = require("../../server/settings");
    return buildApp(readSettings(process.env));
}

/**
 * Serves the real suggestion box from the preview's own addresses. Only its calls wait for it to
 * be installed, and only they fail if it cannot start.
 */
function startSuggestionBox() {
    let app;
    const started = installAndBuild().then(
        (built) => void (app = built),
        (error) => console.error(`The preview runs without the suggestion box.\n${error.message}`),
    );

    return {
        async handle(request, response, next) {
            if (!/^\/(suggestions|health)\b/.test(request.url)) return next();
            await started;
            if (app) return app.routing(request, response);
            response.writeHead(503, { "content-type": "application/json" });
            return response.end(JSON.stringify({ message: NOT_RUNNING }));
        },
        close: async () => app?.close(),
    };
}

module.exports = { startSuggestionBox };
