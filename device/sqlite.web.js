import { openDatabaseAsync } from "expo-sqlite";

import Refusal from "@/rules/Refusal";

// Long enough for the page before a reload to let go.
const LOCK_WAIT_MS = 1500;
let claimed = false;

/** The browser lets one tab hold the database file. The lock lasts as long as this page. */
function claimDatabase() {
    return new Promise((resolve, reject) => {
        navigator.locks
            .request("play-counter", { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
                claimed = true;
                resolve();
                return new Promise(() => {});
            })
            .catch(() =>
                reject(
                    new Refusal("Play Counter is open in another tab. Close it, then try again."),
                ),
            );
    });
}

export async function connect() {
    if (!claimed) await claimDatabase();
    const connection = await openDatabaseAsync("play-counter.db");
    // The browser's file system has no shared memory, which WAL needs in any other mode.
    await connection.execAsync("PRAGMA locking_mode = EXCLUSIVE");
    return connection;
}
