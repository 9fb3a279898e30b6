const { buildApp } = require("./app");
const { readSettings } = require("./settings");

async function start() {
    const settings = readSettings(process.env);
    const app = await buildApp(settings);
    const address = await app.listen({ host: settings.HOST, port: settings.PORT });
    for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => app.close());
    console.log(`The suggestion box is listening at ${address}`);
}

start().catch((error) => {
    console.error(`The suggestion box could not start.\n${error.message}`);
    process.exit(1);
});
