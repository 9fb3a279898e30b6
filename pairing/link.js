import { addressText } from "./addresses";
import { startGuest } from "./guest";
import { startHost } from "./host";
import { openLedger } from "./ledger";
import { HEARTBEAT_MS } from "./limits";
import { newSecret } from "./messages";
import { startSession } from "./session";
import { AFTER_PAINT_MS, createAlarm } from "./timing";

// Looking at an old game's summary should not put the phone on the air.
const LINKED_FOR_MS = 24 * 60 * 60 * 1000;

/**
 * One game's link, over any `network` (docs/pairing.md lists its calls). `currentGame` gives the
 * game as saved, and `onChange` is called whenever `view()` may have changed.
 */
export async function openLink({ shelf, currentGame, onChange, ...device }) {
    const { network, timers, now, randomBytes } = device;
    const wifiCheck = createAlarm(timers);
    const afterPaint = createAlarm(timers);
    const ledger = await openLedger({ shelf, currentGame, onChange: onLedgerChange });
    const token = ledger.pairing?.token ?? newSecret(randomBytes);
    // The host or the guest, and the function that started it.
    let side = null;
    let startedBy = null;
    let session = null;
    let problem = null;
    // Undefined until the phone has answered, and null off Wi-Fi.
    let ownAddress;
    let denied = false;
    let accessChecks = 0;

    function changed() {
        side?.update?.();
        onChange();
    }

    function onLedgerChange() {
        session?.sync();
        changed();
    }

    function report(reason) {
        problem = reason;
        changed();
    }

    function beginSession(wire, { welcome, onEnd } = {}) {
        function ended(reason) {
            session = null;
            onEnd?.(reason);
            report(reason);
        }
        problem = null;
        session = startSession({ ...device, wire, welcome, ledger, onChange, onEnd: ended });
        session.begin();
    }

    // Polled, since Android reports no change on a Wi-Fi that it does not use for the internet.
    async function watchWifi() {
        wifiCheck.set(HEARTBEAT_MS, watchWifi);
        if (session && ownAddress !== undefined) return;
        ownAddress = await network.ownAddress();
        changed();
    }

    async function checkAccess() {
        const check = (accessChecks += 1);
        const allowed = await network.isAllowed();
        if (check !== accessChecks) return;
        denied = !allowed;
        changed();
    }

    function stop() {
        const stopping = side;
        side = startedBy = null;
        stopping?.stop();
        wifiCheck.clear();
        afterPaint.clear();
        accessChecks += 1;
        problem = null;
        denied = false;
    }

    function become(start) {
        if (startedBy !== start) {
            stop();
            const tools = { ledger, token, report, beginSession, ownAddress: () => ownAddress };
            side = start({ ...device, ...tools, onChange: changed });
            startedBy = start;
            watchWifi();
            checkAccess();
        }
        report(null);
        return side;
    }

    const resume = () => become(ledger.pairing.role === "host" ? startHost : startGuest);

    function wake() {
        if (!side) return;
        side.wake();
        if (!session) checkAccess();
    }

    async function cancel() {
        if (ledger.isFinal()) return;
        stop();
        if (ledger.pairing) await ledger.unpair();
        changed();
    }

    return {
        host: () => void become(startHost),
        search: () => become(startGuest).hangUp(),
        join: (address, code) => become(startGuest).call(address, code),
        cancel,
        isFinal: ledger.isFinal,
        wake,
        stop,

        /** A start or an end is told at once, and a tap once it has been painted. */
        gameChanged() {
            if (currentGame().state !== ledger.told.state) ledger.refresh();
            else afterPaint.set(AFTER_PAINT_MS, ledger.refresh);
        },

        resumeIfRecent() {
            const { state, createdAt } = currentGame();
            if (ledger.pairing && (state === "live" || now() - createdAt < LINKED_FOR_MS)) resume();
        },

        /** Tries again now. A paired guest may give the host's new address. */
        retry(address = ledger.pairing) {
            wake();
            if (ledger.pairing) resume().call?.(address);
            denied = false;
            report(null);
        },

        view: () => ({
            pairing: ledger.pairing,
            peer: ledger.peer,
            address: ledger.pairing?.host ? addressText(ledger.pairing) : null,
            onWifi: ownAddress !== null,
            denied: denied && !session,
            problem,
            ...session?.view(),
            ...side?.view(),
        }),
    };
}
