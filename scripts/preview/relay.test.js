import { Buffer } from "node:buffer";
import { once } from "node:events";
import http from "node:http";

import WebSocket from "ws";

import { attachRelay } from "./relay";

let servers;
let sockets;

function call(server, name, details = {}, origin) {
    const host = `127.0.0.1:${server.address().port}`;
    const query = new URLSearchParams({ details: JSON.stringify(details) });
    const options = { origin: origin ?? `http://${host}` };
    const socket = new WebSocket(`ws://${host}/relay/${name}?${query}`, options);
    sockets.push(socket);
    return socket;
}

const answer = async (socket) => JSON.parse((await once(socket, "message"))[0]);

beforeEach(async () => {
    sockets = [];
    servers = [0, 1].map(() => http.createServer().listen(0, "127.0.0.1"));
    attachRelay(servers);
    await Promise.all(servers.map((server) => once(server, "listening")));
});

afterEach(() => {
    sockets.forEach((socket) => socket.terminate());
    servers.forEach((server) => server.close());
});

test("bytes and a close pass unchanged from one phone to the other", async () => {
    const listener = call(servers[0], "listen", { port: 0 });
    const caller = call(servers[1], "dial", await answer(listener));
    const callee = call(servers[0], "accept", await answer(listener));
    await Promise.all([caller, callee].map(answer));

    caller.send(Buffer.of(0, 195, 10));
    expect([...(await once(callee, "message"))[0]]).toEqual([0, 195, 10]);
    caller.close();
    await once(callee, "close");
});

test("a port that no phone listens on is refused, even if something real is there", async () => {
    const reached = jest.fn();
    servers[0].on("connection", reached);
    await once(call(servers[1], "dial", { port: servers[0].address().port }), "close");
    expect(reached).not.toHaveBeenCalled();
});

test("a page from another site is kept out", async () => {
    const [error] = await once(call(servers[0], "browse", {}, "http://other.invalid"), "error");
    expect(error.message).toContain("401");
});

test.each([
    ["constructor", {}],
    ["listen", null],
])("a bad call (%s) is closed, and the relay goes on", async (name, details) => {
    expect((await once(call(servers[0], name, details), "close"))[0]).toBe(1008);
    expect(await answer(call(servers[0], "browse"))).toEqual([]);
});
