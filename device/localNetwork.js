import { advertise, browse, isAllowed } from "./discovery";
import { dial, listen } from "./sockets";
import { wifiAddress } from "./wifi";

/** Sockets and discovery, as the pairing store takes them. */
export default { listen, dial, advertise, browse, isAllowed, ownAddress: wifiAddress };
