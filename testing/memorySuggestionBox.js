import { setTimeout as sleep } from "node:timers/promises";

import * as z from "zod";

import { checkInput } from "@/rules/inputs";
import Refusal from "@/rules/Refusal";
import { suggestionInputs } from "@/rules/suggestionInputs";

const PAGE_SIZE = 30;
const inputs = suggestionInputs(z);

const byRank = (a, b) => b.votes - a.votes || b.id - a.id;

const seenBy = (installId, { id, title, body, createdAt, voters }) => ({
    id,
    title,
    body,
    createdAt,
    votes: voters.size,
    voted: voters.has(installId),
});

/**
 * The suggestion box as a list in memory. Its `switches` may change at any time: `delayMs`,
 * `failing`, and a `refusal` message that stands for a 4xx. `calls` names each call made.
 */
export function memorySuggestionBox() {
    const posts = [];
    const switches = { delayMs: 0, failing: false, refusal: null };
    const calls = [];

    function list({ installId, after }) {
        const last = after && JSON.parse(after);
        const rest = posts
            .map((post) => seenBy(installId, post))
            .filter((suggestion) => !last || byRank(last, suggestion) < 0)
            .sort(byRank);
        const next = rest.length > PAGE_SIZE ? JSON.stringify(rest[PAGE_SIZE - 1]) : null;
        return { suggestions: rest.slice(0, PAGE_SIZE), next };
    }

    function post(input) {
        const checked = checkInput(inputs.post, input);
        const isSame = (other) => Object.keys(checked).every((key) => other[key] === checked[key]);
        if (!posts.some(isSame)) {
            const createdAt = new Date().toISOString();
            posts.push({ ...checked, id: posts.length + 1, createdAt, voters: new Set() });
        }
        return seenBy(checked.installId, posts.find(isSame));
    }

    function vote({ installId, id, voted }) {
        const voter = checkInput(inputs.installId, installId);
        const target = posts[id - 1];
        if (!target) throw new Refusal("That suggestion has been removed.");
        target.voters[voted ? "add" : "delete"](voter);
        return seenBy(voter, target);
    }

    const switched = (call) => async (input) => {
        calls.push(call.name);
        const { delayMs, failing, refusal } = switches;
        if (delayMs) await sleep(delayMs);
        if (failing) throw new Refusal("The suggestion box could not be reached.");
        if (refusal) throw new Refusal(refusal);
        return call(input);
    };

    return { switches, calls, list: switched(list), post: switched(post), vote: switched(vote) };
}
