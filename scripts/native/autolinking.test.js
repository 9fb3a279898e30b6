import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";

import { dependencies } from "@/package.json";

import { ROOT } from "../expo";

function autolinking(command, platform) {
    const cli = require.resolve("expo/bin/autolinking");
    const args = [cli, command, "--platform", platform, "--json"];
    return JSON.parse(execFileSync(process.execPath, args, { cwd: ROOT }));
}

const withNativeCode = (folder) =>
    Object.keys(dependencies).filter((name) =>
        existsSync(path.join(ROOT, "node_modules", name, folder)),
    );

test.each([
    ["ios", "apple"],
    ["android", "android"],
])("every native library that we depend on is linked on %s", (platform, expoPlatform) => {
    const linked = [
        ...Object.keys(autolinking("react-native-config", platform).dependencies),
        ...autolinking("resolve", expoPlatform).modules.map(({ packageName }) => packageName),
    ];
    const libraries = [...withNativeCode(platform), ...withNativeCode(expoPlatform)];

    expect(libraries).toEqual(
        expect.arrayContaining([
            "@react-native-ml-kit/text-recognition",
            "expo-sqlite",
            "react-native-tcp-socket",
            "react-native-webview",
            "react-native-zeroconf",
        ]),
    );
    expect(libraries.filter((name) => !linked.includes(name))).toEqual([]);
});
