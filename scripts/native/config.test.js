import { readFileSync } from "node:fs";
import path from "node:path";

import night from "@/assets/themes/night.json";
import { SERVICE_TYPE } from "@/device/serviceType";

import { expo, ROOT } from "../expo";

// What `expo prebuild` would write, after every config plugin has run.
const config = JSON.parse(expo(["config", "--type", "introspect", "--json"], { stdio: "pipe" }));
const { ios, android } = config._internal.modResults;
const { infoPlist } = ios;
const { manifest } = android.manifest;
const [application] = manifest.application;
const [, splash] = config.plugins.find(([name]) => name === "expo-splash-screen");

const permissions = ({ removed }) =>
    manifest["uses-permission"]
        .filter(({ $ }) => ($["tools:node"] === "remove") === removed)
        .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
        .sort();

function pngSize(file) {
    const png = readFileSync(path.join(ROOT, file));
    return [png.readUInt32BE(16), png.readUInt32BE(20)];
}

test("the app has its name and one identifier on both platforms", () => {
    expect(infoPlist.CFBundleDisplayName).toBe("Play Counter");
    expect(android.strings.resources.string).toContainEqual({
        $: { name: "app_name" },
        _: "Play Counter",
    });
    expect(config.ios.bundleIdentifier).toMatch(/^[a-z]+(\.[a-z]+){2,}$/);
    expect(config.android.package).toBe(config.ios.bundleIdentifier);
});

test("the icons and the splash are our own, on the night scheme's ground", () => {
    const { foregroundImage, monochromeImage, backgroundColor } = config.android.adaptiveIcon;
    expect(pngSize(config.icon)).toEqual([1024, 1024]);
    expect(pngSize(foregroundImage)).toEqual([512, 512]);
    expect(pngSize(monochromeImage)).toEqual([512, 512]);
    expect(pngSize(splash.image)).toEqual([768, 768]);
    expect(pngSize(config.web.favicon)).toEqual([48, 48]);
    for (const ground of [
        backgroundColor,
        splash.backgroundColor,
        config.android.backgroundColor,
    ]) {
        expect(ground).toBe(night.background);
    }
});

test("phones and tablets may be held either way", () => {
    const bothWays = ["Portrait", "LandscapeLeft", "LandscapeRight"].map(
        (way) => `UIInterfaceOrientation${way}`,
    );
    expect(config.ios.supportsTablet).toBe(true);
    for (const key of [
        "UISupportedInterfaceOrientations",
        "UISupportedInterfaceOrientations~ipad",
    ]) {
        expect(infoPlist[key]).toEqual(expect.arrayContaining(bothWays));
    }
    expect(application.activity[0].$["android:screenOrientation"]).toBe("unspecified");
    expect(manifest["uses-feature"]).toContainEqual({
        $: { "android:name": "android.hardware.camera", "android:required": "false" },
    });
});

test("iOS asks for the camera, photos and local network in our words, and for nothing else", () => {
    const prompts = Object.entries(infoPlist).filter(([key]) => key.endsWith("UsageDescription"));
    expect(Object.fromEntries(prompts)).toEqual({
        NSCameraUsageDescription: expect.stringContaining("printed roster"),
        NSPhotoLibraryUsageDescription: expect.stringContaining("roster screenshot"),
        NSLocalNetworkUsageDescription: expect.stringContaining("paired game"),
    });
    expect(ios.entitlements).toEqual({});
});

test("iOS starts the app in a scene, without which a build from Xcode 27 crashes at launch", () => {
    expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
        UIWindowSceneSessionRoleApplication: [
            { UISceneDelegateClassName: "EXExpoAppSceneDelegate" },
        ],
    });
});

test("iOS declares the Bonjour service that pairing advertises", () => {
    expect(infoPlist.NSBonjourServices).toContain(`_${SERVICE_TYPE}._tcp`);
});

test("Android gets the camera, haptics and the network, and nothing else", () => {
    expect(permissions({ removed: false })).toEqual([
        "ACCESS_NETWORK_STATE",
        "ACCESS_WIFI_STATE",
        "CAMERA",
        "CHANGE_NETWORK_STATE",
        "CHANGE_WIFI_MULTICAST_STATE",
        "INTERNET",
        "VIBRATE",
    ]);
});

test("no library can bring the microphone, overlays or shared storage back on Android", () => {
    expect(permissions({ removed: true })).toEqual([
        "READ_EXTERNAL_STORAGE",
        "RECORD_AUDIO",
        "SYSTEM_ALERT_WINDOW",
        "WRITE_EXTERNAL_STORAGE",
    ]);
});

test("Android's cloud backup is off", () => {
    expect(application.$["android:allowBackup"]).toBe("false");
});

test("a right-to-left phone does not mirror the English screens", () => {
    expect(application.$["android:supportsRtl"]).toBe("false");
});

test("a plain http league site loads, and on iOS only in the web view", () => {
    expect(application.$["android:usesCleartextTraffic"]).toBe("true");
    expect(infoPlist.NSAppTransportSecurity).toMatchObject({
        NSAllowsArbitraryLoads: false,
        NSAllowsArbitraryLoadsInWebContent: true,
    });
});

test("the phone's dark mode leaves the app's own schemes alone", () => {
    const theme = android.styles.resources.style.find(({ $ }) => $.name === "AppTheme");
    expect(theme.item.find(({ $ }) => $.name === "android:forceDarkAllowed")._).toBe("false");
    expect(infoPlist.UIViewControllerBasedStatusBarAppearance).toBe(false);
});
