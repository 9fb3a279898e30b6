export const PROTOCOL_VERSION = 1;

export const MAX_LINE_BYTES = 64 * 1024;
export const MAX_MESSAGES = 5000;

export const HEARTBEAT_MS = 3000;
export const SILENCE_MS = 10_000;
/** How long a new connection has for its first `hello`. */
export const GREETING_MS = 5000;

export const MAX_WRONG_CODES = 5;
export const PAUSE_MS = 10_000;
