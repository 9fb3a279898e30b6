// scripts/ocrFiles.js puts these in the web export, so nothing is fetched from another site.
const FILES = {
    workerPath: "/ocr/worker.min.js",
    corePath: "/ocr/tesseract-core-simd-lstm.wasm.js",
    langPath: "/ocr",
    cacheMethod: "none",
};

const asElement = ({ text, bbox: { x0, y0, x1, y1 } }) => ({
    text,
    frame: { left: x0, top: y0, width: x1 - x0, height: y1 - y0 },
});

const asBlock = ({ lines }) => ({
    lines: lines.map(({ text, words }) => ({ text, elements: words.map(asElement) })),
});

/** Reads the text in a picture with Tesseract, and answers in the shape that ML Kit does. */
export async function readAndDiscard(uri) {
    const { createWorker, OEM, PSM } = await import("tesseract.js");
    // A failure while loading goes to `errorHandler`, and leaves createWorker's promise open.
    const worker = await new Promise((resolve, reject) => {
        const errorHandler = (reason) => reject(new Error(reason));
        createWorker("eng", OEM.LSTM_ONLY, { ...FILES, errorHandler }).then(resolve, errorHandler);
    });
    try {
        // Left to find columns itself, Tesseract drops a narrow one of single digits. Told that
        // it is one block, it drops small rows under a large heading.
        await worker.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_COLUMN });
        const { data } = await worker.recognize(uri, { rotateAuto: true }, { blocks: true });
        return { blocks: (data.blocks ?? []).flatMap((block) => block.paragraphs).map(asBlock) };
    } catch (reason) {
        throw new Error(reason);
    } finally {
        await worker.terminate();
        URL.revokeObjectURL(uri);
    }
}
