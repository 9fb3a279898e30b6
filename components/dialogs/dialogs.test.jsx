import { act, renderHook, screen } from "@testing-library/react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import DialogProvider from "./DialogProvider";
import { useDialogs, useNotify } from "./hooks";
import NoticeProvider from "./NoticeProvider";
import Sheet from "./Sheet";

const wrapper = ({ children }) => (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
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
