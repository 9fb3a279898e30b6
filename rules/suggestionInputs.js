// The server shares this file. It is a package of its own that Node runs as it stands, so this is
// CommonJS, and each side passes in its own copy of zod.

const { INVISIBLE } = require("./invisible");

const TITLE_LENGTH = { min: 5, max: 80 };
const MAX_BODY_LENGTH = 500;

const visibleLines = (text) =>
    text
        .replace(INVISIBLE, "")
        .normalize("NFC")
        .split(/\r\n?|\n/)
        .map((line) => line.replace(/[\s\p{Cc}]+/gu, " ").trim())
        .filter(Boolean);

function suggestionInputs(z) {
    const titleRule = `Give a title of ${TITLE_LENGTH.min} to ${TITLE_LENGTH.max} characters.`;
    const bodyRule = `Keep the details to text of ${MAX_BODY_LENGTH} characters or fewer.`;
    const shapeRule = "Send a JSON object with title, body and installId.";
    const installId = z.uuid("installId must be a UUID.").toLowerCase();
    const draft = z.object(
        {
            title: z
                .string(titleRule)
                .overwrite((text) => visibleLines(text).join(" "))
                .min(TITLE_LENGTH.min, titleRule)
                .max(TITLE_LENGTH.max, titleRule),
            body: z
                .string(bodyRule)
                .overwrite((text) => visibleLines(text).join("\n"))
                .max(MAX_BODY_LENGTH, bodyRule)
                .default(""),
        },
        shapeRule,
    );
    return { installId, draft, post: z.object({ ...draft.shape, installId }, shapeRule) };
}

module.exports = { MAX_BODY_LENGTH, suggestionInputs, TITLE_LENGTH };
