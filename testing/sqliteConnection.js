import Database from "better-sqlite3";

// better-sqlite3's errors come from outside Jest's sandbox, where `instanceof Error` fails.
function plainly(work) {
    try {
        return work();
    } catch (error) {
        throw new Error(error.message);
    }
}

/** Real SQLite behind the few calls that our code and expo-sqlite's native module need. */
export function openSqlite(file) {
    const sqlite = new Database(file);
    return {
        exec: (sql) => plainly(() => void sqlite.exec(sql)),
        inTransaction: () => sqlite.inTransaction,
        close: () => void sqlite.close(),
        prepare(sql) {
            const statement = plainly(() => sqlite.prepare(sql));
            const columns = statement.reader ? statement.columns().map(({ name }) => name) : [];
            function run(params) {
                const bound = params.map((value) =>
                    Number.isInteger(value) ? BigInt(value) : value,
                );
                if (statement.reader) return statement.raw().all(bound);
                statement.run(bound);
                return [];
            }
            return { columns, run: (params = []) => plainly(() => run(params)) };
        },
    };
}

/** The part of expo-sqlite's connection that `storage/` uses, for plain Node. */
export function sqliteConnection(file) {
    const sqlite = openSqlite(file);

    async function prepareAsync(sql) {
        const { columns, run } = sqlite.prepare(sql);
        const named = (row) => Object.fromEntries(columns.map((name, index) => [name, row[index]]));
        return {
            async executeAsync(params) {
                const rows = run(params);
                return { getAllAsync: async () => rows.map(named) };
            },
            finalizeAsync: async () => {},
        };
    }

    return {
        prepareAsync,
        execAsync: async (sql) => sqlite.exec(sql),
        isInTransactionAsync: async () => sqlite.inTransaction(),
        closeAsync: async () => sqlite.close(),
        async getFirstAsync(sql) {
            const result = await (await prepareAsync(sql)).executeAsync();
            return (await result.getAllAsync())[0];
        },
        async withTransactionAsync(work) {
            sqlite.exec("BEGIN");
            try {
                await work();
                sqlite.exec("COMMIT");
            } catch (error) {
                sqlite.exec("ROLLBACK");
                throw error;
            }
        },
    };
}
