import { hostsAmong } from "./addresses";
import { PROTOCOL_VERSION } from "./limits";
import { hello } from "./messages";
import { Breach } from "./problems";
import { createAlarm, inTurns } from "./timing";
import { openWire } from "./wire";

const REDIAL_MS = [250, 1000, 2000, 3000];
// More than one, since iOS may refuse a dial while it asks for permission.
const TRIES_TO_JOIN = 4;

/** The phone that dials: with a code at first, then by itself whenever the link drops. */
export function startGuest(link) {
    const { ledger, network, timers, now, onChange } = link;
    const redial = createAlarm(timers);
    let nearby = [];
    let stopBrowsing = null;
    // `{ host, port, code }` for as long as we want a connection.
    let target = null;
    let failures = 0;
    let wire = null;

    function browse() {
        stopBrowsing ??= network.browse((services) => {
            nearby = hostsAmong(services);
            onChange();
        });
    }

    function endBrowsing() {
        stopBrowsing?.();
        stopBrowsing = null;
        nearby = [];
    }

    function hangUp() {
        target = null;
        redial.clear();
        wire?.close();
    }

    function onEnd(reason) {
        wire = null;
        if (!target) return;
        failures += 1;
        const givesUp = !ledger.pairing && failures >= TRIES_TO_JOIN;
        if (reason || givesUp) {
            hangUp();
            if (ledger.pairing) endBrowsing();
            return link.report(reason ?? "unreachable");
        }
        browse();
        redial.set(REDIAL_MS[failures - 1] ?? REDIAL_MS.at(-1), dial);
    }

    async function enter(opened, { host, port }, welcome) {
        const { pairingId: id, offset } = welcome.payload;
        try {
            const details = { id, role: "guest", token: link.token, clockOffset: 0 - offset };
            if (!ledger.pairing) await ledger.pair({ ...details, host, port });
        } catch {
            hangUp();
            return link.report("storage");
        }
        if (!opened.isOpen()) return;
        target = { host, port, code: null };
        failures = 0;
        ledger.note({ host, port });
        endBrowsing();
        link.beginSession(opened, { welcome, onEnd });
    }

    function knock(channel, address) {
        let welcomed = false;
        const opened = openWire(channel, timers, {
            onMessage(message) {
                if (welcomed) return;
                if (message.kind !== "beat") throw new Breach("malformed");
                welcomed = true;
                enter(opened, address, message);
            },
            onEnd,
        });
        wire = opened;
        const { code } = target;
        opened.send(hello({ version: PROTOCOL_VERSION, token: link.token, code, clock: now() }));
    }

    // In turns, because two dials that hang would stall every socket on Android.
    const dial = inTurns(async () => {
        const wanted = target;
        if (!wanted || wire) return;
        redial.clear();
        // Discovery may know of a move, or may be out of date, so the two addresses take turns.
        const moved = ledger.pairing && nearby.find((host) => host.pairingId === ledger.pairing.id);
        const { host, port } = moved && failures % 2 === 1 ? moved : wanted;
        const channel = await network.dial({ host, port }).catch(() => null);
        if (target !== wanted) channel?.close();
        else if (channel) knock(channel, { host, port });
        else onEnd(null);
    });

    function call({ host, port }, code = null) {
        hangUp();
        target = { host, port, code };
        failures = 0;
        dial();
    }

    if (ledger.pairing) call(ledger.pairing);
    else browse();

    return {
        call,
        hangUp,

        view: () => ({
            task: target ? "dialling" : "searching",
            nearby,
        }),

        // Discovery stalls silently after a screen lock.
        wake() {
            if (stopBrowsing) {
                endBrowsing();
                browse();
            }
            dial();
        },

        stop() {
            hangUp();
            endBrowsing();
        },
    };
}
