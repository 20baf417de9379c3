export const PROTOCOL_VERSION = 1;
export const DEFAULT_PORT = 41735;

/** Announced over mDNS as `_nibwire._tcp`. */
export const MDNS_SERVICE_TYPE = 'nibwire';

/** The `Origin` header that the app sends and the companion requires. */
export const APP_ORIGIN = 'nibwire://app';

export const PAIRING_TIMEOUT_MS = 60_000;
export const HANDSHAKE_TIMEOUT_MS = 5_000;

export const PING_INTERVAL_MS = 1_000;

/** Either end treats the link as lost after this long without a message. */
export const LINK_TIMEOUT_MS = 2_500;

export const MAX_SAMPLE_COUNT = 256;
export const MAX_VIEWPORT_SIDE_PX = 8_192;
export const MAX_NAME_LENGTH = 40;

/** Maximum UTF-16 code units in one `text` message. */
export const MAX_TEXT_LENGTH = 1_000;
