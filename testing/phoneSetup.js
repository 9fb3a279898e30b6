import "react-native-gesture-handler/jestSetup";
import "./nativeNetwork";

import { format } from "node:util";

import { configure } from "@testing-library/react-native";

jest.mock("../node_modules/expo-sqlite/build/ExpoSQLite", () => require("./nativeSqlite"));
jest.mock("../node_modules/expo-sqlite/build/SQLiteDevToolsClient");
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("@react-native-community/netinfo", () =>
    require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
    "react-native-safe-area-context",
    () => require("react-native-safe-area-context/jest/mock").default,
);
// The stock mock returns undefined for both.
jest.mock("expo-crypto", () => {
    const { randomUUID, randomFillSync } = require("node:crypto");
    return { randomUUID, getRandomValues: randomFillSync };
});

configure({ asyncUtilTimeout: 20_000 });

// Stores answer after real SQLite work, outside any act() scope, as they do on a phone.
const ACT_NOISE = /not wrapped in act|not configured to support act/;
let errors;

beforeEach(() => {
    errors = [];
    jest.spyOn(console, "error").mockImplementation((...parts) => {
        if (!ACT_NOISE.test(parts[0])) errors.push(format(...parts));
    });
});

afterEach(() => expect(errors).toEqual([]));
