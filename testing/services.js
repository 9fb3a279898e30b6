import { createLocalBilling } from "@/services/localBilling";

import { memorySuggestionBox } from "./memorySuggestionBox";

/** Stand-ins for billing and the suggestion box. Tests steer billing through `billingSwitches`. */
export function testServices() {
    const billingSwitches = {};
    return {
        billingSwitches,
        createBilling: (receipts) => createLocalBilling(receipts, billingSwitches),
        suggestionBox: memorySuggestionBox(),
    };
}

/** Buys Pro and paired mode. They are kept in the app's database, so they hold in a browser too. */
export async function buyEverything(app) {
    for (const id of ["pro", "paired"]) await app.purchases.getState().purchase(id);
}
