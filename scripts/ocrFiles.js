const { cpSync } = require("node:fs");
const path = require("node:path");

const TESSERACT = path.dirname(require.resolve("tesseract.js/package.json"));

const FILES = [
    "tesseract.js/dist/worker.min.js",
    "tesseract.js-core/tesseract-core-simd-lstm.wasm.js",
    "@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz",
];

/** Puts the browser preview's text-recognition files into the web export. */
function copyOcrFiles(webFolder) {
    for (const file of FILES) {
        const source = require.resolve(file, { paths: [TESSERACT] });
        cpSync(source, path.join(webFolder, "ocr", path.basename(file)));
    }
}

module.exports = { copyOcrFiles };
