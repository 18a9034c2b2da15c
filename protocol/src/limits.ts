const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export const DEFAULT_DISCOVERY_PORT = 47800;
export const DEFAULT_SESSION_PORT = 47801;
export const MAX_PORT = 65_535;

export const MAX_HANDSHAKE_MESSAGE_BYTES = 4 * KILOBYTE;
export const MAX_JSON_MESSAGE_BYTES = MEGABYTE;
export const MAX_BINARY_MESSAGE_BYTES = 4 * MEGABYTE;
export const MAX_QUEUE_BYTES = 4 * MEGABYTE;
export const MAX_FILE_CHUNK_BYTES = 256 * KILOBYTE;
export const MAX_TEXT_LENGTH = 100_000;
export const MAX_DEVICE_NAME_LENGTH = 100;
export const MAX_UNAUTHENTICATED_CONNECTIONS = 64;

export const CONNECT_TIMEOUT_MS = 5_000;
export const HANDSHAKE_TIMEOUT_MS = 10_000;

export const PAIRING_CODE_LENGTH = 6;
export const MAX_PAIRING_ATTEMPTS = 5;
export const PAIRING_LOCKOUT_MS = 60_000;
export const PAIRING_CODE_LIFETIME_MS = 2 * 60_000;
export const PAIRING_OPEN_DURATION_MS = 10 * 60_000;
export const REPLACEMENT_CONFIRMATION_TIMEOUT_MS = 60_000;

export const PROBE_INTERVAL_MS = 3_000;
export const PING_INTERVAL_MS = 5_000;
export const MAX_MISSED_PINGS = 3;
export const RECONNECT_DELAYS_MS = [1_000, 2_000, 4_000, 8_000, 16_000];

/** Interval of the PC's pings while a client has the pointer or the pointer is near that client's edge. */
export const CONTROL_PING_INTERVAL_MS = 100;
/** Client silence after which the PC's capture thread returns the pointer. */
export const POINTER_WATCHDOG_TIMEOUT_MS = 1_000;
/** PC silence after which a version 2 receiver releases all input. */
export const RECEIVER_SILENCE_TIMEOUT_MS = 1_250;

/** Multipliers that a receiver may apply to moves. */
export const MIN_CURSOR_SPEED = 0.5;
export const MAX_CURSOR_SPEED = 3;

export const VIEW_APPROVAL_TIMEOUT_MS = 60_000;
