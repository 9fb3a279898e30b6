/** The environment that the web export is built with. */
const PREVIEW_ENV = {};

async function startSuggestionBox() {
    return { handle: (_request, _response, next) => next(), close: async () => {} };
}

module.exports = { PREVIEW_ENV, startSuggestionBox };
