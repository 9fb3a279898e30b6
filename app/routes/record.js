import PlayLog from "../playLog";
import Summary from "../summary";

export default { Summary, PlayLog };
