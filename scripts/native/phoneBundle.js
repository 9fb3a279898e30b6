const { readdirSync, readFileSync } = require("node:fs");
const path = require("node:path");

const { ROOT } = require("../expo");

const BROWSER_ONLY = [
    /node_modules\/(@?tesseract[^/]*|react-native-web|react-dom|ws|sirv)\//,
    /node_modules\/expo-sqlite\/web\//,
    /\.wasm$/,
    // Our own browser counterparts, the preview with its relay, and the test stand-ins.
    /^(?!.*node_modules).*\.web\.jsx?$/,
    /^\/(scripts|testing|e2e|server)\//,
];
const FONT = /\.(ttf|otf)$/;
const ICON_SET = "MaterialCommunityIcons.ttf";

const readJson = (...parts) => JSON.parse(readFileSync(path.join(...parts), "utf8"));

/** What is wrong with a phone bundle made of these modules and assets, as sentences. */
function bundleFaults(files) {
    const ownFonts = readdirSync(path.join(ROOT, "assets/fonts")).filter((name) => FONT.test(name));
    const wanted = [...ownFonts, ICON_SET];
    const shipped = [
        ...new Set(files.filter((file) => FONT.test(file)).map((file) => path.basename(file))),
    ];
    return [
        ...files
            .filter((file) => BROWSER_ONLY.some((pattern) => pattern.test(file)))
            .map((file) => `${file} is not for phones.`),
        ...shipped.filter((font) => !wanted.includes(font)).map((font) => `${font} is not in use.`),
        ...wanted.filter((font) => !shipped.includes(font)).map((font) => `${font} is missing.`),
    ];
}

/** Throws if the export in `folder` holds browser-only code or the wrong fonts. */
function checkPhoneBundle(folder) {
    const modules = readdirSync(folder, { recursive: true })
        .filter((file) => file.endsWith(".map"))
        .flatMap((file) => readJson(folder, file).sources);
    if (modules.length === 0) throw new Error(`${folder} has no source map to check.`);
    const assets = Object.values(readJson(folder, "assetmap.json")).map(
        ({ name, type }) => `${name}.${type}`,
    );
    const faults = bundleFaults([...modules, ...assets]);
    if (faults.length > 0) throw new Error(`In ${folder}:\n${faults.join("\n")}`);
}

module.exports = { checkPhoneBundle };
