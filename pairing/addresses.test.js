import { checkInput } from "@/rules/inputs";

import { advertFor, hostsAmong, joinInput, readAddress } from "./addresses";

const join = (address, code = "0042") => checkInput(joinInput, { address, code });

test.each([
    "192.168.1.20:50123",
    " 192.168.1.20 : 50123\n",
    "192.168.1.20.50123",
    "192,168,1,20 50123",
    "192.168.001.020:50123",
    "１９２．１６８．１．２０：５０１２３",
])("%j is read as the address on the host's screen", (typed) => {
    expect(readAddress(join(typed).address)).toEqual({ host: "192.168.1.20", port: 50123 });
});

test.each([
    ["", "all five numbers"],
    ["192.168.1.20", "all five numbers"],
    ["192.168.1.20:0", "all five numbers"],
    ["192.168.1.20:70000", "all five numbers"],
    ["192.168.1.2O:50123", "all five numbers"],
    ["192.168.1.300:50123", "not an address on a local"],
    ["203.0.113.5:50123", "not an address on a local"],
])("%j is refused with the cause", (typed, message) => {
    expect(() => join(typed)).toThrow(message);
});

test("a code is four digits, with or without spaces", () => {
    expect(join("10.0.0.2:5000", " 00 42").code).toBe("0042");
    expect(() => join("10.0.0.2:5000", "42")).toThrow("4 digits");
});

test("a host is dialled at its own word first, then at any local IPv4 that resolved", () => {
    const services = [
        { name: "Told", port: 1, txt: { v: "1", ip: "10.0.0.2" }, addresses: ["10.0.0.9"] },
        { name: "Unsorted", port: 2, txt: { v: "1", id: "x" }, addresses: ["fe80::1", "10.0.0.3"] },
        { name: "Only IPv6", port: 3, txt: { v: "1" }, addresses: ["fe80::1"] },
        { name: "Far away", port: 4, txt: { v: "1", ip: "203.0.113.5" } },
        { name: "Not a host", port: 5, txt: { probe: "1" }, addresses: ["10.0.0.4"] },
        { name: "Unresolved" },
    ];
    expect(hostsAmong(services)).toEqual([
        { name: "Told", host: "10.0.0.2", port: 1, pairingId: null },
        { name: "Unsorted", host: "10.0.0.3", port: 2, pairingId: "x" },
    ]);
});

test("an advert's name fits Bonjour's 63 bytes, and its TXT record has no null", () => {
    const advert = advertFor({
        teamName: "🦅".repeat(20),
        port: 1,
        address: null,
        pairingId: null,
    });
    expect(advert).toEqual({ name: "🦅".repeat(15), port: 1, txt: { v: "1" } });
});
