import { runInNewContext } from "node:vm";

import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Linking, Platform } from "react-native";

import { pressButton } from "@/testing/launchApp";
import { fillIn, launchAtSource } from "@/testing/rosterSources";

const mockCommands = { injectJavaScript: jest.fn(), goBack: jest.fn() };
const mockVerdict = jest.fn();

jest.mock("../../node_modules/react-native-webview/lib/NativeRNCWebViewModule", () => ({
    shouldStartLoadWithLockIdentifier: (allowed) => mockVerdict(allowed),
}));
jest.mock("../../node_modules/react-native-webview/lib/RNCWebViewNativeComponent", () => ({
    __esModule: true,
    default: require("@/testing/nativeView").nativeView("RNCWebView"),
    Commands: mockCommands,
}));

const ADDRESS = "https://league.example/hawks";
const nativeView = () => screen.getByTestId("league-page", { includeHiddenElements: true });

const emit = (name, nativeEvent) =>
    act(() =>
        nativeView().props[name]({ nativeEvent, persist() {}, isDefaultPrevented: () => false }),
    );

async function openPage() {
    await launchAtSource("League website");
    await fillIn("Web address", "league.example/hawks");
    await pressButton("Open");
    await screen.findByTestId("league-page");
    emit("onLoadingFinish", { url: ADDRESS, loading: false });
}

/** Presses Capture, and runs the injected script on a page that shows this text. */
async function capture(innerText) {
    await pressButton("Capture");
    const [, script] = mockCommands.injectJavaScript.mock.calls.at(-1);
    emit("onMessage", { data: "99 Some Advert" });
    runInNewContext(script, {
        document: { body: { innerText }, querySelectorAll: () => [] },
        window: { ReactNativeWebView: { postMessage: (data) => emit("onMessage", { data }) } },
    });
}

test("an address opens with https, and only the reply to Capture is reviewed", async () => {
    await openPage();
    expect(nativeView().props.newSource.uri).toBe(ADDRESS);
    await capture("Home\n#\tPlayer\tGrade\n12\tSam Jones\t5");
    await pressButton("Save 1 player");
    await screen.findByRole("button", { name: "12 Sam Jones" });
});

test("something that is no web address gets a message, and nothing loads", async () => {
    await launchAtSource("League website");
    await fillIn("Web address", "hawks roster");
    await pressButton("Open");
    await screen.findByText(/^Enter a web address/);
    expect(screen.queryByTestId("league-page")).toBeNull();
});

test("a link to another app neither loads nor leaves this one", async () => {
    await openPage();
    emit("onShouldStartLoadWithRequest", { url: "teamapp://roster", lockIdentifier: 1 });
    emit("onShouldStartLoadWithRequest", { url: `${ADDRESS}/roster`, lockIdentifier: 2 });
    expect(mockVerdict.mock.calls).toEqual([[false], [true]]);
    expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test("a link to a new window opens in place, and Previous page goes back", async () => {
    await openPage();
    emit("onOpenWindow", { targetUrl: `${ADDRESS}/roster` });
    expect(nativeView().props.newSource.uri).toBe(`${ADDRESS}/roster`);
    emit("onLoadingFinish", { url: `${ADDRESS}/roster/2`, canGoBack: true });
    await pressButton("Previous page");
    expect(mockCommands.goBack).toHaveBeenCalledTimes(1);

    act(() => DeviceEventEmitter.emit("hardwareBackPress"));
    expect(mockCommands.goBack).toHaveBeenCalledTimes(Platform.OS === "android" ? 2 : 1);
});

test("a page that first answers 403, as a site's check for robots does, can be captured", async () => {
    await openPage();
    emit("onHttpError", { url: ADDRESS, statusCode: 403 });
    emit("onLoadingFinish", { url: ADDRESS, loading: false });
    await capture("12 Sam Jones");
    await screen.findByRole("button", { name: "Save 1 player" });
});

test("a page that does not load suggests a screenshot", async () => {
    await openPage();
    emit("onLoadingError", { url: ADDRESS });
    emit("onLoadingStart", { url: ADDRESS, loading: false });
    await screen.findByText(/^The page did not load/);
    expect(screen.getByRole("button", { name: "Capture" })).toBeDisabled();
    await pressButton("Use a screenshot");
    await screen.findByRole("button", { name: "Choose a picture" });
});

test("a page with no roster, or with too much text, says so", async () => {
    await openPage();
    await capture("Home\nSchedule\nRegister for Fall 2027");
    await screen.findByText(/^No roster was found on this page.*screenshot/);
    await capture("12 Sam Jones\n".repeat(20_000));
    await screen.findByText(/over 200,000 characters/);
});

test("a page that never answers says so", async () => {
    await openPage();
    jest.useFakeTimers();
    fireEvent.press(screen.getByRole("button", { name: "Capture" }));
    await act(() => jest.advanceTimersByTimeAsync(10_000));
    jest.useRealTimers();
    await screen.findByText(/^The page did not answer/);
});
