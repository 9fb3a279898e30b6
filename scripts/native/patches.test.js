import { readFileSync } from "node:fs";
import path from "node:path";

import { ROOT } from "../expo";

const CHROME_CLIENT =
    "node_modules/react-native-webview/android/src/main/java/com/reactnativecommunity/webview/RNCWebChromeClient.java";

test("Android's web view has no way to hand a league site the app's camera permission", () => {
    const source = readFileSync(path.join(ROOT, CHROME_CLIENT), "utf8");
    const passedOn = source.match(/(?<=requestedResource\.equals\(PermissionRequest\.)\w+/g);
    // The manifest blocks the microphone.
    expect(passedOn).toEqual(["RESOURCE_AUDIO_CAPTURE", "RESOURCE_PROTECTED_MEDIA_ID"]);
});
