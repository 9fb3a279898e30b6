import { EMPTY_DRAFT } from "@/rules/suggestions";

export const loadDraft = async (database) =>
    (await database.first("SELECT title, body FROM suggestion_draft")) ?? EMPTY_DRAFT;

export const saveDraft = ({ title, body }) => [
    "REPLACE INTO suggestion_draft (id, title, body) VALUES (1, ?, ?)",
    [title, body],
];
