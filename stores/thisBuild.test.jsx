const receipts = { list: async () => ["pro", "paired"], add: async () => {} };

function servicesOfBuild({ development, address = "" }) {
    jest.resetModules();
    globalThis.__DEV__ = development;
    process.env.EXPO_PUBLIC_SUGGESTIONS_URL = address;
    return require("./thisBuild").default;
}

test.each([
    [true, "success", true],
    [false, "failure", false],
])("with __DEV__ %s, a phone's purchase ends in %s", async (development, outcome, pro) => {
    const billing = servicesOfBuild({ development }).createBilling(receipts);
    expect(await billing.purchase("pro")).toMatchObject({ outcome });
    expect(await billing.getEntitlement()).toMatchObject({ pro });
});

test("a phone has a suggestion box only if its build was given an address", () => {
    expect(servicesOfBuild({ development: false }).suggestionBox).toBeNull();
    const { suggestionBox } = servicesOfBuild({ development: false, address: "http://127.0.0.1" });
    expect(suggestionBox).toHaveProperty("post");
});
