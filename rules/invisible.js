// CommonJS, since the server shares it through suggestionInputs.js.

/** Unseen marks that come along with copied text. Not the joiners, which some scripts need. */
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

module.exports = { INVISIBLE };
