// Far finer than two people tap, and coarse enough that the offset stays put for a whole game.
const TOLERANCE_MS = 1000;

/**
 * The host's offset after one more exchange of heartbeats. A lag is the receiver's clock minus the
 * time in the heartbeat, so the two lags add up to the round trip and differ by twice the offset.
 * The offset moves only when the exchange proves it wrong, so a slow network never shifts it.
 */
export function refinedOffset(offset, hostLag, guestLag) {
    if (guestLag === null) return offset;
    const roundTrip = hostLag + guestLag;
    const measured = Math.round((hostLag - guestLag) / 2);
    // Less than no time means that a clock was set between the two heartbeats.
    const provedWrong =
        roundTrip > -TOLERANCE_MS && Math.abs(measured - offset) > roundTrip / 2 + TOLERANCE_MS;
    return provedWrong ? measured : offset;
}
