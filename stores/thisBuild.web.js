import { createLocalBilling } from "@/services/localBilling";
import { createSuggestionBox } from "@/services/suggestionBox";

/**
 * The services of the browser preview, which serves the suggestion box from its own address.
 * They are a file and not build settings, so that no cache can carry them into a phone bundle.
 */
export default {
    createBilling: createLocalBilling,
    suggestionBox: createSuggestionBox("/"),
};
