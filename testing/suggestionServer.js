import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

import { scratchFile } from "./scratch";

export const SERVER_FOLDER = path.join(__dirname, "..", "server");

export const NO_RATE_LIMIT = { REQUESTS_PER_MINUTE: "1000000", POSTS_PER_MINUTE: "1000000" };

/** Runs the real server as a process, on a free loopback port and a new file unless `env` differs. */
export async function startServer(env = {}) {
    const settings = { HOST: "127.0.0.1", PORT: "0", DATABASE_FILE: scratchFile(), ...env };
    const child = spawn(process.execPath, ["start.js"], { cwd: SERVER_FOLDER, env: settings });
    const exited = once(child, "close");
    let complaint = "";
    child.stderr.on("data", (text) => (complaint += text));
    const [greeting] = await Promise.race([
        once(child.stdout, "data"),
        exited.then(() => Promise.reject(new Error(complaint))),
    ]);

    return {
        url: String(greeting).match(/http:\S+/)[0],
        file: settings.DATABASE_FILE,
        /** Resolves to the exit code. */
        async stop(signal = "SIGTERM") {
            child.kill(signal);
            return (await exited)[0];
        },
    };
}
