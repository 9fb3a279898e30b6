import { NativeModules } from "react-native";

import { nativeDiscovery, resetAir } from "./nativeDiscovery";
import { nativeSockets, radio, resetRadio } from "./nativeSockets";

// Both libraries read their native module when first imported, so this file comes before them.
Object.assign(NativeModules, { TcpSockets: nativeSockets, RNZeroconf: nativeDiscovery });

beforeEach(() => {
    resetRadio();
    resetAir();
});

afterEach(() => expect(radio.crashes).toEqual([]));
