import { Buffer } from "node:buffer";

import { Platform } from "react-native";

import { killServers, radio, resetConnections } from "@/testing/nativeSockets";
import { realClock } from "@/testing/virtualClock";

import NetInfo from "./netInfo";
import { dial, listen } from "./sockets";
import { wifiAddress } from "./wifi";

const { until } = realClock;
const isAndroid = Platform.OS === "android";
const host = "127.0.0.1";
let toClose;

function watch(channel) {
    const end = { ...channel, bytes: Buffer.alloc(0), closes: 0 };
    channel.listen({
        onBytes: (bytes) => (end.bytes = Buffer.concat([end.bytes, bytes])),
        onClose: () => (end.closes += 1),
    });
    toClose.push(end);
    return end;
}

async function serve(port = 0) {
    const accepted = [];
    const onLost = jest.fn();
    const onChannel = (channel) => accepted.push(watch(channel));
    const server = await listen({ port, onChannel, onLost });
    toClose.push(server);
    return { ...server, accepted, onLost };
}

async function connectedPair() {
    const server = await serve();
    const near = watch(await dial({ host, port: server.port }));
    await until(() => server.accepted.length > 0);
    return { server, near, far: server.accepted[0] };
}

function setNetworks({ inUse, ipAddress }) {
    NetInfo.fetch.mockImplementation(async (asked) =>
        asked === "wifi" ? { type: "wifi", details: { ipAddress } } : { type: inUse, details: {} },
    );
}

const interfacesDialled = () => radio.dials.map((options) => options.interface);

beforeEach(() => {
    toClose = [];
    setNetworks({ inUse: "wifi", ipAddress: host });
});

afterEach(() => toClose.forEach(({ close }) => close()));

test("bytes arrive as sent, also when a chunk ends inside a character", async () => {
    radio.chunkBytes = 1;
    const { near, far } = await connectedPair();
    near.send(Buffer.from("Peña 🦅"));
    await until(() => far.bytes.length === 10);
    expect(far.bytes.toString()).toBe("Peña 🦅");
});

test("what was sent just before a close still arrives, and the close is reported once", async () => {
    const { near, far } = await connectedPair();
    far.send(Buffer.from("why"));
    far.close();
    far.close();
    await until(() => near.closes > 0);
    near.send(Buffer.from("too late"));
    near.close();
    expect(near.bytes.toString()).toBe("why");
    expect([near.closes, far.closes]).toEqual([1, 0]);
});

test("a reset, which Android keeps quiet about, is reported by the next write at the latest", async () => {
    const { near } = await connectedPair();
    resetConnections();
    near.send(Buffer.from("anyone there?"));
    await until(() => near.closes === 1);
    expect(() => near.send(Buffer.from("no"))).not.toThrow();
});

test("a server may be closed twice while its clients stay open, and its port taken again", async () => {
    const { server, near, far } = await connectedPair();
    server.close();
    server.close();
    near.send(Buffer.from("!"));
    await until(() => far.bytes.length > 0);
    expect((await serve(server.port)).port).toBe(server.port);
});

test("a server that fails says so, and is not closed a second time", async () => {
    const { server } = await connectedPair();
    killServers("Software caused connection abort");
    expect(server.onLost).toHaveBeenCalledTimes(1);
    server.close();
});

test("a port that is taken rejects with an Error", async () => {
    const { port } = await serve();
    await expect(serve(port)).rejects.toThrow("EADDRINUSE");
});

test("a dial that gets no answer times out", async () => {
    const { port } = await serve();
    radio.hangs = true;
    await expect(dial({ host, port })).rejects.toThrow("timed out");
});

test.each([
    ["Wi-Fi carries everything already", { inUse: "wifi", ipAddress: host }],
    ["no Wi-Fi is joined, which would crash", { inUse: "cellular", ipAddress: "0.0.0.0" }],
])("a failed dial is not forced onto Wi-Fi when %s", async (_, networks) => {
    const { port } = await serve();
    setNetworks(networks);
    Object.assign(radio, { onlyByWifi: true, joinedWifi: networks.inUse === "wifi" });
    await expect(dial({ host, port })).rejects.toThrow("No route");
    expect(interfacesDialled()).toEqual([undefined]);
});

test("Android alone retries on a Wi-Fi that it passed over for mobile data", async () => {
    const { port } = await serve();
    setNetworks({ inUse: "cellular", ipAddress: host });
    radio.onlyByWifi = true;
    const channel = await dial({ host, port }).then(watch, () => null);
    expect(channel !== null).toBe(isAndroid);
    expect(interfacesDialled()).toEqual(isAndroid ? [undefined, "wifi"] : [undefined]);
});

test.each([
    ["172.20.10.2", "172.20.10.2"],
    ["0.0.0.0", null],
    [undefined, null],
])(
    "a Wi-Fi address of %s is read as %s, also while mobile data is in use",
    async (ipAddress, read) => {
        setNetworks({ inUse: "cellular", ipAddress });
        expect(await wifiAddress()).toBe(read);
    },
);
