import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

let holds = 0;

/** Holds the screen on until the returned function is called. A browser may say no. */
export function keepAwake() {
    // A tag for each hold, so that one screen letting go does not end another's.
    const tag = String((holds += 1));
    const held = activateKeepAwakeAsync(tag);
    held.catch(() => {});
    return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => {});
}
