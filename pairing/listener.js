import { createAlarm, inTurns } from "./timing";

// A port that was just closed can take a moment to come free.
const TRIES_FOR_SAME_PORT = 4;
const RETRY_MS = 500;

/** Keeps a port open: the same one if it can, since a guest may have typed it. */
export function keepListening({ network, timers, port: firstPort, onChannel, onListening }) {
    const retry = createAlarm(timers);
    let port = firstPort;
    let server = null;
    let failures = 0;
    let stopped = false;

    function closeServer() {
        retry.clear();
        server?.close();
        server = null;
    }

    const listenAfresh = inTurns(async () => {
        closeServer();
        if (stopped) return;
        const wanted = failures < TRIES_FOR_SAME_PORT ? port : 0;
        const onLost = () => retry.set(RETRY_MS, listenAfresh);
        server = await network.listen({ port: wanted, onChannel, onLost }).catch(() => null);
        if (stopped) return closeServer();

        if (server) {
            port = server.port;
            failures = 0;
            return onListening(port);
        }
        failures += 1;
        retry.set(RETRY_MS * Math.min(failures, 10), listenAfresh);
        if (wanted === 0) onListening(null);
    });

    listenAfresh();
    return {
        listenAfresh,
        stop() {
            stopped = true;
            closeServer();
        },
    };
}
