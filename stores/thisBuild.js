import { createLocalBilling } from "@/services/localBilling";
import { createNoBilling } from "@/services/noBilling";
import { createSuggestionBox } from "@/services/suggestionBox";

const serverAddress = process.env.EXPO_PUBLIC_SUGGESTIONS_URL;

/** The billing and suggestion-box services of a phone build. */
export default {
    createBilling: __DEV__ ? createLocalBilling : createNoBilling,
    suggestionBox: serverAddress ? createSuggestionBox(serverAddress) : null,
};
