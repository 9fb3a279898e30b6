import Tour from "../tour";

export default { Tour };
