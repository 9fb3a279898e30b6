const { once } = require("node:events");
const http = require("node:http");

const sirv = require("sirv");

const { buildWebIfStale, WEB_FOLDER } = require("../build");
const { attachRelay } = require("./relay");
const { startSuggestionBox } = require("./suggestionBox");

const HOST = "127.0.0.1";
const port = Number(process.env.PORT ?? 8080);

async function start() {
    buildWebIfStale();
    const serveFile = sirv(WEB_FOLDER, { dev: true });
    const suggestionBox = startSuggestionBox();

    // Each port is an origin of its own, with a database of its own: two "phones".
    const phones = [port, port + 1].map((phonePort) =>
        http
            .createServer((request, response) =>
                suggestionBox.handle(request, response, () => serveFile(request, response)),
            )
            .listen(phonePort, HOST),
    );
    attachRelay(phones);

    async function stop(exitCode) {
        await suggestionBox.close();
        process.exit(exitCode);
    }
    for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => stop(0));
    // The shell between npm and this process does not pass on a signal sent to npm alone.
    const parent = process.ppid;
    if (process.env.npm_lifecycle_event === "start") {
        setInterval(() => process.ppid !== parent && stop(0), 500);
    }

    try {
        await Promise.all(phones.map((server) => once(server, "listening")));
    } catch (error) {
        console.error(
            `${error.message}\nThe preview needs two ports in a row. Set PORT to others.`,
        );
        await stop(1);
    }
    console.log(`\nPlay Counter:                    http://${HOST}:${port}`);
    console.log(`A second phone, for paired mode: http://${HOST}:${port + 1}`);
}

start();
