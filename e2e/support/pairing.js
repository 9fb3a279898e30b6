import { expect } from "@playwright/test";

import { addTeam } from "@/testing/testApp";

import { button, field } from "./screen";
import { openApp } from "./seed";

/** A page in a browser context of its own, which is another phone. Close it with its context. */
export async function newPhone(page) {
    const context = await page.context().browser().newContext({ viewport: page.viewportSize() });
    return context.newPage();
}

/** Opens a phone that has one team, and goes through New Game to the Pairing screen. */
export async function openPairing(page, { team, opponent = "Eagles" } = {}) {
    const name = team?.name ?? "Hawks";
    await openApp(page, (app) => addTeam(app, { ...team, name }));
    await page.getByRole("button", { name }).first().click();
    await button(page, "New Game").click();
    await field(page, "Opponent").fill(opponent);
    await page.getByRole("switch").click();
    await button(page, "Start").click();
    await expect(button(page, "Host")).toBeVisible();
}

export async function readCode(host) {
    return (await host.getByTestId("pairing-code").getAttribute("aria-label")).replace(/\D/g, "");
}

/** Taps Host, and resolves to the `{ address, code }` that it shows. */
export async function hostGame(host) {
    await button(host, "Host").click();
    const address = await host.getByTestId("host-address").innerText();
    return { address, code: await readCode(host) };
}

/** Picks the host by its address, since tests that run side by side share one relay. */
export async function joinGame(guest, { address, code }) {
    await button(guest, "Join").click();
    await guest.getByRole("button", { name: address }).click();
    await field(guest, "Code").fill(code);
    await button(guest, "Pair").click();
}

/**
 * Pairs `page` (the Hawks, who host) with a new phone (the Eagles) through the real screens, and
 * leaves both on Live. `options.host` and `options.guest` are `{ team }`.
 */
export async function pairPhones(page, options = {}) {
    const guest = options.guestPage ?? (await newPhone(page));
    const guestTeam = { name: "Eagles", ...options.guest?.team };
    await openPairing(page, { opponent: guestTeam.name, ...options.host });
    const opponent = options.host?.team?.name ?? "Hawks";
    await openPairing(guest, { opponent, ...options.guest, team: guestTeam });
    await joinGame(guest, await hostGame(page));
    for (const phone of [page, guest]) await expect(phone.getByTestId("snap")).toBeVisible();
    return { host: page, guest };
}

/**
 * Stands between a page and the relay; call it before the app opens. `cut()` takes the page off
 * the network until `restore()`. `wifi` is what the phone is told about its Wi-Fi, and while
 * `discovery` is false it finds no host.
 */
export async function controlNetwork(page) {
    const open = new Set();
    let isUp = true;
    const network = {
        wifi: { address: "127.0.0.1", allowed: true },
        discovery: true,
        cut() {
            isUp = false;
            open.forEach((socket) => socket.close());
            open.clear();
        },
        restore() {
            isUp = true;
        },
    };
    await page.routeWebSocket(/\/relay\//, (socket) => {
        const call = new URL(socket.url()).pathname.split("/").at(-1);
        if (call === "wifi") return socket.send(JSON.stringify(network.wifi));
        if (!isUp || (call === "browse" && !network.discovery)) return socket.close();
        open.add(socket).add(socket.connectToServer());
    });
    return network;
}
