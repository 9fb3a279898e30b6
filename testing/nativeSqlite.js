import path from "node:path";

import { scratchFolder } from "./scratch";
import { openSqlite } from "./sqliteConnection";

const openDatabases = new Map();

/** As on a phone, those who open one file share a connection unless they ask for a new one. */
class NativeDatabase {
    users = 0;

    constructor(file, { useNewConnection }) {
        if (!useNewConnection && openDatabases.has(file)) return openDatabases.get(file);
        this.file = file;
        openDatabases.set(file, this);
    }
    async initAsync() {
        this.sqlite ??= openSqlite(this.file);
        this.users += 1;
    }
    /** What Android does once any user's object is garbage collected. */
    release() {
        this.sqlite.close();
    }
    async execAsync(sql) {
        this.sqlite.exec(sql);
    }
    async prepareAsync(nativeStatement, sql) {
        nativeStatement.statement = this.sqlite.prepare(sql);
    }
    async isInTransactionAsync() {
        return this.sqlite.inTransaction();
    }
    async closeAsync() {
        this.users -= 1;
        if (this.users > 0) return;
        openDatabases.delete(this.file);
        this.sqlite.close();
    }
}

class NativeStatement {
    async runAsync(_database, params) {
        const [firstRowValues = [], ...rest] = this.statement.run(Object.values(params));
        this.rest = rest;
        return { firstRowValues, changes: 0, lastInsertRowId: 0 };
    }
    async getAllAsync() {
        return this.rest.splice(0);
    }
    async getColumnNamesAsync() {
        return this.statement.columns;
    }
    async finalizeAsync() {}
}

/** Stands in for expo-sqlite's native module, so that its real JS layer runs on real SQLite. */
const nativeSqlite = {
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: null,
    ensureDatabasePathExistsAsync: async () => {},
};

/** Gives the app an empty database folder, as on a new phone. Returns its database's path. */
export function wipePhone() {
    nativeSqlite.defaultDatabaseDirectory = scratchFolder();
    return path.join(nativeSqlite.defaultDatabaseDirectory, "play-counter.db");
}

export default nativeSqlite;
