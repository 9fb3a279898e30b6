import { AppState, Platform } from "react-native";

import { air, nativeDiscovery } from "@/testing/nativeDiscovery";

import { advertise, browse, isAllowed } from "./discovery";

const HAWKS = { name: "Hawks", port: 50_001, txt: { v: "1" } };
const pass = (milliseconds) => jest.advanceTimersByTimeAsync(milliseconds);
const onAir = () => [...air.services.keys()];

beforeEach(() => {
    jest.useFakeTimers();
    AppState.currentState = "active";
});

afterEach(async () => {
    await pass(10_000);
    expect([jest.getTimerCount(), air.ours.size, air.scanning]).toEqual([0, 0, false]);
    jest.useRealTimers();
});

test("a service that was renamed on a clash is withdrawn by its new name", async () => {
    air.services.set("Hawks", HAWKS);
    const withdraw = advertise(HAWKS);
    await pass(1);
    expect(onAir()).toEqual(["Hawks", "Hawks (2)"]);
    withdraw();
    await pass(1);
    expect(onAir()).toEqual(["Hawks"]);
});

test("a service withdrawn before it is confirmed goes, and its successor stays", async () => {
    const withdrawFirst = advertise(HAWKS);
    await Promise.resolve();
    withdrawFirst();
    const withdraw = advertise({ ...HAWKS, port: 50_002 });
    await pass(1);
    expect([...air.services.values()]).toEqual([{ ...HAWKS, port: 50_002 }]);
    withdraw();
});

test("a publish that fails in silence is tried again", async () => {
    air.mute = true;
    const withdraw = advertise(HAWKS);
    await pass(9000);
    air.mute = false;
    await pass(4000);
    expect(onAir()).toEqual(["Hawks"]);
    withdraw();
});

test("a publish that lands after it was given up is withdrawn", async () => {
    const { registerService } = nativeDiscovery;
    jest.spyOn(nativeDiscovery, "registerService").mockImplementationOnce((...service) =>
        setTimeout(() => registerService(...service), 6000),
    );
    const withdraw = advertise(HAWKS);
    await pass(5500);
    expect(onAir()).toEqual(["Hawks"]);
    await pass(1000);
    expect(onAir()).toEqual(["Hawks"]);
    withdraw();
});

test("a scan that stalls is started again after a rest, and the list does not blink", async () => {
    const scan = jest.spyOn(nativeDiscovery, "scan");
    const lists = [];
    air.services.set("Hawks", HAWKS);
    const stop = browse((services) => lists.push(services.map(({ name }) => name).join()));
    await pass(1000);
    expect(scan.mock.calls[0].slice(0, 3)).toEqual(["playcounter", "tcp", "local."]);

    air.services.set("Owls", { ...HAWKS, name: "Owls" });
    await pass(11_600);
    expect(air.scanning).toBe(false);
    await pass(500);
    expect(lists.at(-1)).toBe("Hawks,Owls");
    expect(lists).not.toContain("");

    air.services.delete("Hawks");
    await pass(25_000);
    expect(lists.at(-1)).toBe("Owls");
    stop();
});

test("iOS's silent denial is found out, but not while its prompt is showing", async () => {
    async function ask() {
        const answer = isAllowed();
        await pass(6000);
        return answer;
    }
    expect(await ask()).toBe(true);
    air.mute = true;
    expect(await ask()).toBe(Platform.OS === "android");
    AppState.currentState = "inactive";
    expect(await ask()).toBe(true);
});
