import {EventEmitter} from 'node:events';
import {ErrorCode} from '@cuedial/protocol';
import {superviseChild} from './childSupervisor.js';
import {RelayEvent} from './relayEvents.js';
import {writeIngestAnswer} from './sdp/ingestSdp.js';
import {readPeerAnswer, writePeerOffer} from './sdp/peerSdp.js';
import {readLocalTransport, writeNativeSdp} from './sdp/transportSdp.js';

export {RelayEvent};

/**
 * Starts the relay process and returns its API, an EventEmitter of `RelayEvent`. Calls apply in
 * order. SDP is parsed and written here, so that no client's text reaches the audio thread.
 *
 * @param {object} parameters
 * @param {number} parameters.port The one UDP port of all media.
 * @param {string} parameters.bindAddress
 * @param {string[]} [parameters.announcedAddresses] Replace the local addresses in candidates.
 */
export async function startRelay({
  port,
  bindAddress,
  announcedAddresses = [],
  logger,
}) {
  const child = await superviseChild({
    name: 'audio relay',
    moduleUrl: new URL('./relay/main.js', import.meta.url),
    options: {port, bindAddress},
    // A small young generation keeps each garbage collection short, and saves 25 MB.
    nodeFlags: ['--max-semi-space-size=2'],
    logger,
  });
  const emitter = new EventEmitter();
  // Events that were in transit when the caller closed their source are not passed on.
  const sourceIds = new Set();
  let enabledTapIds = [];

  function forwardEvent(eventName, shouldForward = () => true) {
    child.on(eventName, payload => {
      if (shouldForward(payload)) {
        emitter.emit(eventName, payload);
      }
    });
  }

  function closeSource(sourceId) {
    sourceIds.delete(sourceId);
    child.sendNotification('closeSource', sourceId);
  }

  function setEnabledTaps(tapIds) {
    enabledTapIds = [...tapIds];
    child.sendNotification('setEnabledTaps', enabledTapIds);
  }

  child.on(RelayEvent.EXITED, () => sourceIds.clear());
  child.on(RelayEvent.RESTARTED, () => setEnabledTaps(enabledTapIds));
  child.on(RelayEvent.PEER_CLOSED, details =>
    logger.info(details, 'Media connection ended'),
  );
  forwardEvent(RelayEvent.EXITED);
  forwardEvent(RelayEvent.RESTARTED);
  forwardEvent(RelayEvent.TAP_PACKET);
  forwardEvent(RelayEvent.PEER_CLOSED, ({peerId}) => sourceIds.delete(peerId));
  forwardEvent(RelayEvent.SIGNAL_CHANGED, ({sourceId}) =>
    sourceIds.has(sourceId),
  );

  return Object.assign(emitter, {
    /** Resolves to the offer for a new peer, whose source is closed and whose slots are idle. */
    async createPeer(peerId) {
      sourceIds.add(peerId);
      const localSdp = await child.callMethod('createPeer', peerId);
      return writePeerOffer(readLocalTransport(localSdp, announcedAddresses));
    },

    async acceptAnswer(peerId, answerSdp) {
      const sdp = writeNativeSdp(readPeerAnswer(answerSdp));
      await child.callMethod('acceptAnswer', {peerId, sdp});
    },

    closePeer: closeSource,

    /** Answers a result of `readIngestOffer`, replacing any ingest that `sourceId` has. */
    async createIngest(sourceId, offer) {
      sourceIds.add(sourceId);
      const localSdp = await child.callMethod('createIngest', {
        sourceId,
        payloadType: offer.payloadType,
        sdp: writeNativeSdp(offer.transport),
      });
      return writeIngestAnswer(
        offer,
        readLocalTransport(localSdp, announcedAddresses),
      );
    },

    closeIngest: closeSource,

    /** Applies `{sources, peers, taps}` atomically; see `applyRouting` in relay/router.js. */
    async applyRouting(changes) {
      try {
        await child.callMethod('applyRouting', changes);
      } catch (error) {
        // A relay that is down forwards nothing, and its replacement starts with no routing.
        if (error.code !== ErrorCode.UNAVAILABLE) {
          throw error;
        }
      }
    },

    setEnabledTaps,
    getStatistics: () => child.callMethod('getStatistics'),
    isHealthy: child.isHealthy,
    getPid: child.getPid,
    close: child.close,
  });
}
