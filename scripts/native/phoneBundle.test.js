import { writeFileSync } from "node:fs";
import path from "node:path";

import { scratchFolder } from "@/testing/scratch";

import { checkPhoneBundle } from "./phoneBundle";

const FONTS = [
    "AtkinsonHyperlegible-Bold",
    "AtkinsonHyperlegible-Regular",
    "BarlowCondensed-Bold",
    "DSEG7Classic-Bold",
    "MaterialCommunityIcons",
];
const PHONE_CODE = [
    "/device/sqlite.js",
    "/node_modules/react-native-webview/lib/WebView.ios.js",
    "/node_modules/react-native-reanimated/src/layoutReanimation/web/Easing.web.ts",
];

function checkExport({ sources = PHONE_CODE, fonts = FONTS }) {
    const folder = scratchFolder();
    const write = (name, value) => writeFileSync(path.join(folder, name), JSON.stringify(value));
    write("index.hbc.map", { sources });
    write("assetmap.json", { ...fonts.map((name) => ({ name, type: "ttf" })) });
    return () => checkPhoneBundle(folder);
}

test("phone code with the fonts in use passes", () => {
    expect(checkExport({})).not.toThrow();
});

test.each([
    "/node_modules/tesseract.js/src/index.js",
    "/node_modules/@tesseract.js-data/eng/index.js",
    "/node_modules/react-native-web/dist/index.js",
    "/node_modules/expo-sqlite/web/worker.ts",
    "/device/localNetwork.web.js",
    "/scripts/preview/relay.js",
])("%s fails the build", (source) => {
    expect(checkExport({ sources: [...PHONE_CODE, source] })).toThrow(
        `${source} is not for phones`,
    );
});

test("a second icon set or a missing font fails the build", () => {
    expect(checkExport({ fonts: [...FONTS, "Ionicons"] })).toThrow("Ionicons.ttf is not in use");
    expect(checkExport({ fonts: FONTS.slice(1) })).toThrow(`${FONTS[0]}.ttf is missing`);
});

test("an export that lists no modules is not taken for a clean one", () => {
    expect(checkExport({ sources: [] })).toThrow("no source map");
});
