/** A trigger that aborts `event` (such as "DELETE ON plays") when `condition` holds. */
export const refuse = (name, event, condition, message) => `
    CREATE TRIGGER ${name} BEFORE ${event} WHEN ${condition}
    BEGIN SELECT RAISE(ABORT, '${message}'); END;`;

export const LOCKED = "A locked game cannot be changed";

const isLocked = (row) => `(SELECT state FROM games WHERE id = ${row}.game_id) = 'locked'`;

/** Freezes the rows of a table with a `game_id` column once their game is locked. */
export const frozenOnceLocked = (table) =>
    [
        ["INSERT", isLocked("NEW")],
        ["UPDATE", `${isLocked("OLD")} OR ${isLocked("NEW")}`],
        ["DELETE", isLocked("OLD")],
    ]
        .map(([verb, condition]) =>
            refuse(
                `${table}_locked_${verb.toLowerCase()}`,
                `${verb} ON ${table}`,
                condition,
                LOCKED,
            ),
        )
        .join("");

/** Rows stay for good. INSERT OR REPLACE skips delete triggers, so it is refused on its own. */
export function neverRemoved(table, numberColumn, message) {
    const taken = `EXISTS (SELECT 1 FROM ${table}
        WHERE game_id = NEW.game_id AND ${numberColumn} = NEW.${numberColumn})`;
    return [
        refuse(`${table}_no_delete`, `DELETE ON ${table}`, "1", message),
        refuse(`${table}_no_replace`, `INSERT ON ${table}`, taken, message),
        refuse(`${table}_no_move`, `UPDATE OF game_id, ${numberColumn} ON ${table}`, "1", message),
    ].join("");
}
