import NetInfo from "./netInfo";

/** This phone's IPv4 address on a Wi-Fi that it has joined. A phone that is the hotspot has none. */
export async function wifiAddress() {
    // Asked by name, since the plain state describes mobile data when the Wi-Fi has no internet.
    const state = await NetInfo.fetch("wifi").catch(() => null);
    const address = state?.details?.ipAddress;
    return address && address !== "0.0.0.0" ? address : null;
}

/** Whether the phone sends its traffic some other way than by Wi-Fi. */
export const isWifiSidelined = async () => (await NetInfo.fetch()).type !== "wifi";
