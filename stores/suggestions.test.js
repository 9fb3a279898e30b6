import { randomUUID } from "node:crypto";

import { EMPTY_DRAFT } from "@/rules/suggestions";
import { scratchFile } from "@/testing/scratch";
import { testServices } from "@/testing/services";
import { openTestApp } from "@/testing/testApp";

const DRAFT = { title: "Count kickoffs apart", body: "Our league does." };

let app, phone, box;
const state = () => app.suggestions.getState();
const postByAnother = (title = "A bigger SNAP") => box.post({ installId: randomUUID(), title });

beforeEach(async () => {
    phone = { file: scratchFile(), services: testServices() };
    box = phone.services.suggestionBox;
    app = await openTestApp(phone);
    await state().open();
});
afterEach(() => app.close());

test.each([
    ["failure", { failing: true }, "could not be reached"],
    ["refusal", { refusal: "Too many requests." }, "Too many requests."],
])("a draft survives a %s and a restart, and a retry posts it", async (_, trouble, words) => {
    await state().editDraft(DRAFT);
    Object.assign(box.switches, trouble);
    expect(await state().post()).toBe(false);
    expect(state().postProblem).toMatch(words);

    await app.close();
    app = await openTestApp(phone);
    await state().open();
    expect(state().draft).toEqual(DRAFT);

    Object.assign(box.switches, { failing: false, refusal: null });
    expect(await state().post()).toBe(true);
    expect(state()).toMatchObject({ suggestions: [DRAFT], draft: EMPTY_DRAFT, postProblem: null });
});

test("a vote shows at once, and reverts when the server does not take it", async () => {
    const { id } = await postByAnother();
    await state().load();
    Object.assign(box.switches, { failing: true, delayMs: 5 });
    const voting = state().toggleVote(id);
    expect(state().wantedVotes[id]).toBe(true);
    await expect(voting).rejects.toThrow("could not be reached");
    expect(state().wantedVotes[id]).toBeUndefined();
    expect(state().suggestions).toMatchObject([{ votes: 0, voted: false }]);
});

test.each([1, 2, 3, 4])(
    "%d quick taps on a vote end the same here and on the server",
    async (taps) => {
        const { id } = await postByAnother();
        await state().load();
        box.switches.delayMs = 5;
        await Promise.all(Array.from({ length: taps }, () => state().toggleVote(id)));
        const shown = state().suggestions;
        expect(shown).toMatchObject([{ votes: taps % 2, voted: taps % 2 === 1 }]);
        await state().load();
        expect(state().suggestions).toEqual(shown);
    },
);

test("a list that was slow to arrive does not undo a vote or a post made meanwhile", async () => {
    const { id } = await postByAnother();
    await state().load();
    const stale = await box.list({});
    let arrive;
    box.list = () => new Promise((resolve) => (arrive = resolve));
    const voting = state().toggleVote(id);
    const loading = state().load();
    await voting;
    await state().editDraft(DRAFT);
    await state().post();
    arrive(stale);
    await loading;
    expect(state().suggestions).toMatchObject([DRAFT, { id, voted: true }]);
});

test("a page that fails keeps the list, and a retry adds it with no post twice", async () => {
    for (let n = 0; n < 40; n += 1) await postByAnother(`Idea ${n}`);
    const voter = { installId: randomUUID(), id: 1 };
    await box.vote({ ...voter, voted: true });
    await state().load();
    await box.vote({ ...voter, voted: false });

    box.switches.failing = true;
    await state().loadMore();
    expect(state().suggestions).toHaveLength(30);
    box.switches.failing = false;
    await state().retryLoad();
    expect(state().suggestions).toHaveLength(40);
    expect(state()).toMatchObject({ next: null, loadProblem: null });
});
