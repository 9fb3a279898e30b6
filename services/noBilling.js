const ownsNothing = async () => ({ pro: false, paired: false, expiresAt: null });

/** What a release build has until it is connected to a store: nothing for sale, nothing owned. */
export const createNoBilling = () => ({
    chargesMoney: false,
    getProducts: async () => [],
    purchase: async () => ({ outcome: "failure" }),
    restore: ownsNothing,
    getEntitlement: ownsNothing,
});
