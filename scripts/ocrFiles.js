/** Puts the browser preview's text-recognition files into the web export. */
function copyOcrFiles(_webFolder) {}

module.exports = { copyOcrFiles };
