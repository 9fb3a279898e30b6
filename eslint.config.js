const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

// A folder imports only from the rows below its own.
const LAYERS = [
    ["app"],
    ["components"],
    ["stores"],
    ["storage", "pairing", "services"],
    ["device"],
    ["rules"],
    ["assets"],
];
const TOOLING = ["testing", "e2e", "scripts", "server"];
const TESTS = ["**/*.test.{js,jsx}", "testing/**"];

const zones = LAYERS.flatMap((row, index) =>
    row.map((folder) => ({
        target: `./${folder}`,
        from: [...LAYERS.slice(0, index + 1).flat(), ...TOOLING]
            .filter((other) => other !== folder)
            .map((other) => `./${other}`),
        message: "A folder imports only from the rows below it (docs/architecture.md).",
    })),
);

module.exports = defineConfig([
    { ignores: ["**/dist", "ios", "android", ".expo", "test-results"] },
    expo,
    {
        settings: { "import/resolver": { typescript: { project: `${__dirname}/jsconfig.json` } } },
        rules: {
            "import/no-cycle": ["error", { ignoreExternal: true }],
            "no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
        },
    },
    {
        files: LAYERS.flat().map((folder) => `${folder}/**`),
        ignores: TESTS,
        rules: { "import/no-restricted-paths": ["error", { basePath: __dirname, zones }] },
    },
    {
        files: ["app/**", "components/**"],
        ignores: TESTS,
        rules: {
            "no-restricted-syntax": [
                "error",
                {
                    selector: "Literal[value=/^(#[0-9a-f]{6,8}$|rgba?\\()/i]",
                    message: "Colours come from assets/themes.",
                },
            ],
        },
    },
    {
        files: ["rules/**"],
        ignores: TESTS,
        rules: {
            "no-restricted-imports": ["error", { patterns: ["react*", "expo*", "@expo/*"] }],
            "no-restricted-properties": ["error", { object: "Date", property: "now" }],
        },
    },
    {
        files: [...TESTS, ...TOOLING.map((folder) => `${folder}/**`), "*.config.js"],
        languageOptions: { globals: globals.node },
    },
    { files: TESTS, languageOptions: { globals: globals.jest } },
    // A Playwright fixture's `use` is not React's.
    { files: ["e2e/**", "scripts/bench/**/*.js"], rules: { "react-hooks/rules-of-hooks": "off" } },
]);
