import {ClientEvent, ErrorCode, ProtocolError} from '@cuedial/protocol';

/** Rates per socket. `talk:stop` has none, because closing a microphone must always work. */
export const EVENT_RATES = Object.freeze({
  [ClientEvent.TALK_START]: {capacity: 200, refillPerSecond: 20},
  [ClientEvent.LISTEN_SET]: {capacity: 200, refillPerSecond: 20},
  [ClientEvent.CALL_SEND]: {capacity: 10, refillPerSecond: 1},
  [ClientEvent.PRESENCE_SET]: {capacity: 20, refillPerSecond: 1},
  [ClientEvent.CHAT_SEND]: {capacity: 100, refillPerSecond: 5},
  [ClientEvent.MEDIA_CONNECT]: {capacity: 10, refillPerSecond: 1},
  [ClientEvent.MEDIA_ANSWER]: {capacity: 20, refillPerSecond: 2},
});

/** A transport that exceeds this rate is closed. A message costs 1 token, plus 1 per KiB. */
export const TRANSPORT_RATE = Object.freeze({
  capacity: 5000,
  refillPerSecond: 200,
});

/** Handshakes on one transport; each costs database queries. */
export const HANDSHAKE_RATE = Object.freeze({capacity: 4, refillPerSecond: 1});

/** One shared instance keeps the refusal of a flood cheap. */
export const RATE_LIMITED_ERROR = new ProtocolError(
  ErrorCode.RATE_LIMITED,
  'Too many requests. Try again in a moment.',
);
