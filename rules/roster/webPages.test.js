import { addressInput, mayLoad } from "./webPages";

test.each([
    ["league.example/hawks", "https://league.example/hawks"],
    ["  WWW.League.example ", "https://www.league.example/"],
    ["http://league.example/roster?team=10U", "http://league.example/roster?team=10U"],
    ["league.example:8443/10u hawks", "https://league.example:8443/10u%20hawks"],
])("%s opens as %s", (typed, address) => {
    expect(addressInput.parse({ address: typed })).toEqual({ address });
});

test.each(["", "hawks", "hawks roster", "mailto:coach@league.example", "ftp://league.example"])(
    "%j is not a web address",
    (address) => {
        expect(addressInput.safeParse({ address }).error.issues[0].message).toMatch(/^Enter a web/);
    },
);

test("only web pages and their blank frames load", () => {
    const urls = [
        "https://a.example",
        "HTTP://a.example",
        "about:blank",
        "tel:5550100",
        "teamapp://x",
    ];
    expect(urls.map(mayLoad)).toEqual([true, true, true, false, false]);
});
