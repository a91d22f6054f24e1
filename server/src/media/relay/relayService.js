import {ErrorCode, ProtocolError} from '@cuedial/protocol';
import {RelayEvent} from '../relayEvents.js';
import {FRAME_DURATION_MS, OPUS_PAYLOAD_TYPE} from '../rtp/rtpPacket.js';
import {createEndpoint} from './endpoint.js';
import {openMediaPort} from './mediaPort.js';
import {createPacedQueue} from './pacedQueue.js';
import {createRouter} from './router.js';
import {createStallDetector} from './stallDetector.js';
import {INGEST_PROFILE, PEER_PROFILE, createUplink} from './uplink.js';

// Hundreds of simultaneous handshakes or closes would interrupt everyone else's audio.
const CONNECTION_PACING_MS = 5;

const requestTurn = callback => setImmediate(() => callback(performance.now()));

/** The methods of the relay process, which relayClient.js calls. */
export async function startRelayService({port, bindAddress}, emitEvent) {
  const mediaPort = await openMediaPort({port, bindAddress});
  const connectionQueue = createPacedQueue(CONNECTION_PACING_MS);
  const stallDetector = createStallDetector(performance.now());
  const router = createRouter({onTapFrame: emitTapPacket});
  const endpoints = new Map();
  const counters = {
    receivedPacketCount: 0,
    forwardedPacketCount: 0,
    stalePacketCount: 0,
    rateLimitedPacketCount: 0,
  };
  let enabledTapIds = new Set();

  function emitTapPacket(tapId, sourceId, frame) {
    if (enabledTapIds.has(tapId)) {
      emitEvent(RelayEvent.TAP_PACKET, {
        tapId,
        sourceId,
        timestamp: frame.timestamp,
        payload: frame.payload,
        receivedAt:
          Date.now() - Math.round(performance.now() - frame.receivedAtMs),
      });
    }
  }

  function closeSource(sourceId) {
    endpoints.get(sourceId)?.close();
    endpoints.delete(sourceId);
    router.removeSender(sourceId);
  }

  function addEndpoint(sourceId, {onEnd, ...uplinkOptions}) {
    function endConnection(reason) {
      onEnd?.(reason);
      closeSource(sourceId);
    }
    const endpoint = createEndpoint({
      configuration: mediaPort.configuration,
      connectionQueue,
      uplink: createUplink({
        ...uplinkOptions,
        stallDetector,
        counters,
        requestTurn,
        onSignalChange: hasSignal =>
          emitEvent(RelayEvent.SIGNAL_CHANGED, {sourceId, hasSignal}),
        onFlood: () => endConnection('flood'),
      }),
      onEnd: endConnection,
    });
    endpoints.set(sourceId, endpoint);
    return endpoint;
  }

  setInterval(() => {
    const nowMs = performance.now();
    stallDetector.recordTick(nowMs);
    router.processTick(nowMs);
    for (const endpoint of endpoints.values()) {
      endpoint.processTick(nowMs);
    }
  }, FRAME_DURATION_MS);

  return {
    createPeer(peerId) {
      closeSource(peerId);
      const endpoint = addEndpoint(peerId, {
        profile: PEER_PROFILE,
        payloadType: OPUS_PAYLOAD_TYPE,
        onFrame: router.addPeer(peerId, packet => {
          if (endpoint.sendPacket(packet)) {
            counters.forwardedPacketCount += 1;
          }
        }),
        onEnd: reason => emitEvent(RelayEvent.PEER_CLOSED, {peerId, reason}),
      });
      return endpoint.createOffer();
    },

    acceptAnswer({peerId, sdp}) {
      if (!endpoints.has(peerId)) {
        throw new ProtocolError(
          ErrorCode.NOT_FOUND,
          'The media connection is closed',
        );
      }
      endpoints.get(peerId).acceptAnswer(sdp);
    },

    createIngest({sourceId, payloadType, sdp}) {
      closeSource(sourceId);
      return addEndpoint(sourceId, {
        profile: INGEST_PROFILE,
        payloadType,
        onFrame: router.addIngest(sourceId, performance.now()),
      }).answerOffer(sdp);
    },

    closeSource,

    applyRouting(changes) {
      const nowMs = performance.now();
      // Packets that have already arrived belong to the listeners of the previous routing.
      endpoints.forEach(endpoint => endpoint.flushPackets(nowMs));
      router.applyRouting(changes, nowMs);
    },

    setEnabledTaps(tapIds) {
      enabledTapIds = new Set(tapIds);
    },

    getStatistics() {
      const {user, system} = process.cpuUsage();
      return {
        ...counters,
        connectionCount: endpoints.size,
        sourceCount: router.countSources(),
        uptimeMs: performance.now(),
        cpuTimeMs: (user + system) / 1000,
        residentBytes: process.memoryUsage.rss(),
      };
    },

    close: mediaPort.close,
  };
}
