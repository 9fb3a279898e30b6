import { readFileSync, writeFileSync } from "node:fs";

import { scratchFile } from "@/testing/scratch";
import { sqliteConnection } from "@/testing/sqliteConnection";
import { openTestApp } from "@/testing/testApp";

import { migrate } from "./migrations";

test("a database from a newer app is explained and left untouched", async () => {
    const file = scratchFile();
    const connection = sqliteConnection(file);
    await connection.execAsync("CREATE TABLE future (x); PRAGMA user_version = 99");
    await connection.closeAsync();
    const before = readFileSync(file);
    await expect(openTestApp({ file })).rejects.toThrow("Update the app");
    expect(readFileSync(file)).toEqual(before);
});

test("a file that will not open is not replaced", async () => {
    const file = scratchFile();
    writeFileSync(file, "not a database ".repeat(100));
    await expect(openTestApp({ file })).rejects.toThrow("not a database");
    expect(readFileSync(file, "utf8")).toBe("not a database ".repeat(100));
});

test("migrations run once each, and one that fails leaves the version before it", async () => {
    const connection = sqliteConnection(":memory:");
    const first = "CREATE TABLE a (x);";
    await migrate(connection, [first]);
    await expect(migrate(connection, [first, "CREATE TABLE b (x); NONSENSE;"])).rejects.toThrow(
        "syntax",
    );
    expect(await connection.getFirstAsync("PRAGMA user_version")).toEqual({ user_version: 1 });
    await migrate(connection, [first, "CREATE TABLE b (x);"]);
    expect(await connection.getFirstAsync("PRAGMA user_version")).toEqual({ user_version: 2 });
});
