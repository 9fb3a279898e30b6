import { readdirSync } from "node:fs";
import path from "node:path";

import { ESLint } from "eslint";

import overrideConfig from "@/eslint.config";

import { ROOT } from "./expo";

const eslint = new ESLint({ cwd: ROOT, overrideConfigFile: true, overrideConfig });

// Written out again, so that a slip in the lint's own table shows here.
const BELOW_STORES = ["storage", "pairing", "services", "device", "rules", "assets"];
const MAY_IMPORT = {
    app: ["components", "stores", ...BELOW_STORES],
    components: ["stores", ...BELOW_STORES],
    stores: BELOW_STORES,
    storage: ["device", "rules", "assets"],
    pairing: ["device", "rules", "assets"],
    services: ["device", "rules", "assets"],
    device: ["rules", "assets"],
    rules: ["assets"],
    assets: [],
};
const FOLDERS = [...Object.keys(MAY_IMPORT), "testing", "scripts"];

const aModuleOf = (folder) =>
    readdirSync(path.join(ROOT, folder), { recursive: true }).find((file) => /\.jsx?$/.test(file));

async function complaints(filePath, code, rule) {
    const [{ messages }] = await eslint.lintText(code, { filePath });
    return messages.filter(({ ruleId }) => ruleId === rule);
}

describe.each([
    ["an alias", "@"],
    ["a relative path", ".."],
])("through %s", (_name, prefix) => {
    test.each(Object.keys(MAY_IMPORT))("%s may import only the rows below it", async (folder) => {
        const others = FOLDERS.filter((other) => other !== folder);
        const code = others.map((other) => `import "${prefix}/${other}/${aModuleOf(other)}";`);
        const refused = await complaints(
            `${folder}/probe.js`,
            code.join("\n"),
            "import/no-restricted-paths",
        );
        expect(refused.map(({ line }) => others[line - 1])).toEqual(
            others.filter((other) => !MAY_IMPORT[folder].includes(other)),
        );
    });
});

test("a cycle inside one folder is refused", async () => {
    const code = `import UpgradeNeeded from "./UpgradeNeeded";\nexport default UpgradeNeeded;`;
    expect(await complaints("rules/Refusal.js", code, "import/no-cycle")).toHaveLength(1);
    expect(await complaints("rules/wording.js", code, "import/no-cycle")).toEqual([]);
});

test("rules may not import React or Expo", async () => {
    const code = `import "react-native";\nimport "expo-sqlite";`;
    expect(await complaints("rules/probe.js", code, "no-restricted-imports")).toHaveLength(2);
});
