import {ChildEvent} from './childSupervisor.js';

export const RelayEvent = Object.freeze({
  ...ChildEvent,
  /** `{peerId, reason}`: the connection ended for a reason other than `closePeer`. */
  PEER_CLOSED: 'peerClosed',
  /** `{sourceId, hasSignal}`; a source starts without signal. */
  SIGNAL_CHANGED: 'signalChanged',
  /** `{tapId, sourceId, timestamp, payload, receivedAt}`, in epoch milliseconds. */
  TAP_PACKET: 'tapPacket',
});
