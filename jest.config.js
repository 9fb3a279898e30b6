// The stored exports in storage/fixtures give their times in this zone.
process.env.TZ = "UTC";

const common = {
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    modulePathIgnorePatterns: ["<rootDir>/dist"],
};

const SHIPS_AS_SOURCE =
    "(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|color";
const SHIPS_COMPILED = "/node_modules/.*/lib/commonjs/.*\\.js$";

// Looking up a global is slow in Jest's sandbox, and the simulation does it constantly.
const BUSY_GLOBALS = "Math Object Array Number Map Set JSON Promise Infinity".split(" ");

const babelAsMetro = (details) => [
    "babel-jest",
    { caller: { name: "metro", bundler: "metro", supportsReactCompiler: true, ...details } },
];

// As each phone would load them: our code through the React Compiler, and the libraries not.
const onPhone = (platform) => ({
    ...common,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/**/*.test.jsx", "<rootDir>/device/**/*.test.js"],
    transform: {
        "/node_modules/.*\\.[jt]sx?$": babelAsMetro({ platform, isNodeModule: true }),
        "\\.[jt]sx?$": babelAsMetro({ platform }),
    },
    transformIgnorePatterns: [`/node_modules/(?!${SHIPS_AS_SOURCE})`, SHIPS_COMPILED],
    setupFilesAfterEnv: ["<rootDir>/testing/phoneSetup.js"],
});

module.exports = {
    testTimeout: 120_000,
    globalSetup: "./testing/scratchSetup.js",
    projects: [
        {
            ...common,
            displayName: "node",
            testMatch: ["<rootDir>/**/*.test.js"],
            testPathIgnorePatterns: ["/node_modules/", "<rootDir>/device/"],
            sandboxInjectedGlobals: BUSY_GLOBALS,
        },
        onPhone("ios"),
        onPhone("android"),
    ],
};
