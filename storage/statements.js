// Table and column names come from our own code. Values are always bound.

const equalities = (columns) => Object.keys(columns).map((column) => `${column} = ?`);

export const insertRow = (table, row) => [
    `INSERT INTO ${table} (${Object.keys(row)}) VALUES (${Object.keys(row).map(() => "?")})`,
    Object.values(row),
];

export const updateRow = (table, key, edits) => [
    `UPDATE ${table} SET ${equalities(edits)} WHERE ${equalities(key).join(" AND ")}`,
    [...Object.values(edits), ...Object.values(key)],
];

export const deleteRows = (table, key) => [
    `DELETE FROM ${table} WHERE ${equalities(key).join(" AND ")}`,
    Object.values(key),
];
