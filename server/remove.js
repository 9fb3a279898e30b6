const { existsSync } = require("node:fs");

const { openDatabase } = require("./database");
const { readSettings } = require("./settings");

function remove([id, ...others]) {
    if (!/^\d+$/.test(id) || others.length > 0) throw new Error("Usage: npm run remove -- <id>");
    const file = readSettings(process.env).DATABASE_FILE;
    if (!existsSync(file)) throw new Error(`There is no database at ${file}. Set DATABASE_FILE.`);
    const database = openDatabase(file);
    const removed = database.remove(Number(id));
    database.close();
    if (!removed) throw new Error(`There is no suggestion ${id} in ${file}.`);
    console.log(`Removed suggestion ${id} and its votes.`);
}

try {
    remove(process.argv.slice(2));
} catch (error) {
    console.error(error.message);
    process.exitCode = 1;
}
