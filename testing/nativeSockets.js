import { Buffer } from "node:buffer";
import net from "node:net";
import { clearTimeout, setImmediate, setTimeout } from "node:timers";

import { DeviceEventEmitter, Platform } from "react-native";

// Whatever address it is given, this is the only one that it binds or dials.
const LOOPBACK = "127.0.0.1";
const isAndroid = Platform.OS === "android";

const sockets = new Map();
const servers = new Map();
let lastAcceptedId = 1_000_000;

const CALM = { joinedWifi: true, onlyByWifi: false, hangs: false, chunkBytes: 16_384 };

/**
 * What a test sets and reads.
 *
 * - `joinedWifi`, `onlyByWifi` (Android sends plain dials over mobile data), `hangs` (dials get no
 *   answer) and `chunkBytes` (the most that one `data` event carries).
 * - `crashes` lists what would have crashed Android, and `dials` the options of each dial.
 */
export const radio = { ...CALM, crashes: [], dials: [] };

// Looked up now, since a socket may still report after Jest has unloaded React Native.
const events = DeviceEventEmitter;
const emit = (event, id, details) => events.emit(event, { id, ...details });
const later = (event, id, details) => setImmediate(() => emit(event, id, details));

function find(registry, id, call) {
    if (registry.has(id)) return registry.get(id);
    if (isAndroid) radio.crashes.push(`${call} of unknown socket ${id}`);
    else later("error", id, { error: `no client found with id ${id}` });
    return null;
}

const endsOf = ({ localAddress, localPort, remoteAddress, remotePort }) => ({
    localAddress,
    localPort,
    remoteAddress,
    remotePort,
});

function adopt(id, socket) {
    sockets.set(id, socket);
    socket.on("data", (bytes) => {
        for (let start = 0; start < bytes.length; start += radio.chunkBytes) {
            emit("data", id, { data: bytes.toString("base64", start, start + radio.chunkBytes) });
        }
    });
    socket.on("end", () => emit("end", id));
    // Android says nothing of a failed read.
    socket.on("error", ({ message }) => {
        if (!isAndroid || socket.pending) emit("error", id, { error: message });
    });
    socket.on("close", (hadError) => {
        if (isAndroid) return;
        sockets.delete(id);
        emit("close", id, { hadError });
    });
}

function destroy(id) {
    const socket = find(sockets, id, "destroy");
    socket?.destroy();
    if (socket && isAndroid) later("close", id, { hadError: false });
}

/** Stands in for react-native-tcp-socket's native module, over Node's net, with its bad habits. */
export const nativeSockets = {
    listen(id, { port }) {
        const server = net.createServer({ allowHalfOpen: true }, (socket) => {
            const info = { id: (lastAcceptedId += 1), connection: endsOf(socket) };
            adopt(info.id, socket);
            emit("connection", id, { info });
        });
        server.on("error", ({ message }) => emit("error", id, { error: message }));
        server.listen(port, LOOPBACK, () => {
            servers.set(id, server);
            const connection = { localAddress: "0.0.0.0", localPort: server.address().port };
            emit("listening", id, { connection });
        });
    },

    // Android registers the socket on another thread, and not at all without the Wi-Fi asked for.
    connect(id, _host, port, options) {
        radio.dials.push(options);
        setImmediate(() => {
            const byWifi = isAndroid && options.interface === "wifi";
            if (byWifi && !radio.joinedWifi) {
                return emit("error", id, { error: "Interface wifi unreachable" });
            }
            const socket = new net.Socket({ allowHalfOpen: true });
            adopt(id, socket);
            if (radio.onlyByWifi && !byWifi) return socket.destroy(new Error("No route to host"));
            if (options.connectTimeout) {
                const giveUp = () => socket.destroy(new Error("Connect timed out"));
                const timer = setTimeout(giveUp, options.connectTimeout);
                ["connect", "close"].forEach((event) =>
                    socket.on(event, () => clearTimeout(timer)),
                );
            }
            if (radio.hangs) return;
            socket.connect(port, LOOPBACK, () =>
                emit("connect", id, { connection: endsOf(socket) }),
            );
        });
    },

    // Written on another thread, so a close that follows at once overtakes it.
    write(id, base64, msgId) {
        const socket = find(sockets, id, "write");
        setImmediate(() =>
            socket?.write(Buffer.from(base64, "base64"), (error) => {
                emit("written", id, { msgId, err: error?.message });
                if (error) emit("error", id, { error: error.message });
            }),
        );
    },

    end(id) {
        if (isAndroid) destroy(id);
        else setImmediate(() => find(sockets, id, "end")?.destroySoon());
    },

    destroy,

    // Accepted sockets stay open.
    close(id) {
        find(servers, id, "close")?.close();
        servers.delete(id);
    },

    setNoDelay: (id, noDelay) => void find(sockets, id, "setNoDelay")?.setNoDelay(noDelay),
    addListener() {},
    removeListeners() {},
};

/** Resets every open connection, as when a phone leaves the Wi-Fi and comes back. */
export function resetConnections() {
    sockets.forEach((socket) => socket.pending || socket.destroy(new Error("Connection reset")));
}

/** Closes every server: silently, as iOS does in the background, or else with an `error`. */
export function killServers(error) {
    servers.forEach((server, id) => {
        server.close();
        if (error) emit("error", id, { error });
    });
}

export function resetRadio() {
    Object.assign(radio, CALM, { crashes: [], dials: [] });
}
