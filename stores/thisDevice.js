import { onForeground } from "@/device/foreground";
import * as haptics from "@/device/haptics";
import localNetwork from "@/device/localNetwork";
import { newId, randomBytes } from "@/device/random";
import { connect } from "@/device/sqlite";

import services from "./thisBuild";

/** What `openStores` needs from the phone that the app runs on. */
export default {
    connect,
    now: () => Date.now(),
    newId,
    randomBytes,
    haptics,
    onForeground,
    localNetwork,
    services,
};
