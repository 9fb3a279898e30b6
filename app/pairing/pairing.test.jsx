import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import { AppState, Platform } from "react-native";

import localNetwork from "@/device/localNetwork";
import NetInfo from "@/device/netInfo";
import { launchApp, pressButton } from "@/testing/launchApp";
import { air } from "@/testing/nativeDiscovery";
import { openPhone } from "@/testing/pairedApps";
import { openSqlite } from "@/testing/sqliteConnection";
import { addTeam } from "@/testing/testApp";
import { realClock } from "@/testing/virtualClock";

jest.mock("expo-linking", () => ({ openSettings: jest.fn(async () => {}) }));

let other;
let databaseFile;

const setWifi = (ipAddress) =>
    NetInfo.fetch.mockResolvedValue({ type: "wifi", details: { ipAddress } });

async function enter(label, text) {
    await userEvent.setup().paste(await screen.findByLabelText(label), text);
}

async function otherHosts() {
    await other.pairing().host();
    await realClock.until(() => other.pairing().address);
    return other.pairing();
}

beforeEach(async () => {
    setWifi("127.0.0.1");
    AppState.currentState = "active";
    other = await openPhone({ clock: realClock, localNetwork, team: { name: "Eagles" } });
    const { user, file } = await launchApp((app) => addTeam(app));
    databaseFile = file;
    await pressButton(/^Hawks/);
    await pressButton("New Game");
    await enter("Opponent", "Eagles");
    await user.press(screen.getByRole("switch"));
    await pressButton("Start");
});

afterEach(async () => {
    await other.close();
    await realClock.until(() => air.ours.size === 0 && !air.scanning);
});

test("a host waits for Wi-Fi, shows its code, and goes live when the guest enters it", async () => {
    setWifi("0.0.0.0");
    await pressButton("Host");
    await screen.findByText(/This phone is not on Wi-Fi/);
    expect(screen.getByText("No Wi-Fi at the field?")).toBeOnTheScreen();
    expect(screen.queryByTestId("pairing-code")).toBeNull();

    setWifi("127.0.0.1");
    const board = await screen.findByTestId("pairing-code");
    const code = board.props["aria-label"].replace("Code:", "");
    const address = screen.getByTestId("host-address").props.children;
    await other.pairing().join({ address, code });
    expect(await screen.findByRole("tab", { name: "Their roster" })).toBeOnTheScreen();

    await other.pairing().close();
    await pressButton(/^Disconnected/);
    expect(await screen.findByTestId("host-address")).toHaveTextContent(address);
});

test("a guest picks the host, mends a wrong code, and later sees the link drop and mend", async () => {
    const { code, address } = await otherHosts();
    await pressButton("Join");
    await pressButton(/^Eagles/);
    await enter("Code", code === "0000" ? "0001" : "0000");
    await pressButton("Pair");
    await screen.findByText(/That is not the code/);
    await enter("Code", code);
    await pressButton("Pair");
    await screen.findByTestId("snap");
    await realClock.until(() => other.pairing().caughtUp);

    await other.restart(async () => {
        await pressButton(/^Disconnected/);
        await screen.findByText("Disconnected from Eagles");
        expect(screen.getByLabelText("Host address")).toHaveDisplayValue(address);
    });
    await screen.findByText("Connected to Eagles");
    await pressButton("Done");
    expect(await screen.findByRole("tab", { name: "Their roster" })).toBeOnTheScreen();
});

test("a paired game that may no longer start offers the upgrade, and stays paired", async () => {
    const { code } = await otherHosts();
    await pressButton("Join");
    const sqlite = openSqlite(databaseFile);
    sqlite.exec("UPDATE app_state SET games_started = 3");
    sqlite.close();
    await pressButton(/^Eagles/);
    await enter("Code", code);
    await pressButton("Pair");
    await pressButton("Close");
    expect(await screen.findByText("Paired with Eagles")).toBeOnTheScreen();
    expect(screen.queryByTestId("snap")).toBeNull();
});

test("when nobody is found, the guest types the address", async () => {
    await pressButton("Join");
    await screen.findByText(/No host found yet/);
    await pressButton("Type the address");
    await pressButton("Pair");
    await screen.findByText(/Enter all five numbers/);

    const { code, address } = await otherHosts();
    await other.pairing().cancel();
    await enter("Host address", address);
    await enter("Code", code);
    await pressButton("Pair");
    await screen.findByText("Connecting…");
    await screen.findByText(/The host did not answer/);

    const again = await otherHosts();
    await enter("Host address", again.address);
    await enter("Code", again.code);
    await pressButton("Pair");
    expect(await screen.findByTestId("snap")).toBeOnTheScreen();
});

test("silence from discovery is a denial on iOS only, and the game can start alone", async () => {
    air.mute = true;
    await pressButton("Host");
    if (Platform.OS === "ios") {
        await pressButton("Open Settings");
        expect(openSettings).toHaveBeenCalled();
        expect(screen.queryByTestId("pairing-code")).toBeNull();
        air.mute = false;
        await pressButton("Try again");
    }
    await screen.findByTestId("pairing-code");
    air.mute = false;
    await waitFor(() => expect([...air.ours]).toEqual(["Hawks"]));
    await pressButton("Start without pairing");
    await screen.findByRole("button", { name: /^Not paired/ });
    await waitFor(() => expect(air.ours.size).toBe(0));
});
