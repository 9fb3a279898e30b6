/**
 * Makes several statements one, which SQLite runs whole or not at all: an insert into a temporary
 * view whose trigger holds them. Run `setUp` once, then `sql` with all their parameters in order.
 */
export function foldStatements(name, sqls) {
    const columns = [];
    const body = sqls.join(";").replaceAll("?", () => {
        columns.push(`p${columns.length}`);
        return `NEW.${columns.at(-1)}`;
    });
    // A view needs a column even if there is no parameter.
    const rowOf = (each) => ["1", ...columns.map(each)];
    return {
        setUp: `
            DROP VIEW IF EXISTS temp.${name};
            CREATE TEMP VIEW ${name} AS SELECT ${rowOf((column) => `NULL AS ${column}`)};
            CREATE TEMP TRIGGER ${name}_run INSTEAD OF INSERT ON ${name} BEGIN ${body}; END`,
        sql: `INSERT INTO ${name} VALUES (${rowOf(() => "?")})`,
    };
}
