// The stored exports in storage/fixtures give their times in this zone.
process.env.TZ = "UTC";

const common = {
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    modulePathIgnorePatterns: ["<rootDir>/dist"],
};

const SHIPS_AS_SOURCE =
    "(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|color";

// Screens and device adapters run as each phone would load them, through the React Compiler.
const onPhone = (platform) => ({
    ...common,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/**/*.test.jsx", "<rootDir>/device/**/*.test.js"],
    transform: {
        "\\.[jt]sx?$": [
            "babel-jest",
            { caller: { name: "metro", bundler: "metro", platform, supportsReactCompiler: true } },
        ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${SHIPS_AS_SOURCE})`],
    setupFilesAfterEnv: ["<rootDir>/testing/phoneSetup.js"],
});

module.exports = {
    testTimeout: 120_000,
    projects: [
        {
            ...common,
            displayName: "node",
            testMatch: ["<rootDir>/**/*.test.js"],
            testPathIgnorePatterns: ["/node_modules/", "<rootDir>/device/"],
        },
        onPhone("ios"),
        onPhone("android"),
    ],
};
