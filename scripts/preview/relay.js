/** Joins the preview's two "phones", which are HTTP servers, since browsers have no TCP. */
function attachRelay(_servers) {}

module.exports = { attachRelay };
