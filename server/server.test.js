import { spawnSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";

import { scratchFile } from "@/testing/scratch";
import { SERVER_FOLDER, startServer } from "@/testing/suggestionServer";

const installId = randomUUID();
const IDEA = { installId, title: "Count kickoffs apart", body: "Our league does." };

let server;
afterEach(() => server?.stop());

async function call(method, path, body, headers = {}) {
    const response = await fetch(server.url + path, {
        method,
        headers: { ...(body !== undefined && { "content-type": "application/json" }), ...headers },
        body: typeof body === "string" ? body : JSON.stringify(body),
    });
    return { status: response.status, ...(await response.json()) };
}

const remove = (file, ...args) =>
    spawnSync(process.execPath, ["remove.js", ...args], {
        cwd: SERVER_FOLDER,
        env: { DATABASE_FILE: file },
        encoding: "utf8",
    });

test("a new post is a 201 and its retry a 200, and no answer reveals an installId", async () => {
    server = await startServer();
    const answers = [
        await call("POST", "/suggestions", IDEA),
        await call("POST", "/suggestions", IDEA),
        await call("PUT", "/suggestions/1/vote", { installId }),
        await call("GET", "/suggestions"),
        await call("GET", `/suggestions?installId=${installId}`),
    ];
    expect(answers.map(({ status }) => status)).toEqual([201, 200, 200, 200, 200]);
    expect(JSON.stringify(answers)).not.toContain(installId);
});

test("bad input gets a 4xx with a message, and stores nothing", async () => {
    server = await startServer({ POSTS_PER_MINUTE: "100" });
    const cases = [
        [400, /JSON/, "POST", "/suggestions", "{ not json"],
        [400, /JSON object/, "POST", "/suggestions"],
        [400, /JSON object/, "POST", "/suggestions", [IDEA]],
        [400, /title/, "POST", "/suggestions", { ...IDEA, title: 12345 }],
        [400, /title/, "POST", "/suggestions", { ...IDEA, title: "\u200e\u2060".repeat(5) }],
        [400, /details/, "POST", "/suggestions", { ...IDEA, body: {} }],
        [400, /installId/, "POST", "/suggestions", { title: IDEA.title }],
        [413, /too large/, "POST", "/suggestions", { ...IDEA, body: "b".repeat(9000) }],
        [415, /Media Type/, "POST", "/suggestions", "<a/>", { "content-type": "text/xml" }],
        [400, /installId/, "PUT", "/suggestions/1/vote"],
        [400, /whole number/, "PUT", "/suggestions/one/vote", { installId }],
        [404, /removed/, "DELETE", "/suggestions/1/vote", { installId }],
        [400, /after/, "GET", "/suggestions?after=yesterday"],
        [404, /not found/, "GET", "/teams"],
    ];
    for (const [status, message, ...request] of cases) {
        expect({ request, ...(await call(...request)) }).toMatchObject({
            request,
            status,
            message: expect.stringMatching(message),
        });
    }
    expect((await call("GET", "/suggestions")).suggestions).toEqual([]);
});

test("requests and posts are limited by address, and the health check is not", async () => {
    server = await startServer({ REQUESTS_PER_MINUTE: "2", POSTS_PER_MINUTE: "1" });
    const tooMany = {
        status: 429,
        message: expect.stringMatching(/^Too many requests. Try again/),
    };
    await call("POST", "/suggestions", IDEA);
    expect(await call("POST", "/suggestions", IDEA)).toEqual(tooMany);
    await call("GET", "/suggestions");
    expect((await call("GET", "/suggestions")).status).toBe(200);
    const claimed = { "x-forwarded-for": "192.0.2.1" };
    expect(await call("GET", "/suggestions", undefined, claimed)).toEqual(tooMany);
    expect((await fetch(`${server.url}/health`)).status).toBe(200);
});

test("behind a trusted proxy, each caller has a limit of their own", async () => {
    server = await startServer({ REQUESTS_PER_MINUTE: "1", TRUSTED_PROXIES: "127.0.0.1" });
    const statuses = [];
    for (const caller of ["192.0.2.1", "192.0.2.2", "192.0.2.1"]) {
        const { status } = await call("GET", "/suggestions", undefined, {
            "x-forwarded-for": caller,
        });
        statuses.push(status);
    }
    expect(statuses).toEqual([200, 200, 429]);
});

test.each([
    ["SIGTERM", 0],
    ["SIGKILL", null],
])("posts and votes are still there after a %s", async (signal, exitCode) => {
    server = await startServer();
    await call("POST", "/suggestions", IDEA);
    await call("PUT", "/suggestions/1/vote", { installId });
    expect(await server.stop(signal)).toBe(exitCode);

    server = await startServer({ DATABASE_FILE: server.file });
    expect((await call("GET", `/suggestions?installId=${installId}`)).suggestions).toMatchObject([
        { title: IDEA.title, votes: 1, voted: true },
    ]);
});

test("the operator removes a post while the server runs, and its id is not used again", async () => {
    server = await startServer();
    await call("POST", "/suggestions", IDEA);
    await call("PUT", "/suggestions/1/vote", { installId });
    expect(remove(server.file, "1")).toMatchObject({ status: 0 });
    expect((await call("GET", "/suggestions")).suggestions).toEqual([]);
    expect(await call("POST", "/suggestions", IDEA)).toMatchObject({ id: 2, votes: 0 });

    expect(remove(server.file, "1").stderr).toMatch("There is no suggestion 1");
    expect(remove(server.file)).toMatchObject({
        status: 1,
        stderr: expect.stringMatching("Usage"),
    });
    const mistyped = scratchFile();
    expect(remove(mistyped, "2").stderr).toMatch("There is no database");
    expect(existsSync(mistyped)).toBe(false);
});

test("a bad setting or a file that is no database stops the start, with the reason", async () => {
    await expect(startServer({ PORT: "eighty" })).rejects.toThrow(/could not start.*PORT/s);
    const file = scratchFile();
    const notes = "Practice is on Tuesday. ".repeat(100);
    writeFileSync(file, notes);
    await expect(startServer({ DATABASE_FILE: file })).rejects.toThrow("not a database");
    expect(readFileSync(file, "utf8")).toBe(notes);
});
