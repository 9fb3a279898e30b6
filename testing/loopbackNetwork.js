import { once } from "node:events";
import net from "node:net";

const LOOPBACK = "127.0.0.1";

/** Real TCP for plain Node, with no discovery. It binds and dials only the loopback address. */
export function loopbackNetwork() {
    const sockets = new Set();
    let isUp = true;

    function channelOf(socket) {
        sockets.add(socket);
        socket.setNoDelay(true);
        // A close follows every error.
        socket.on("error", () => {}).on("close", () => sockets.delete(socket));
        return {
            listen: ({ onBytes, onClose }) => socket.on("data", onBytes).on("close", onClose),
            send: (bytes) => socket.write(bytes),
            close: () => socket.destroySoon(),
        };
    }

    const phone = {
        ownAddress: async () => LOOPBACK,
        isAllowed: async () => true,
        advertise: () => () => {},
        browse: () => () => {},

        async listen({ port, onChannel }) {
            const server = net.createServer((socket) => onChannel(channelOf(socket)));
            await once(server.listen(port, LOOPBACK), "listening");
            return { port: server.address().port, close: () => server.close() };
        },

        async dial({ port }) {
            if (!isUp) throw new Error("Network is unreachable");
            const socket = net.connect(port, LOOPBACK);
            await once(socket, "connect");
            return channelOf(socket);
        },
    };

    return {
        join: () => phone,
        drop() {
            isUp = false;
            sockets.forEach((socket) => socket.destroy());
        },
        restore() {
            isUp = true;
        },
    };
}
