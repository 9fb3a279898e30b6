import pLimit from "p-limit";

import { foldStatements } from "./foldStatements";
import { migrate } from "./migrations";

// A tap saves this many rows at most: its play, its change and its message to the other phone.
const MOST_FOLDED = 3;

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
    const folded = new Map();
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

    // Each call crosses to another thread and back, so a tap makes just one.
    async function executeFolded(statements) {
        const sqls = statements.map(([sql]) => sql);
        const key = sqls.join();
        if (!folded.has(key)) {
            const { setUp, sql } = foldStatements(`folded_${folded.size}`, sqls);
            await connection.execAsync(setUp);
            folded.set(key, sql);
        }
        await execute(
            folded.get(key),
            statements.flatMap(([, params = []]) => params),
        );
    }

    async function executeTogether(statements) {
        if (statements.length === 0) return;
        if (statements.length === 1) return execute(...statements[0]);
        if (statements.length <= MOST_FOLDED) return executeFolded(statements);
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
        commit: (statements) => enqueue(() => executeTogether(statements)),
        close: () =>
            enqueue(async () => {
                for (const statement of prepared.values()) await statement.finalizeAsync();
                prepared.clear();
                await connection.closeAsync();
            }),
    };
}
