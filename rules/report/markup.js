import escapeHtml from "escape-html";

function written(value) {
    if (Array.isArray(value)) return value.map(written).join("");
    return value?.html ?? escapeHtml(value ?? "");
}

/** A template tag that escapes every value but other markup. The result's `html` is the text. */
export const markup = (strings, ...values) => ({
    html: strings.reduce((html, part, index) => html + written(values[index - 1]) + part),
});
