const path = require("node:path");

const z = require("zod");

const whole = z.coerce.number().int();

const environment = z.object({
    HOST: z.string().default("127.0.0.1"),
    PORT: whole.min(0).max(65535).default(8090),
    DATABASE_FILE: z.string().default(path.join(__dirname, "data", "suggestions.db")),
    TRUSTED_PROXIES: z.string().optional(),
    REQUESTS_PER_MINUTE: whole.positive().default(300),
    POSTS_PER_MINUTE: whole.positive().default(10),
});

/** An empty variable counts as unset: SQLite would take an empty file name for a throwaway one. */
function readSettings(variables) {
    const given = Object.entries(variables).filter(([, value]) => value !== "");
    const { data, error } = environment.safeParse(Object.fromEntries(given));
    if (error) throw new Error(z.prettifyError(error));
    return data;
}

module.exports = { readSettings };
