import { NO_ENTITLEMENT } from "@/rules/allowance";

export async function loadEntitlement(database) {
    const row = await database.first(
        "SELECT pro, paired, expires_at AS expiresAt, last_verified AS lastVerified FROM entitlement",
    );
    return row ? { ...row, pro: Boolean(row.pro), paired: Boolean(row.paired) } : NO_ENTITLEMENT;
}

export const saveEntitlement = ({ pro, paired, expiresAt, lastVerified }) => [
    "REPLACE INTO entitlement (id, pro, paired, expires_at, last_verified) VALUES (1, ?, ?, ?, ?)",
    [Number(pro), Number(paired), expiresAt, lastVerified],
];

export const localReceipts = (database) => ({
    list: async () =>
        (await database.all("SELECT product_id AS id FROM local_receipts")).map(({ id }) => id),
    add: (id) => database.commit([["REPLACE INTO local_receipts (product_id) VALUES (?)", [id]]]),
});
