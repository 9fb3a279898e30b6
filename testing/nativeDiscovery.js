import { DeviceEventEmitter, Platform } from "react-native";

const isAndroid = Platform.OS === "android";

/**
 * What a test sets and reads. Nothing here touches a real network.
 *
 * - `services`: what is on the air, by name. `ours` holds the names that this phone may withdraw.
 * - `mute`: publishing and scanning do nothing and say nothing, as when iOS denies the network.
 */
export const air = { services: new Map(), ours: new Set(), mute: false, scanning: false };

const soon = (work) => void Promise.resolve().then(work);
const emit = (event, body) => DeviceEventEmitter.emit(`RNZeroconf${event}`, body);

// Android gives one address, of either family. iOS gives them all, in any order.
function announce(service) {
    if (!air.scanning || air.mute) return;
    emit("Found", { name: service.name });
    emit("Resolved", { ...service, addresses: isAndroid ? ["fe80::1"] : ["fe80::1", "127.0.0.1"] });
}

/** Stands in for react-native-zeroconf's native module. */
export const nativeDiscovery = {
    scan() {
        air.scanning = true;
        soon(() => air.services.forEach(announce));
    },

    stop() {
        air.scanning = false;
    },

    registerService(_type, _protocol, _domain, wanted, port, txt) {
        const values = Object.values(txt);
        if (values.length === 0 || values.some((value) => !/^[ -~]+$/.test(value))) {
            throw new Error("A TXT record that is empty or not ASCII breaks iOS");
        }
        soon(() => {
            if (air.mute) return;
            const name = air.services.has(wanted) ? `${wanted} (2)` : wanted;
            air.services.set(name, { name, port, txt });
            air.ours.add(name);
            emit("ServiceRegistered", { name });
            announce(air.services.get(name));
        });
    },

    // Only by the name that it was given, and only once that has been announced.
    unregisterService(name) {
        if (!air.ours.delete(name)) return;
        air.services.delete(name);
        soon(() => {
            emit("ServiceUnregistered", { name });
            if (air.scanning) emit("Remove", { name });
        });
    },
};

export function resetAir() {
    Object.assign(air, { services: new Map(), ours: new Set(), mute: false });
}
