import { randomUUID } from "node:crypto";
import { once } from "node:events";
import http from "node:http";

import Refusal from "@/rules/Refusal";
import { memorySuggestionBox } from "@/testing/memorySuggestionBox";
import { NO_RATE_LIMIT, startServer } from "@/testing/suggestionServer";

import { createSuggestionBox } from "./suggestionBox";

const [ANN, BEN] = [randomUUID(), randomUUID()];
const IDEA = { installId: ANN, title: "Count kickoffs apart", body: "Our league does." };

const BOXES = {
    "the in-memory stand-in": async () => ({ box: memorySuggestionBox(), stop() {} }),
    async "the real server"() {
        const { url, stop } = await startServer(NO_RATE_LIMIT);
        return { box: createSuggestionBox(url), stop };
    },
};

describe.each(Object.keys(BOXES))("the contract, kept by %s", (name) => {
    let box, stop;
    beforeEach(async () => ({ box, stop } = await BOXES[name]()));
    afterEach(() => stop());

    const listed = async (installId = ANN) => (await box.list({ installId })).suggestions;
    const vote = (installId, { id }, voted = true) => box.vote({ installId, id, voted });

    test("a post is listed for everyone, with its text as text", async () => {
        expect(await box.list({ installId: ANN })).toEqual({ suggestions: [], next: null });
        const text = { title: "'); DROP TABLE votes; --", body: "<b>Peña</b> 🏈\nSecond line" };
        const posted = await box.post({ installId: ANN, ...text });
        expect(posted).toEqual({
            ...text,
            id: expect.any(Number),
            createdAt: expect.stringMatching(/^\d{4}-.*Z$/),
            votes: 0,
            voted: false,
        });
        expect(await listed(BEN)).toEqual([posted]);
    });

    test("a retried post is one post, but another install's is its own", async () => {
        const first = await box.post(IDEA);
        expect(await box.post({ ...IDEA, title: `  ${IDEA.title}\n` })).toEqual(first);
        await box.post({ ...IDEA, installId: BEN });
        expect(await listed()).toHaveLength(2);
    });

    test("an install has one vote on a post, and can take it back", async () => {
        const posted = await box.post(IDEA);
        await vote(BEN, posted);
        expect(await vote(BEN.toUpperCase(), posted)).toMatchObject({ votes: 1, voted: true });
        expect(await listed(ANN)).toMatchObject([{ votes: 1, voted: false }]);
        expect(await vote(ANN, posted, false)).toMatchObject({ votes: 1, voted: false });
        await vote(BEN, posted, false);
        expect(await vote(BEN, posted, false)).toMatchObject({ votes: 0, voted: false });
    });

    test("pages hold every post once, most votes first and then newest first", async () => {
        const posts = [];
        for (let n = 0; n < 60; n += 1) posts.push(await box.post({ ...IDEA, body: `${n}` }));
        await Promise.all([vote(ANN, posts[3]), vote(BEN, posts[3]), vote(ANN, posts[9])]);

        const first = await box.list({ installId: ANN });
        const second = await box.list({ installId: ANN, after: first.next });
        const unvoted = posts.filter((_, n) => n !== 3 && n !== 9).reverse();
        expect([...first.suggestions, ...second.suggestions].map(({ id }) => id)).toEqual(
            [posts[3], posts[9], ...unvoted].map(({ id }) => id),
        );
        expect([first.suggestions.length, second.next]).toEqual([30, null]);
    });

    test("the limits are kept to the character", async () => {
        const refused = [
            [{ title: "Four" }, /5 to 80/],
            [{ title: " \u200b \t\0   " }, /5 to 80/],
            [{ title: "t".repeat(81) }, /5 to 80/],
            [{ body: "b".repeat(501) }, /500/],
            [{ installId: "me" }, /UUID/],
        ];
        for (const [edits, why] of refused) {
            await expect(box.post({ ...IDEA, ...edits })).rejects.toThrow(why);
        }
        await box.post({ ...IDEA, title: "Fiver", body: "" });
        await box.post({ ...IDEA, title: "t".repeat(80), body: "語".repeat(500) });
        expect(await listed()).toHaveLength(2);
    });

    test("a vote for a post that is gone is refused", async () => {
        await expect(vote(ANN, { id: 7 })).rejects.toEqual(
            new Refusal("That suggestion has been removed."),
        );
    });
});

describe("the client, when what answers is not the suggestion box", () => {
    let server;
    async function boxAt(handler) {
        server = http.createServer(handler).listen(0, "127.0.0.1");
        await once(server, "listening");
        return createSuggestionBox(`http://127.0.0.1:${server.address().port}`);
    }
    afterEach(() => {
        jest.useRealTimers();
        server.close().closeAllConnections();
    });

    test("a Wi-Fi sign-in page does not pass for a saved post", async () => {
        const box = await boxAt((_request, response) => response.end("<h1>Sign in</h1>"));
        await expect(box.post(IDEA)).rejects.toThrow("could not be reached");
    });

    test("silence is given up on", async () => {
        const box = await boxAt(() => jest.advanceTimersByTime(10_000));
        jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
        await expect(box.list({ installId: ANN })).rejects.toThrow("took too long");
    });
});
