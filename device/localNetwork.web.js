// A browser has no TCP, so each call is a WebSocket to the preview's relay (scripts/preview).

function call(name, details = {}) {
    const query = new URLSearchParams({ details: JSON.stringify(details) });
    const socket = new WebSocket(`ws://${location.host}/relay/${name}?${query}`);
    socket.binaryType = "arraybuffer";
    return socket;
}

/** Resolves to the relay's first word on a socket, and rejects if it hangs up instead. */
const answerOn = (socket) =>
    new Promise((resolve, reject) => {
        socket.onmessage = ({ data }) => resolve(JSON.parse(data));
        socket.onclose = () => reject(new Error("The relay did not answer"));
    });

async function openChannel(name, details) {
    const socket = call(name, details);
    await answerOn(socket);
    return {
        listen({ onBytes, onClose }) {
            socket.onmessage = ({ data }) => onBytes(new Uint8Array(data));
            socket.onclose = onClose;
        },
        send: (bytes) => socket.send(bytes),
        close: () => socket.close(),
    };
}

/** The relay plays the part of the Wi-Fi. With the preview stopped, there is none. */
const askAboutWifi = () => answerOn(call("wifi")).catch(() => ({ address: null, allowed: true }));

function hangUp(socket) {
    socket.onmessage = socket.onclose = null;
    socket.close();
}

export default {
    dial: ({ port }) => openChannel("dial", { port }),

    async listen({ port, onChannel, onLost }) {
        const socket = call("listen", { port });
        const granted = await answerOn(socket);
        socket.onmessage = ({ data }) =>
            openChannel("accept", JSON.parse(data)).then(onChannel, () => {});
        socket.onclose = onLost;
        return { port: granted.port, close: () => hangUp(socket) };
    },

    advertise(advert) {
        const socket = call("advertise", advert);
        return () => hangUp(socket);
    },

    browse(onServices) {
        const socket = call("browse");
        socket.onmessage = ({ data }) => onServices(JSON.parse(data));
        return () => hangUp(socket);
    },

    ownAddress: async () => (await askAboutWifi()).address,
    isAllowed: async () => (await askAboutWifi()).allowed,
};
