export const PRODUCT_ID = 'cuedial';
export const PROTOCOL_VERSION = 1;

/** Id of the momentary key on every panel that answers the last direct talker. */
export const REPLY_KEY_ID = 'reply';

/** Downlink m-lines of a media connection. M-line 0 is the uplink; m-line n + 1 is slot n. */
export const SLOT_COUNT = 16;

export const DEFAULT_DUCK_DB = -15;
export const DUCK_RELEASE_MS = 300;

/** Socket.IO client options for a backoff of 0.5, 1, 2 and 4 s, then every 5 s. */
export const RECONNECTION_OPTIONS = Object.freeze({
  reconnectionDelay: 500,
  reconnectionDelayMax: 5000,
  randomizationFactor: 0,
});
