import Pairing from "../pairing";

export default { Pairing };
