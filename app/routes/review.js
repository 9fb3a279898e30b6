import Review from "../review";

export default { Review };
