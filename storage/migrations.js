import Refusal from "@/rules/Refusal";

import comparison from "./schema/comparison";
import games from "./schema/games";
import pairing from "./schema/pairing";
import purchases from "./schema/purchases";
import settings from "./schema/settings";
import suggestions from "./schema/suggestions";
import teams from "./schema/teams";

// Entry N takes a database from version N to N + 1. A released entry is never edited.
const MIGRATIONS = [[teams, games, settings, pairing, comparison, purchases, suggestions].join("")];

export async function migrate(connection, migrations = MIGRATIONS) {
    const { user_version: version } = await connection.getFirstAsync("PRAGMA user_version");
    if (version > migrations.length) {
        throw new Refusal("Your games were saved by a newer version. Update the app to open them.");
    }

    // FULL syncs the log on every commit, so a counted play also survives a flat battery.
    await connection.execAsync(`
        PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;
        PRAGMA foreign_keys = ON; PRAGMA temp_store = MEMORY;`);
    for (let next = version; next < migrations.length; next += 1) {
        await connection.withTransactionAsync(() =>
            connection.execAsync(`${migrations[next]} PRAGMA user_version = ${next + 1};`),
        );
    }
}
