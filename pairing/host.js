import { addressText, advertFor } from "./addresses";
import { createDoorman } from "./doorman";
import { keepListening } from "./listener";
import { newSecret } from "./messages";
import { Breach } from "./problems";
import { openWire } from "./wire";

const MAX_STRANGERS = 8;

/** The phone that listens: it lets in one guest by code, and after that only the same token. */
export function startHost(link) {
    const { ledger, network, timers, now, randomBytes, onChange } = link;
    const doorman = createDoorman(link);
    // Connections that have not yet knocked.
    const strangers = new Set();
    let guestWire = null;
    let port = null;
    let cannotListen = false;
    let published = null;

    async function letIn(wire, { token, clock }) {
        guestWire?.close();
        guestWire = wire;
        if (token !== ledger.pairing?.token) {
            const id = newSecret(randomBytes);
            try {
                await ledger.pair({ id, role: "host", token, port, clockOffset: now() - clock });
            } catch {
                wire.close();
                return link.report("storage");
            }
        }
        if (wire.isOpen()) link.beginSession(wire);
    }

    function checkKnock({ kind, payload }) {
        if (kind !== "knock") throw new Breach("malformed");
        // The token alone is enough, also for a guest who never heard our first answer.
        if (payload.token === ledger.pairing?.token) return;
        if (payload.code === null) throw new Breach("stale");
        if (ledger.isFinal()) throw new Breach("taken");
        doorman.check(payload.code);
    }

    function onChannel(channel) {
        const wire = openWire(channel, timers, {
            onMessage(message) {
                if (!strangers.has(wire)) return;
                checkKnock(message);
                strangers.delete(wire);
                letIn(wire, message.payload);
            },
            onEnd: () => strangers.delete(wire),
        });
        strangers.add(wire);
        const [oldest] = strangers;
        if (strangers.size > MAX_STRANGERS) oldest.close();
    }

    function withdraw() {
        published?.stop();
        published = null;
    }

    const listener = keepListening({
        network,
        timers,
        port: ledger.pairing?.port ?? 0,
        onChannel,
        onListening(openPort) {
            port = openPort;
            cannotListen = port === null;
            if (port && ledger.pairing) ledger.note({ port });
            withdraw();
            onChange();
        },
    });

    return {
        /** Publishes again whenever what there is to say has changed. */
        update() {
            const details = {
                teamName: ledger.told.rosters.ours.name,
                port,
                address: link.ownAddress(),
                pairingId: ledger.isFinal() ? ledger.pairing.id : null,
            };
            const summary = Object.values(details).join();
            if (!port || published?.summary === summary) return;
            withdraw();
            published = { summary, stop: network.advertise(advertFor(details)) };
        },

        view: () => ({
            task: "hosting",
            address: port && link.ownAddress() && addressText({ host: link.ownAddress(), port }),
            ...(!ledger.isFinal() && doorman.view()),
            ...(cannotListen && { problem: "listen" }),
        }),

        // iOS kills a listening socket in the background, and says nothing.
        wake: listener.listenAfresh,

        stop() {
            listener.stop();
            doorman.stop();
            withdraw();
            [...strangers, guestWire].forEach((wire) => wire?.close());
        },
    };
}
