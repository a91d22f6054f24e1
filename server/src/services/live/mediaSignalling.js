import {randomUUID} from 'node:crypto';
import {
  ErrorCode,
  ProtocolError,
  ServerEvent,
  TalkRevokedReason,
} from '@cuedial/protocol';

/** How long talk may stay open on an uplink that had no signal when the talk started. */
const SIGNAL_TIMEOUT_MS = 2000;

const createPeer = () => ({
  id: randomUUID(),
  hasSignal: false,
  signalTimer: null,
});

/** Negotiates each connection's peer in the relay, and ends talk when that peer fails. */
export const createMediaSignalling = ({relay, talk, publisher}) => {
  const connectionsByPeerId = new Map();

  const revokeTalk = connection =>
    talk.revokeTalk(connection, TalkRevokedReason.MEDIA_LOST);

  const cancelSignalTimer = peer => {
    clearTimeout(peer.signalTimer);
    peer.signalTimer = null;
  };

  const closePeer = connection => {
    const {peer} = connection;
    if (peer) {
      revokeTalk(connection);
      connection.peer = null;
      connectionsByPeerId.delete(peer.id);
      cancelSignalTimer(peer);
      relay.closePeer(peer.id);
    }
  };

  const handlePeerClosed = ({peerId}) => {
    const connection = connectionsByPeerId.get(peerId);
    if (connection) {
      closePeer(connection);
      // A peer that never connects revokes the talk of a `talk:start` that is still in transit.
      connection.peer = createPeer();
      connection.emit(ServerEvent.MEDIA_CLOSED, {});
    }
  };

  return {
    closePeer,
    handlePeerClosed,

    /** Replaces the connection's peer, and returns the relay's offer. */
    async connectMedia(connection) {
      closePeer(connection);
      const peer = createPeer();
      connection.peer = peer;
      const sdp = await relay.createPeer(peer.id);
      if (connection.peer !== peer) {
        throw new ProtocolError(
          ErrorCode.CONFLICT,
          'A later media:connect replaced this one',
        );
      }
      connectionsByPeerId.set(peer.id, connection);
      publisher.addPeer(connection);
      return {sdp};
    },

    async acceptAnswer({peer}, {sdp}) {
      if (!connectionsByPeerId.has(peer?.id)) {
        throw new ProtocolError(
          ErrorCode.CONFLICT,
          'media:answer needs an offer from media:connect',
        );
      }
      await relay.acceptAnswer(peer.id, sdp);
    },

    /** Call when talk starts: the relay reports only changes of signal, not its lasting absence. */
    expectSignal(connection) {
      const {peer} = connection;
      if (peer && !peer.hasSignal) {
        peer.signalTimer ??= setTimeout(() => {
          peer.signalTimer = null;
          revokeTalk(connection);
        }, SIGNAL_TIMEOUT_MS);
      }
    },

    handleSignalChanged({sourceId, hasSignal}) {
      const connection = connectionsByPeerId.get(sourceId);
      if (connection) {
        connection.peer.hasSignal = hasSignal;
        cancelSignalTimer(connection.peer);
        if (!hasSignal) {
          revokeTalk(connection);
        }
      }
    },

    handleRelayExited() {
      for (const peerId of connectionsByPeerId.keys()) {
        handlePeerClosed({peerId});
      }
    },
  };
};
