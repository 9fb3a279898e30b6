const { AndroidConfig, withAndroidManifest, withAndroidStyles } = require("expo/config-plugins");

// Asking for the camera otherwise hides the app in the store from tablets that have none.
const OPTIONAL_HARDWARE = ["android.hardware.camera", "android.hardware.camera.autofocus"];

function editManifest(config) {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    // Many league sites are plain http, and Android has no switch for web views alone.
    application.$["android:usesCleartextTraffic"] = "true";
    // The app is in English, and a phone set to Arabic or Hebrew would mirror its screens.
    application.$["android:supportsRtl"] = "false";
    config.modResults.manifest["uses-feature"] = OPTIONAL_HARDWARE.map((name) => ({
        $: { "android:name": name, "android:required": "false" },
    }));
    return config;
}

// The app has its own night and daylight schemes, which a phone's dark mode must not invert.
function editStyles(config) {
    config.modResults = AndroidConfig.Styles.assignStylesValue(config.modResults, {
        add: true,
        parent: AndroidConfig.Styles.getAppThemeGroup(),
        name: "android:forceDarkAllowed",
        value: "false",
        targetApi: "29",
    });
    return config;
}

/** An Expo config plugin for the Android settings that app.json has no key for. */
module.exports = (config) =>
    withAndroidStyles(withAndroidManifest(config, editManifest), editStyles);
