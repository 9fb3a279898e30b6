const rateLimit = require("@fastify/rate-limit");
const Fastify = require("fastify");
const z = require("zod");

const { suggestionInputs } = require("../rules/suggestionInputs");
const { openDatabase } = require("./database");

const PAGE_SIZE = 30;
const MAX_BODY_BYTES = 8 * 1024;

const { installId, post } = suggestionInputs(z);

const cursor = z
    .string()
    .regex(/^\d{1,15}-\d{1,15}$/, "after must be the `next` of an earlier page.")
    .transform((text) => text.split("-").map(Number))
    .transform(([votes, id]) => ({ votes, id }));

const SCHEMAS = {
    list: { querystring: z.object({ installId: installId.optional(), after: cursor.optional() }) },
    post: { body: post },
    vote: {
        params: z.object({ id: z.string().regex(/^\d{1,15}$/, "The id must be a whole number.") }),
        body: z.object({ installId }, "Send a JSON object with installId."),
    },
};

const checkWith =
    ({ schema }) =>
    (input) => {
        const { data, error } = schema.safeParse(input);
        return error ? { error: new Error(error.issues[0].message) } : { value: data };
    };

function answerError(error, request, reply) {
    if (error.statusCode < 500)
        return reply.code(error.statusCode).send({ message: error.message });
    request.log.error(error);
    return reply.code(500).send({ message: "The suggestion box had a problem." });
}

/** The suggestion box, not yet listening. docs/server.md describes its calls and `settings`. */
async function buildApp(settings) {
    const database = openDatabase(settings.DATABASE_FILE);
    const app = Fastify({
        bodyLimit: MAX_BODY_BYTES,
        requestTimeout: 15_000,
        trustProxy: settings.TRUSTED_PROXIES,
        // A phone that loses its signal halfway through a request must not hold up a shutdown.
        forceCloseConnections: true,
        // At this level no request is logged, and so no address or installId.
        logger: { level: "warn" },
    });
    app.setValidatorCompiler(checkWith);
    app.setErrorHandler(answerError);
    app.addHook("onClose", async () => database.close());
    await app.register(rateLimit, {
        max: settings.REQUESTS_PER_MINUTE,
        timeWindow: "1 minute",
        errorResponseBuilder: (_request, { statusCode, after }) =>
            Object.assign(new Error(`Too many requests. Try again in ${after}.`), { statusCode }),
    });

    app.get("/health", { config: { rateLimit: false } }, async () => {
        database.list({ count: 1 });
        return { status: "ok" };
    });

    app.get("/suggestions", { schema: SCHEMAS.list }, async (request, reply) => {
        const found = database.list({ ...request.query, count: PAGE_SIZE + 1 });
        const last = found.length > PAGE_SIZE && found[PAGE_SIZE - 1];
        // A phone's HTTP cache would otherwise show votes as they once stood.
        reply.header("cache-control", "no-store");
        return {
            suggestions: found.slice(0, PAGE_SIZE),
            next: last ? `${last.votes}-${last.id}` : null,
        };
    });

    app.post(
        "/suggestions",
        { schema: SCHEMAS.post, config: { rateLimit: { max: settings.POSTS_PER_MINUTE } } },
        async (request, reply) => {
            const { isNew, suggestion } = database.post(request.body);
            return reply.code(isNew ? 201 : 200).send(suggestion);
        },
    );

    app.route({
        method: ["PUT", "DELETE"],
        url: "/suggestions/:id/vote",
        schema: SCHEMAS.vote,
        async handler({ method, params, body }, reply) {
            const suggestion = database.setVote(
                { id: Number(params.id), ...body },
                method === "PUT",
            );
            return (
                suggestion ?? reply.code(404).send({ message: "That suggestion has been removed." })
            );
        },
    });

    return app.ready();
}

module.exports = { buildApp };
