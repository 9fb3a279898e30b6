import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { AppState, Linking, NativeModules, Platform } from "react-native";

import { pressButton } from "@/testing/launchApp";
import { launchAtSource } from "@/testing/rosterSources";
import { scanOf } from "@/testing/scans";

const mockCamera = {
    getCameraPermissionsAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
    takePicture: jest.fn(),
};
const mockPicker = {
    requestMediaLibraryPermissionsAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
};

jest.mock("../../node_modules/expo-camera/build/ExpoCameraManager", () => ({
    getCameraPermissionsAsync: () => mockCamera.getCameraPermissionsAsync(),
    requestCameraPermissionsAsync: () => mockCamera.requestCameraPermissionsAsync(),
}));
jest.mock("../../node_modules/expo-camera/build/ExpoCamera", () =>
    require("@/testing/nativeView").nativeView("ExpoCamera", () => mockCamera),
);
jest.mock("../../node_modules/expo-image-picker/src/ExponentImagePicker", () => ({
    requestMediaLibraryPermissionsAsync: () => mockPicker.requestMediaLibraryPermissionsAsync(),
    launchImageLibraryAsync: () => mockPicker.launchImageLibraryAsync(),
}));

const recognize = jest.fn();
NativeModules.TextRecognition = { recognize };

const ROSTER = scanOf(
    [
        ["12", "Sam Jones"],
        ["7", "Lee Park"],
    ],
    { degrees: 90 },
);
let picture;

beforeEach(() => {
    picture = new File(Paths.cache, "picture.jpg");
    picture.create({ overwrite: true });
    recognize.mockReset().mockResolvedValue(ROSTER);
    mockCamera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    mockCamera.takePicture.mockResolvedValue({ uri: picture.uri });
    mockPicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
    mockPicker.launchImageLibraryAsync.mockResolvedValue({
        canceled: false,
        assets: [{ uri: picture.uri }],
    });
    Linking.openSettings.mockClear().mockResolvedValue();
});

async function capture() {
    fireEvent(await screen.findByTestId("camera"), "cameraReady");
    await pressButton("Capture");
}

async function expectSettingsLink(words) {
    await screen.findByText(words);
    fireEvent.press(screen.getByRole("link", { name: "Open Settings" }));
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
}

describe("Camera scan", () => {
    test("shows progress, deletes the photo and saves the reviewed players", async () => {
        let finish;
        recognize.mockReturnValue(new Promise((resolve) => (finish = resolve)));
        await launchAtSource("Camera scan");
        expect(await screen.findByRole("button", { name: "Capture" })).toBeDisabled();
        await capture();
        await screen.findByText("Reading the roster…");

        finish(ROSTER);
        await pressButton("Save 2 players");
        await screen.findByRole("button", { name: "12 Sam Jones" });
        expect(recognize).toHaveBeenCalledWith(picture.uri, "Latin");
        expect(picture.exists).toBe(false);
    });

    test("when denied, leads to Settings and starts on the way back", async () => {
        mockCamera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
        await launchAtSource("Camera scan");
        await expectSettingsLink("Enable camera in Settings");

        mockCamera.getCameraPermissionsAsync.mockResolvedValue({ granted: true });
        const [, onAppState] = AppState.addEventListener.mock.calls.at(-1);
        act(() => onAppState("active"));
        await screen.findByTestId("camera");
    });

    test("says when recognition fails, deletes the photo and can try again", async () => {
        recognize.mockRejectedValueOnce(new Error("Text recognition failed"));
        await launchAtSource("Camera scan");
        await capture();
        await screen.findByText(/^The picture could not be read/);
        expect(picture.exists).toBe(false);

        await capture();
        await screen.findByRole("button", { name: "Save 2 players" });
    });

    test("says when the camera does not start", async () => {
        await launchAtSource("Camera scan");
        fireEvent(await screen.findByTestId("camera"), "mountError", { nativeEvent: {} });
        await screen.findByText(/^The camera did not start/);
    });

    test("going back during a reading opens no review", async () => {
        let finish;
        recognize.mockReturnValue(new Promise((resolve) => (finish = resolve)));
        await launchAtSource("Camera scan");
        await capture();
        await pressButton("Back");
        await act(async () => finish(ROSTER));
        await waitFor(() => expect(picture.exists).toBe(false));
        expect(screen.queryByText("Review players")).toBeNull();
    });
});

describe("Screenshot", () => {
    test("does nothing on Cancel, then reviews a picture and deletes the app's copy", async () => {
        mockPicker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
        await launchAtSource("Screenshot");
        await pressButton("Choose a picture");
        await pressButton("Choose a picture");
        await screen.findByRole("checkbox", { name: "Include 7 Lee Park", checked: true });
        expect(recognize).toHaveBeenCalledTimes(1);
        expect(picture.exists).toBe(false);
    });

    test("says when a picture holds no players", async () => {
        recognize.mockResolvedValue(scanOf([["Go Hawks"]]));
        await launchAtSource("Screenshot");
        await pressButton("Choose a picture");
        await screen.findByText(/^No players were found/);
    });

    test("says when the picker fails", async () => {
        mockPicker.launchImageLibraryAsync.mockRejectedValue(new Error("Cannot load image"));
        await launchAtSource("Screenshot");
        await pressButton("Choose a picture");
        await screen.findByText(/^The picture could not be read/);
    });

    test("with photos denied, iOS leads to Settings and Android's picker still opens", async () => {
        mockPicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
        await launchAtSource("Screenshot");
        await pressButton("Choose a picture");
        if (Platform.OS === "ios") await expectSettingsLink("Enable photos in Settings");
        else await screen.findByRole("button", { name: "Save 2 players" });
    });
});
