import { sqliteConnection } from "@/testing/sqliteConnection";

import { openDatabase } from "./database";

const AWKWARD = "it's ?; END";
const add = (id, text) => ["INSERT INTO notes VALUES (?, ?)", [id, text]];

let database;
const notes = () => database.all("SELECT * FROM notes ORDER BY id");

beforeEach(async () => {
    database = await openDatabase(sqliteConnection(":memory:"));
    await database.commit([["CREATE TABLE notes (id INTEGER UNIQUE, text TEXT) STRICT"]]);
});
afterEach(() => database.close());

describe.each([2, 3, 4])("a commit of %i statements", (count) => {
    const rows = Array.from({ length: count }, (_, id) => ({ id, text: id ? AWKWARD : null }));
    const adds = rows.map(({ id, text }) => add(id, text));

    test("saves nothing if its last one fails, and can be tried again", async () => {
        await expect(database.commit(adds.with(-1, add(0, "twin")))).rejects.toThrow("UNIQUE");
        expect(await notes()).toEqual([]);
        await database.commit(adds);
        expect(await notes()).toEqual(rows);
    });

    test("runs them in order, each seeing the one before", async () => {
        const addNext = ["INSERT INTO notes VALUES ((SELECT count(*) FROM notes), 'next')"];
        await database.commit(rows.map(() => addNext));
        expect(await notes()).toEqual(rows.map(({ id }) => ({ id, text: "next" })));
    });
});
