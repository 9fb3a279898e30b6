import { act, renderHook, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, KeyboardAvoidingView, Platform } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import DialogProvider from "./DialogProvider";
import { useDialogs, useNotify } from "./hooks";
import NoticeProvider from "./NoticeProvider";
import Sheet from "./Sheet";

const INSETS = { top: 0, right: 48, bottom: 21, left: 30 };

const wrapper = ({ children }) => (
    <SafeAreaInsetsContext value={INSETS}>
        <NoticeProvider>
            <DialogProvider>{children}</DialogProvider>
        </NoticeProvider>
    </SafeAreaInsetsContext>
);

function openFirstSheet() {
    const useActions = () => ({ ...useDialogs(), notify: useNotify() });
    const actions = renderHook(useActions, { wrapper }).result.current;
    act(() => actions.openSheet(Sheet, { title: "First" }));
    return actions;
}

const scrim = () => screen.UNSAFE_getByType(KeyboardAvoidingView).findByType("View");

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a sheet that opens just as the last one finishes closing stays open", () => {
    const { openSheet } = openFirstSheet();
    act(() => screen.UNSAFE_getByType(Sheet).props.onClose());
    act(() => {
        openSheet(Sheet, { title: "Second" });
        jest.advanceTimersByTime(1000);
    });
    expect(screen.getByText("Second")).toBeOnTheScreen();
});

test("a notice raised while a sheet is open shows in the sheet, and then leaves", () => {
    const { notify } = openFirstSheet();
    act(() => notify("That was not saved."));
    expect(screen.getByTestId("sheet")).toContainElement(screen.getByText("That was not saved."));
    act(() => jest.advanceTimersByTime(10_000));
    expect(screen.queryByTestId("notice")).toBeNull();
});

test("on a phone held sideways, a sheet clears the notch and the system's buttons", () => {
    openFirstSheet();
    expect(scrim()).toHaveStyle({ paddingLeft: INSETS.left, paddingRight: INSETS.right });
});

test("a sheet keeps no room for the home bar above the keyboard", async () => {
    openFirstSheet();
    const layout = { x: 0, y: 0, width: 740, height: 360 };
    const shown = Platform.OS === "ios" ? "keyboardWillShow" : "keyboardDidShow";
    await act(() => scrim().props.onLayout({ nativeEvent: { layout }, persist() {} }));
    await act(async () => DeviceEventEmitter.emit(shown, { endCoordinates: { screenY: 160 } }));
    expect(scrim()).toHaveStyle({ paddingBottom: 200 - INSETS.bottom });
});
