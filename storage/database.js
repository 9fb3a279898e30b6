import pLimit from "p-limit";

import { migrate } from "./migrations";

/**
 * Wraps an expo-sqlite connection in the app's one queue. expo-sqlite takes no lock of its own, so
 * a query sent beside an open transaction would join it.
 */
export async function openDatabase(connection) {
    try {
        await migrate(connection);
    } catch (error) {
        await connection.closeAsync();
        throw error;
    }

    const prepared = new Map();
    const enqueue = pLimit(1);

    async function execute(sql, params = [], finish = () => {}) {
        if (!prepared.has(sql)) prepared.set(sql, await connection.prepareAsync(sql));
        const statement = prepared.get(sql);
        try {
            return await finish(await statement.executeAsync(params));
        } catch (error) {
            // A failed statement reports its failure again when it is next reset or finalized.
            prepared.delete(sql);
            await statement.finalizeAsync().catch(() => {});
            throw error;
        }
    }

    async function executeTogether(statements) {
        await execute("BEGIN IMMEDIATE");
        try {
            for (const [sql, params] of statements) await execute(sql, params);
            await execute("COMMIT");
        } catch (error) {
            // SQLite rolls back by itself on some failures, such as a full disk.
            if (await connection.isInTransactionAsync()) await execute("ROLLBACK");
            throw error;
        }
    }

    const all = (sql, params) => enqueue(() => execute(sql, params, (rows) => rows.getAllAsync()));

    return {
        all,
        first: async (sql, params) => (await all(sql, params))[0] ?? null,
        /** Saves all of `statements`, each a `[sql, params]` pair, or none of them. */
        commit: (statements) =>
            enqueue(() =>
                statements.length === 1 ? execute(...statements[0]) : executeTogether(statements),
            ),
        close: () =>
            enqueue(async () => {
                for (const statement of prepared.values()) await statement.finalizeAsync();
                prepared.clear();
                await connection.closeAsync();
            }),
    };
}
