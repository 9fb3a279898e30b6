export default `
    CREATE TABLE suggestion_draft (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        title TEXT NOT NULL,
        body TEXT NOT NULL
    ) STRICT;
`;
