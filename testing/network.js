import { realClock } from "./virtualClock";

const CALM = { delay: 0, split: 0, repeat: 0, lose: 0 };

/**
 * A Wi-Fi network in memory. `join()` gives one phone's `localNetwork`.
 *
 * - `conditions` can be changed at any time: each write is held up to `delay` milliseconds (order
 *   is kept), and has these chances to be `split` at any bytes, to `repeat`, or to be lost (`lose`).
 * - `drop()` takes the network away until `restore()`. Open connections die without a word, as
 *   they do on a phone. `reset()` closes them with one.
 * - `recording` lists every write as `{ from, text }`.
 */
export function memoryNetwork({ clock = realClock, random = Math.random, ...conditions } = {}) {
    const servers = new Set();
    const adverts = new Set();
    const browsers = new Set();
    const connections = new Set();
    let isUp = true;
    let phones = 0;
    let lastPort = 50_000;

    const happens = (fault) =>
        network.conditions[fault] > 0 && random() < network.conditions[fault];

    function pieces(bytes) {
        if (bytes.length < 2 || !happens("split")) return [bytes];
        const cut = 1 + Math.floor(random() * (bytes.length - 1));
        return [bytes.subarray(0, cut), ...pieces(bytes.subarray(cut))];
    }

    /** One direction of a connection. */
    function pipe(connection) {
        const inFlight = [];
        let lastArrival = 0;
        const end = {
            listener: null,
            carry(event) {
                const delay = Math.round(random() * network.conditions.delay);
                lastArrival = Math.max(lastArrival, clock.now() + delay);
                inFlight.push(event);
                clock.setTimeout(() => {
                    const arrived = inFlight.shift();
                    if (!connection.dead && end.listener) arrived(end.listener);
                }, lastArrival - clock.now());
            },
        };
        return end;
    }

    function channelOf(phone, connection, inward, outward) {
        let closed = false;
        return {
            listen: (listener) => void (inward.listener = listener),
            send(bytes) {
                if (closed) throw new Error("Socket is closed.");
                network.recording?.push({ from: phone.address, text: bytes.toString() });
                if (happens("lose")) return;
                const writes = happens("repeat") ? [bytes, bytes] : [bytes];
                for (const piece of writes.flatMap(pieces)) {
                    outward.carry((listener) => listener.onBytes(piece));
                }
            },
            close() {
                if (closed) throw new Error("Socket was closed twice.");
                closed = true;
                inward.listener = null;
                outward.carry((listener) => {
                    connections.delete(connection);
                    listener.onClose();
                });
            },
        };
    }

    function connect(caller, server) {
        const connection = { dead: false };
        const [toCaller, toServer] = (connection.pipes = [pipe(connection), pipe(connection)]);
        connections.add(connection);
        server.onChannel(channelOf(server.phone, connection, toServer, toCaller));
        return channelOf(caller, connection, toCaller, toServer);
    }

    function tellBrowsers() {
        const visible = isUp && network.discovery ? [...adverts] : [];
        const services = visible.map(({ phone, ...advert }) => ({
            ...advert,
            addresses: ["fe80::1", phone.address],
        }));
        browsers.forEach((browser) => browser(services));
    }

    function whileIn(set, member) {
        set.add(member);
        Promise.resolve().then(tellBrowsers);
        return () => {
            set.delete(member);
            Promise.resolve().then(tellBrowsers);
        };
    }

    /** A test may change the phone's `address` (null is off Wi-Fi) and whether it is `allowed`. */
    function join() {
        const find = (host, port) =>
            [...servers].find((at) => at.phone.address === host && at.port === port);
        const phone = {
            address: `192.168.1.${(phones += 1) + 10}`,
            allowed: true,
            ownAddress: async () => phone.address,
            isAllowed: async () => phone.allowed,
            advertise: (advert) => whileIn(adverts, { ...advert, phone }),
            browse: (onServices) => whileIn(browsers, onServices),

            async listen({ port: wanted, onChannel }) {
                if (find(phone.address, wanted)) throw new Error("Address already in use");
                const server = { phone, port: wanted || (lastPort += 1), onChannel };
                servers.add(server);
                return { port: server.port, close: () => servers.delete(server) };
            },

            async dial({ host, port }) {
                const server = isUp && phone.allowed && find(host, port);
                if (!server) throw new Error("Connection refused");
                return connect(phone, server);
            },

            /** As iOS does in the background: the phone's servers are gone, and nobody is told. */
            killServers() {
                servers.forEach((server) => server.phone === phone && servers.delete(server));
            },
        };
        return phone;
    }

    const network = {
        conditions: { ...CALM, ...conditions },
        discovery: true,
        recording: [],
        adverts,
        join,
        drop() {
            isUp = false;
            connections.forEach((connection) => (connection.dead = true));
            connections.clear();
            tellBrowsers();
        },
        restore() {
            isUp = true;
            tellBrowsers();
        },
        reset() {
            const pipes = [...connections].flatMap((connection) => connection.pipes);
            connections.clear();
            pipes.forEach((end) => end.listener?.onClose());
        },
    };
    return network;
}

/** A local network with nobody else on it. */
export const emptyNetwork = () => memoryNetwork().join();
