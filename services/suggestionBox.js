import { create } from "axios";
import * as z from "zod";

import Refusal from "@/rules/Refusal";

const TIMEOUT_MS = 10_000;

const suggestion = z.object({
    id: z.int(),
    title: z.string(),
    body: z.string(),
    createdAt: z.iso.datetime(),
    votes: z.int(),
    voted: z.boolean(),
});
const page = z.object({ suggestions: z.array(suggestion), next: z.string().nullable() });

function inWords({ code, response }) {
    if (typeof response?.data?.message === "string") return response.data.message;
    return code === "ECONNABORTED"
        ? "The suggestion box took too long to answer."
        : "The suggestion box could not be reached.";
}

/** The calls of the server at `baseURL`. Each rejects with a Refusal, whatever went wrong. */
export function createSuggestionBox(baseURL) {
    const server = create({ baseURL, timeout: TIMEOUT_MS });

    // A Wi-Fi sign-in page answers 200 too, and must not pass for a saved post.
    const ask = (shape, request) =>
        server(request)
            .then(({ data }) => shape.parse(data))
            .catch((error) => Promise.reject(new Refusal(inWords(error))));

    return {
        list: ({ installId, after }) =>
            ask(page, { url: "/suggestions", params: { installId, after } }),

        post: ({ installId, title, body }) =>
            ask(suggestion, {
                method: "post",
                url: "/suggestions",
                data: { title, body, installId },
            }),

        vote: ({ installId, id, voted }) =>
            ask(suggestion, {
                method: voted ? "put" : "delete",
                url: `/suggestions/${id}/vote`,
                data: { installId },
            }),
    };
}
