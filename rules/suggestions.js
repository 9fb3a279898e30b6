import * as z from "zod";

import { suggestionInputs } from "./suggestionInputs";

export const draftInput = suggestionInputs(z).draft;

export const EMPTY_DRAFT = { title: "", body: "" };

export const hasText = ({ title, body }) => `${title}${body}`.trim() !== "";

/** A suggestion as it would stand with this install's vote given or taken back. */
export const withVote = (suggestion, voted) => ({
    ...suggestion,
    voted,
    votes: suggestion.votes + Number(voted) - Number(suggestion.voted),
});

/** Votes move suggestions between pages, so one can arrive twice. It keeps its first place. */
export const withoutRepeats = (suggestions) => [
    ...new Map(suggestions.map((suggestion) => [suggestion.id, suggestion])).values(),
];
