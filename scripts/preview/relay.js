const { randomInt, randomUUID } = require("node:crypto");

const { WebSocketServer } = require("ws");

const MAX_FRAME_BYTES = 1024 * 1024;

const tell = (socket, value) => socket.send(JSON.stringify(value));

/** The calls of device/localNetwork.web.js. Its ports are only numbers: it opens no socket. */
function pretendWifi() {
    const listeners = new Map();
    const ringing = new Map();
    const adverts = new Map();
    const browsers = new Set();

    const tellBrowsers = () => browsers.forEach((socket) => tell(socket, [...adverts.values()]));

    function freePort() {
        const port = randomInt(49_152, 65_536);
        return listeners.has(port) ? freePort() : port;
    }

    return {
        wifi(socket) {
            tell(socket, { address: "127.0.0.1", allowed: true });
            socket.close();
        },

        listen(socket, { port: wanted }) {
            if (listeners.has(wanted)) return socket.close();
            const port = wanted || freePort();
            listeners.set(port, socket);
            socket.on("close", () => listeners.delete(port));
            tell(socket, { port });
        },

        dial(socket, { port }) {
            const listener = listeners.get(port);
            if (!listener) return socket.close();
            const ticket = randomUUID();
            ringing.set(ticket, socket);
            const giveUp = () => ringing.has(ticket) && socket.close();
            listener.once("close", giveUp);
            socket.on("close", () => {
                ringing.delete(ticket);
                listener.off("close", giveUp);
            });
            tell(listener, { ticket });
        },

        accept(socket, { ticket }) {
            const caller = ringing.get(ticket);
            if (!ringing.delete(ticket)) return socket.close();
            for (const [from, to] of [
                [socket, caller],
                [caller, socket],
            ]) {
                from.on("message", (bytes) => to.send(bytes));
                from.on("close", () => to.close());
                tell(from, "connected");
            }
        },

        advertise(socket, advert) {
            adverts.set(socket, advert);
            socket.on("close", () => adverts.delete(socket) && tellBrowsers());
            tellBrowsers();
        },

        browse(socket) {
            browsers.add(socket);
            socket.on("close", () => browsers.delete(socket));
            tell(socket, [...adverts.values()]);
        },
    };
}

/** Joins the preview's two "phones", which are HTTP servers, since browsers have no TCP. */
function attachRelay(servers) {
    const calls = new Map(
        Object.entries(pretendWifi()).map(([name, answer]) => [`/relay/${name}`, answer]),
    );

    for (const server of servers) {
        // Any site that is open in the browser can reach a WebSocket on loopback.
        const verifyClient = ({ origin }) =>
            ["127.0.0.1", "localhost"].some(
                (host) => origin === `http://${host}:${server.address().port}`,
            );
        const relay = new WebSocketServer({
            noServer: true,
            verifyClient,
            maxPayload: MAX_FRAME_BYTES,
        });

        server.on("upgrade", (request, connection, head) =>
            relay.handleUpgrade(request, connection, head, (socket) => {
                socket.on("error", () => socket.terminate());
                try {
                    const { pathname, searchParams } = new URL(request.url, "http://relay");
                    calls.get(pathname)(socket, JSON.parse(searchParams.get("details")));
                } catch {
                    socket.close(1008, "Not a call that the relay knows");
                }
            }),
        );
    }
}

module.exports = { attachRelay };
