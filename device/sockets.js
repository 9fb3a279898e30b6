import { Platform } from "react-native";

import { isWifiSidelined, wifiAddress } from "./wifi";

// Whole seconds, since iOS rounds down.
const CONNECT_TIMEOUT_MS = 4000;
// A suspended app may never hear how a dial or a listen came out.
const ANSWER_TIMEOUT_MS = 12_000;
const DRAIN_TIMEOUT_MS = 1000;

// Importing it throws where its native module is missing.
const tcp = () => require("react-native-tcp-socket");

/** Keeps its own state, because the socket's `destroyed` and `readyState` ignore a peer's close. */
function channelOf(socket) {
    let listener = null;
    let isOpen = true;
    let unwritten = 0;
    let drainTimer = null;

    function destroy() {
        clearTimeout(drainTimer);
        socket.destroy();
    }

    // The library closes its own end after each of these.
    function onGone() {
        clearTimeout(drainTimer);
        if (!isOpen) return;
        isOpen = false;
        listener?.onClose();
    }

    function onWritten() {
        unwritten -= 1;
        if (unwritten === 0 && drainTimer !== null) destroy();
    }

    ["end", "error", "close"].forEach((event) => socket.on(event, onGone));
    socket.on("data", (bytes) => isOpen && listener?.onBytes(bytes));
    socket.setNoDelay(true);

    return {
        listen(next) {
            listener = next;
        },
        send(bytes) {
            if (!isOpen) return;
            unwritten += 1;
            socket.write(bytes, undefined, onWritten);
        },
        // Android drops unwritten bytes on closing, and the last ones may say why we closed.
        close() {
            if (!isOpen) return;
            isOpen = false;
            if (unwritten === 0) destroy();
            else drainTimer = setTimeout(destroy, DRAIN_TIMEOUT_MS);
        },
    };
}

/**
 * Settles with `adopt()` on the emitter's `success` event. Closing a socket that is still opening
 * crashes Android, and does nothing to a server, so one that answers too late is closed only then.
 */
function opened(emitter, success, adopt) {
    return new Promise((resolve, reject) => {
        let failed = false;
        function fail(reason) {
            failed = true;
            clearTimeout(timer);
            // The library's errors are bare strings.
            reject(new Error(reason));
        }
        const timer = setTimeout(() => fail("No answer"), ANSWER_TIMEOUT_MS);
        emitter.once("error", fail);
        emitter.once(success, () => {
            clearTimeout(timer);
            if (failed) adopt().close();
            else resolve(adopt());
        });
    });
}

function connect(options) {
    const socket = tcp().createConnection({ ...options, connectTimeout: CONNECT_TIMEOUT_MS });
    return opened(socket, "connect", () => channelOf(socket));
}

let boundToWifi = false;

/**
 * Android may send a dial over mobile data when the Wi-Fi has no internet. The library's cure ties
 * the whole process to that Wi-Fi for good, and crashes when there is none, so it is a last resort.
 */
export async function dial({ host, port }) {
    try {
        return await connect({ host, port });
    } catch (error) {
        const mayHelp = Platform.OS === "android" && (boundToWifi || (await isWifiSidelined()));
        if (!mayHelp || !(await wifiAddress())) throw error;
        boundToWifi = true;
        return connect({ host, port, interface: "wifi" });
    }
}

export async function listen({ port, onChannel, onLost }) {
    const server = tcp().createServer((socket) => onChannel(channelOf(socket)));
    server.listen({ port, host: "0.0.0.0" });

    return opened(server, "listening", () => {
        // A second close crashes Android, and the library closes a server itself on an error.
        server.once("error", onLost);
        function close() {
            server.off("error", onLost);
            if (server.listening) server.close();
        }
        return { port: server.address().port, close };
    });
}
