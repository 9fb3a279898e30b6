import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

const TAG = "live-game";

/** Holds the screen on until the returned function is called. A browser may say no. */
export function keepAwake() {
    const held = activateKeepAwakeAsync(TAG);
    held.catch(() => {});
    return () => void held.then(() => deactivateKeepAwake(TAG)).catch(() => {});
}
