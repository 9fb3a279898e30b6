import { readFileSync, writeFileSync } from "node:fs";

import { scratchFile } from "@/testing/scratch";
import { openTestApp } from "@/testing/testApp";

// In the browser, expo-sqlite keeps a pool of files, each a header and then a database file.
const POOL = "expo-sqlite";
const HEADER_BYTES = 4096;
const NOT_THE_APP = "/metadata.json";
let poolHeaders;

/** Lets the app make its pool once, then keeps the headers for every later browser profile. */
async function learnPool(page, origin) {
    await page.goto(`${origin}/`);
    await page.getByRole("button").first().waitFor();
    await page.goto(origin + NOT_THE_APP);
    return page.evaluate(
        async ([pool, headerBytes]) => {
            const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(pool);
            const headers = [];
            for await (const [name, handle] of folder) {
                const header = await (await handle.getFile()).slice(0, headerBytes).arrayBuffer();
                headers.push({ name, bytes: [...new Uint8Array(header)] });
            }
            return headers;
        },
        [POOL, HEADER_BYTES],
    );
}

/** Makes a SQLite file the database of the app at `origin`, and opens the app. */
export async function openWithDatabase(page, file, origin = "") {
    if (!poolHeaders) {
        const context = await page.context().browser().newContext();
        await page.goto(origin + NOT_THE_APP);
        poolHeaders = await learnPool(await context.newPage(), new URL(page.url()).origin);
        await context.close();
    }
    await page.goto(origin + NOT_THE_APP);
    await page.evaluate(
        async ([pool, headers, base64]) => {
            const root = await navigator.storage.getDirectory();
            const folder = await root.getDirectoryHandle(pool, { create: true });
            const database = await (await fetch(`data:;base64,${base64}`)).blob();
            for (const { name, bytes } of headers) {
                const header = new Uint8Array(bytes);
                const isDatabase = new TextDecoder().decode(header).includes(".db\0");
                const handle = await folder.getFileHandle(name, { create: true });
                const writer = await handle.createWritable();
                await writer.write(new Blob(isDatabase ? [header, database] : [header]));
                await writer.close();
            }
        },
        [POOL, poolHeaders, readFileSync(file).toString("base64")],
    );
    await page.goto(`${origin}/`);
    await page.getByRole("button").first().waitFor();
}

/** Builds a database through the real stores, past the tour. Resolves to `{ file, prepared }`. */
export async function prepareDatabase(prepare, device = {}) {
    const file = scratchFile();
    const app = await openTestApp({ ...device, file });
    await app.settings.getState().finishTour();
    const prepared = await prepare(app);
    await app.close();
    return { file, prepared };
}

/** Opens the app with whatever `prepare(app)` stored, and resolves to what `prepare` returned. */
export async function openApp(page, prepare = () => {}, { origin, device } = {}) {
    const { file, prepared } = await prepareDatabase(prepare, device);
    await openWithDatabase(page, file, origin);
    return prepared;
}

/** Leaves the app, and opens a copy of its database in Node, to see what it really stored. */
export async function openStoredCopy(page) {
    await page.goto(new URL(NOT_THE_APP, page.url()).href);
    const files = await page.evaluate(
        async ([pool, headerBytes]) => {
            const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(pool);
            const found = [];
            for await (const handle of folder.values()) {
                const file = await handle.getFile();
                const [, suffix] =
                    (await file.slice(0, headerBytes).text()).match(/\.db(-wal|)\0/) ?? [];
                const reader = new FileReader();
                reader.readAsDataURL(file.slice(headerBytes));
                await new Promise((resolve) => (reader.onload = resolve));
                if (suffix !== undefined)
                    found.push({ suffix, base64: reader.result.split(",")[1] ?? "" });
            }
            return found;
        },
        [POOL, HEADER_BYTES],
    );
    const file = scratchFile();
    for (const { suffix, base64 } of files) writeFileSync(file + suffix, base64, "base64");
    return openTestApp({ file });
}
