import pLimit from "p-limit";
import { AppState, Platform } from "react-native";
import Zeroconf from "react-native-zeroconf";

import { SERVICE_TYPE } from "./serviceType";

const SERVICE = [SERVICE_TYPE, "tcp", "local."];
const PUBLISH_TIMEOUT_MS = 4000;
const UNPUBLISH_TIMEOUT_MS = 1000;
// Android's discovery stalls without a word, and needs a rest between a stop and a scan.
const RESCAN_MS = 12_000;
const REST_MS = 500;

const zeroconf = new Zeroconf();

/** Resolves to the service of the next such event, or to null: a failure often emits nothing. */
function next(event, timeout) {
    return new Promise((resolve) => {
        function finish(service) {
            clearTimeout(timer);
            zeroconf.off(event, finish);
            resolve(service);
        }
        const timer = setTimeout(() => finish(null), timeout);
        zeroconf.on(event, finish);
    });
}

// A service may be renamed on a clash, and only its event gives the name that withdraws it. Nothing
// else in that event tells one service from another, so they are published one at a time.
const inTurn = pLimit(1);

// Android cannot call off a publish. One that lands after its timeout would stay up for good.
zeroconf.on("published", ({ name }) => {
    const isAwaited = zeroconf.listenerCount("published") > 1;
    if (!isAwaited) zeroconf.unpublishService(name);
});

async function unpublish(name) {
    zeroconf.unpublishService(name);
    await next("unpublished", UNPUBLISH_TIMEOUT_MS);
}

/** Resolves to the name that the service got, or to null. */
async function publish({ name, port, txt }) {
    zeroconf.publishService(...SERVICE, name, port, { ...txt });
    const service = await next("published", PUBLISH_TIMEOUT_MS);
    if (!service) await unpublish(name);
    return service?.name ?? null;
}

/** Keeps trying until the service is up. Returns the way to withdraw it. */
export function advertise(advert) {
    let stopped = false;
    let name = null;

    async function attempt() {
        if (stopped) return;
        name = await publish(advert);
        if (!name) inTurn(attempt);
    }

    inTurn(attempt);
    return () => {
        stopped = true;
        inTurn(() => name && unpublish(name));
    };
}

/** Calls `onServices` with every resolved service, whenever they change. One scan runs at a time. */
export function browse(onServices) {
    const services = new Map();
    let seenInThisScan = new Set();
    let timer = setTimeout(scan, REST_MS);

    function onResolved(service) {
        services.set(service.name, service);
        seenInThisScan.add(service.name);
        onServices([...services.values()]);
    }

    function onRemoved(name) {
        if (services.delete(name)) onServices([...services.values()]);
    }

    function scan() {
        seenInThisScan = new Set();
        zeroconf.scan(...SERVICE);
        timer = setTimeout(rest, RESCAN_MS);
    }

    function rest() {
        zeroconf.stop();
        timer = setTimeout(scan, REST_MS);
        [...services.keys()].filter((name) => !seenInThisScan.has(name)).forEach(onRemoved);
    }

    zeroconf.on("resolved", onResolved).on("remove", onRemoved);
    return () => {
        clearTimeout(timer);
        zeroconf.off("resolved", onResolved).off("remove", onRemoved);
        zeroconf.stop();
    };
}

// No guest lists it, since it has no version. An empty TXT record breaks iOS discovery.
const PROBE = { name: "Play Counter check", port: 9, txt: { probe: "1" } };

/** iOS has no way to ask, and denies in silence: a service that never goes up is the only sign. */
export async function isAllowed() {
    if (Platform.OS !== "ios") return true;
    return inTurn(async () => {
        const name = await publish(PROBE);
        if (name) await unpublish(name);
        // The app is inactive while the permission prompt shows, and asks again when it is back.
        return name !== null || AppState.currentState !== "active";
    });
}
