import Refusal from "@/rules/Refusal";

/** Words for the user from any error. `failure` leads the ones that we did not word ourselves. */
export const explain = (error, failure = "That was not saved") =>
    error instanceof Refusal ? error.message : `${failure}. Try again. (${error.message})`;
